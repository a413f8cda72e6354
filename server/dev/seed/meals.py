from bellnote.meals.models import Meal, StoredMealItem, UserAllergy
from bellnote.users.models import Language
from dev.seed.context import SeedContext
from dev.seed.school_dates import get_school_dates

MILK_AND_SHRIMP = [2, 9]
DINNER_WEEKDAY = 4

# Each menu is its kcal and its dishes: Korean name, English name, allergen codes.
Menu = tuple[int, list[tuple[str, str, list[int]]]]

LUNCHES: list[Menu] = [
    (
        812,
        [
            ("현미밥", "Brown rice", []),
            ("크림스파게티", "Cream spaghetti", [1, 2, 5, 6]),
            ("닭가슴살 샐러드", "Chicken salad", [5, 12, 15]),
            ("배추김치", "Cabbage kimchi", [9, 13]),
            ("딸기 요거트", "Strawberry yogurt", [2]),
        ],
    ),
    (
        768,
        [
            ("차조밥", "Millet rice", []),
            ("쇠고기 미역국", "Beef and seaweed soup", [5, 6, 16]),
            ("돼지갈비찜", "Braised pork ribs", [5, 6, 10, 13]),
            ("깍두기", "Radish kimchi", [9]),
        ],
    ),
    (
        845,
        [
            ("카레라이스", "Curry rice", [2, 5, 6, 10, 12]),
            ("유부 장국", "Fried tofu soup", [5, 6]),
            # Names an allergen that its codes omit.
            ("치즈 감자구이", "Cheese potatoes", [5]),
            ("오이무침", "Cucumber salad", [13]),
            ("귤", "Tangerine", []),
        ],
    ),
    (
        731,
        [
            ("보리밥", "Barley rice", []),
            ("된장찌개", "Soybean paste stew", [5, 6, 18]),
            ("고등어구이", "Grilled mackerel", [7]),
            ("시금치나물", "Seasoned spinach", [5]),
            ("사과", "Apple", []),
        ],
    ),
    (
        794,
        [
            ("새우볶음밥", "Shrimp fried rice", [1, 5, 6, 9]),
            ("달걀국", "Egg drop soup", [1]),
            ("탕수육", "Sweet and sour pork", [1, 5, 6, 10, 11]),
            ("단무지", "Pickled radish", []),
        ],
    ),
    (
        803,
        [
            ("흑미밥", "Black rice", []),
            ("콩나물국", "Bean sprout soup", [5]),
            ("찜닭", "Soy-braised chicken", [5, 6, 13, 15]),
            ("열무김치", "Young radish kimchi", [9]),
            ("호두과자", "Walnut cake", [1, 2, 6, 14]),
        ],
    ),
]
DINNER: Menu = (
    702,
    [
        ("불고기 덮밥", "Bulgogi rice bowl", [5, 6, 16]),
        ("어묵국", "Fish cake soup", [1, 5, 6]),
        ("포도 주스", "Grape juice", [13]),
    ],
)


def build_meal(menu: Menu, language: Language, **key: object) -> Meal:
    kcal, dishes = menu
    items = [
        StoredMealItem(name=korean if language == Language.KOREAN else english, allergens=codes)
        for korean, english, codes in dishes
    ]
    return Meal(kcal=kcal, items=items, **key)


async def create_seed_data(context: SeedContext) -> None:
    session = context.session
    dates = get_school_dates(context.today)
    current_index = dates.school_days.index(dates.current_day)
    for seed_school in context.schools:
        for index, day in enumerate(dates.school_days):
            key = {"school_id": seed_school.school.id, "date": day}
            lunch = LUNCHES[(index - current_index) % len(LUNCHES)]
            session.add(build_meal(lunch, seed_school.language, type="lunch", **key))
            if day.isoweekday() == DINNER_WEEKDAY:
                session.add(build_meal(DINNER, seed_school.language, type="dinner", **key))
        session.add_all(
            UserAllergy(user_id=student.id, allergen_codes=MILK_AND_SHRIMP)
            for student in seed_school.students
        )
