from collections.abc import Callable, Iterator
from datetime import timedelta
from itertools import product
from uuid import UUID

from sqlalchemy import insert

from bellnote.schools.service import rebuild_school_classes
from bellnote.timetable import plan_edits
from bellnote.timetable.models import CalendarEvent, ClassLesson, DayStatus
from bellnote.timetable.schemas import CellOverride, ElectiveInput
from bellnote.users.models import Language, User
from dev.seed.context import SeedContext
from dev.seed.people import SEED_CLASS_NAME, SEED_GRADE, get_seed_id
from dev.seed.school_dates import SchoolDates, get_school_dates

Translate = Callable[[str], str]

GRADES = [1, 2, 3]
CLASS_NUMBERS = [1, 2, 3, 4]
WEEKLY_SUBJECTS = [
    ["대수", "영어Ⅰ", "문학", "선택 B", "체육", "선택 C", "자율"],
    ["문학", "선택 A", "대수", "정보", "영어Ⅰ", "음악", "진로"],
    ["문학", "선택 A", "영어Ⅰ", "대수", "선택 B", "체육"],
    ["선택 C", "대수", "정보", "문학", "선택 A", "영어Ⅰ", "음악"],
    ["영어Ⅰ", "선택 C", "선택 B", "대수", "문학", "정보", "동아리"],
]
ELECTIVES_BY_SLOT = {
    "선택 A": ("생명과학", "과학실 2"),
    "선택 B": ("화학", "과학실 1"),
    "선택 C": ("세계사", "3-1"),
}
OTHER_ELECTIVES_BY_SLOT = {
    "선택 A": ("경제", "3-2"),
    "선택 B": ("물리학", "과학실 3"),
    "선택 C": ("지구과학", "과학실 2"),
}
EXAM_SUBJECTS = [
    ["문학", "자습", "생명과학"],
    ["대수", "자습", "세계사"],
    ["영어Ⅰ", "자습", "화학"],
    ["정보", "음악"],
]
EXAM_PERIODS = [
    {"no": 1, "start": "09:00", "end": "09:50"},
    {"no": 2, "start": "10:10", "end": "11:00"},
    {"no": 3, "start": "11:20", "end": "12:10"},
]
ENGLISH_TEXTS = {
    "대수": "Algebra",
    "영어Ⅰ": "English",
    "문학": "Literature",
    "체육": "PE",
    "정보": "Coding",
    "음악": "Music",
    "자율": "Class Time",
    "진로": "Careers",
    "동아리": "Clubs",
    "자습": "Study Hall",
    "선택 A": "Elective A",
    "선택 B": "Elective B",
    "선택 C": "Elective C",
    "생명과학": "Biology",
    "화학": "Chemistry",
    "세계사": "World History",
    "경제": "Economics",
    "물리학": "Physics",
    "지구과학": "Earth Science",
    "과학실 1": "Lab 1",
    "과학실 2": "Lab 2",
    "과학실 3": "Lab 3",
    "3-1": "3-1",
    "3-2": "3-2",
    "중간고사": "Midterms",
    "개교기념일": "Founders' Day",
    "진로 특강": "Careers talk",
    "체육복 챙기기": "Bring gym clothes",
}


def build_lessons(
    school_id: UUID, dates: SchoolDates, translate: Translate
) -> Iterator[dict[str, object]]:
    for day, grade, class_number in product(dates.school_days, GRADES, CLASS_NUMBERS):
        is_exam = day in dates.exam_days
        # The other classes have the seed class's days in another order.
        weekday_offset = grade - SEED_GRADE + class_number - int(SEED_CLASS_NAME)
        subjects = WEEKLY_SUBJECTS[(day.weekday() + weekday_offset) % len(WEEKLY_SUBJECTS)]
        if is_exam:
            subjects = EXAM_SUBJECTS[dates.exam_days.index(day)]
        for period, subject in enumerate(subjects, start=1):
            yield {
                "school_id": school_id,
                "grade": grade,
                "class_name": str(class_number),
                "date": day,
                "period": period,
                "subject": translate(subject),
            }


def build_moving_electives(
    school_id: UUID, dates: SchoolDates, translate: Translate
) -> Iterator[dict[str, object]]:
    """Yield the lessons without a class that fill the seed class's elective slots."""
    ordinary_days = [day for day in dates.school_days if day not in dates.exam_days]
    for day, electives in product(ordinary_days, [ELECTIVES_BY_SLOT, OTHER_ELECTIVES_BY_SLOT]):
        for period, slot in enumerate(WEEKLY_SUBJECTS[day.weekday()], start=1):
            if slot in electives:
                subject, room = map(translate, electives[slot])
                yield {
                    "school_id": school_id,
                    "grade": SEED_GRADE,
                    "class_name": "",
                    "date": day,
                    "period": period,
                    "subject": subject,
                    "room": room,
                }


def build_calendar(
    school_id: UUID, dates: SchoolDates, translate: Translate
) -> Iterator[CalendarEvent | DayStatus]:
    yield CalendarEvent(
        school_id=school_id, date=dates.holiday, name=translate("개교기념일"), kind="holiday"
    )
    yield CalendarEvent(
        school_id=school_id, date=dates.monday + timedelta(days=9), name=translate("진로 특강")
    )
    yield DayStatus(
        school_id=school_id,
        date=dates.monday + timedelta(days=1),
        grade=SEED_GRADE,
        class_name=SEED_CLASS_NAME,
        kind="cancelledPeriods",
        cancelled=[6],
    )
    for day in dates.exam_days:
        yield DayStatus(
            school_id=school_id,
            date=day,
            kind="exam",
            label=translate("중간고사"),
            periods=EXAM_PERIODS,
        )


async def create_plan(context: SeedContext, student: User, translate: Translate) -> None:
    elective_ids = {slot: get_seed_id(f"{student.id}/{slot}") for slot in ELECTIVES_BY_SLOT}
    for slot, (name, room) in ELECTIVES_BY_SLOT.items():
        elective = ElectiveInput(name=translate(name), room=translate(room))
        await plan_edits.save_elective(context.session, student, elective_ids[slot], elective)
    overrides = [
        CellOverride(weekday=weekday, period=period, elective_id=elective_ids[subject])
        for weekday, subjects in enumerate(WEEKLY_SUBJECTS, start=1)
        for period, subject in enumerate(subjects, start=1)
        if subject in elective_ids
    ]
    overrides.append(CellOverride(weekday=1, period=5, memo=translate("체육복 챙기기")))
    await plan_edits.save_overrides(context.session, student, overrides, context.today)


async def create_seed_data(context: SeedContext) -> None:
    session = context.session
    dates = get_school_dates(context.today)
    for seed_school in context.schools:
        school_id = seed_school.school.id
        translate = str if seed_school.language == Language.KOREAN else ENGLISH_TEXTS.__getitem__
        for build_rows in (build_lessons, build_moving_electives):
            await session.execute(
                insert(ClassLesson), list(build_rows(school_id, dates, translate))
            )
        await rebuild_school_classes(session, [school_id], dates.school_days)
        session.add_all(build_calendar(school_id, dates, translate))
        for student in seed_school.students:
            await create_plan(context, student, translate)
