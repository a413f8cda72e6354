import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from bellnote.school_import.dishes import Dish, parse_dish, parse_menu

seeded = settings(derandomize=True, deadline=None, database=None)
names = st.from_regex(r"([1-9]월)?[가-힣]{1,6}(\(1/2\)|\([1-9]0g\)|\*)?", fullmatch=True)
code_sets = st.sets(st.integers(1, 19), min_size=1).map(sorted)
marker_formats = st.sampled_from(["{} ({})", "{}  ({}.)", "{}{}."])


@seeded
@given(names, code_sets, marker_formats)
def test_name_and_codes_round_trip_in_every_marker_format(
    name: str, codes: list[int], marker_format: str
) -> None:
    raw_dish = marker_format.format(name, ".".join(map(str, codes)))

    assert parse_dish(raw_dish) == Dish(name, codes)


@seeded
@given(names, code_sets.flatmap(st.permutations), marker_formats)
def test_no_code_is_missed_in_any_order(name: str, codes: list[int], marker_format: str) -> None:
    raw_dish = marker_format.format(name, ".".join(map(str, codes)))

    assert set(codes) <= set(parse_dish(raw_dish).allergens)


@seeded
@given(st.text("국밥0123456789.,() */", max_size=20))
def test_any_text_yields_only_valid_codes(raw_dish: str) -> None:
    assert set(parse_dish(raw_dish).allergens) <= set(range(1, 20))


@pytest.mark.parametrize(
    "name",
    ["수수밥(70)", "라면(1/2)", "자두2", "12곡밥", "주스1.5L", "떡.30g", "팥밥(0)", "3.1절떡"],
)
def test_digits_of_a_name_are_not_codes(name: str) -> None:
    assert parse_dish(name) == Dish(name, [])


@pytest.mark.parametrize(
    ("raw_dish", "expected"),
    [
        ("총각김치(2) (9)", Dish("총각김치(2)", [9])),
        ("총각김치(9)", Dish("총각김치", [9])),
        ("총각김치29.13.", Dish("총각김치2", [9, 13])),
        ("총각김치19.13.", Dish("총각김치", [9, 13, 19])),
        ("어묵국5.6", Dish("어묵국", [5, 6])),
        ("어묵국 (5, 6)*", Dish("어묵국*", [5, 6])),
        ("어묵국⑤⑥", Dish("어묵국", [5, 6])),
        ("전(1.6)&간장(5.6)", Dish("전&간장", [1, 5, 6])),
        ("어묵국 ( 5·6 )", Dish("어묵국", [5, 6])),
        ("어묵국 (05.06)", Dish("어묵국", [5, 6])),
        ("비타5005.6.", Dish("비타500", [5, 6])),
        ("어묵국[5.6]", Dish("어묵국", [5, 6])),
        ("어묵국5. 6.★", Dish("어묵국★", [5, 6])),
        ("코코아(2)/주스", Dish("코코아/주스", [2])),
        ("빵(1.6)/잼13.", Dish("빵/잼", [1, 6, 13])),
        ("빵1.6./잼 (13)", Dish("빵1.6./잼", [1, 6, 13])),
        ("어묵국5,6,13(자율)", Dish("어묵국5,6,13(자율)", [5, 6, 13])),
    ],
)
def test_irregular_marker_is_read_the_way_that_warns(raw_dish: str, expected: Dish) -> None:
    assert parse_dish(raw_dish) == expected


def test_menu_is_split_at_line_breaks_of_any_spelling() -> None:
    dishes = parse_menu("밥 <br/>국 (5)<BR>전&amp;장\n귤<br />")

    assert [dish.name for dish in dishes] == ["밥", "국", "전&장", "귤"]
