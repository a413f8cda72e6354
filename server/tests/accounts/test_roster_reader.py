import csv
import io

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from bellnote.accounts import errors
from bellnote.accounts.roster.reader import ParsedRoster, read_roster_file, read_roster_text
from bellnote.accounts.schemas import MAX_ROSTER_ROW_COUNT
from tests.accounts.helpers import build_xlsx

Student = tuple[int, str, int | None, str]

MINJUN: Student = (2, "3", 15, "김민준")


def list_students(roster: ParsedRoster) -> list[Student]:
    assert roster.errors == []
    all_fields = [entry.fields for entry in roster.entries]
    return [(f.grade, f.class_name, f.student_number, f.display_name) for f in all_fields]


@pytest.mark.parametrize(
    "text",
    [
        "학년,반,번호,이름\n2,3,15,김민준",
        "성 명\t번호\t반\t학년\n김민준\t15번\t3반\t2학년",
        "Name;Class;Grade;No.\n김민준;03;Grade 2;15",
        "학번,이름\n20315,김민준",
        "학번,이름\n2315,김민준",
        "번호,학번,이름\n1,20315,김민준",
        "학급,번호,이름\n2-3,15,김민준",
        "학번,학년,반,번호,이름\n20260042,2,3,15,김민준",
        "학년,반,번호,이름\n２,３,１５,김 민 준",
        "2026학년도 학생 명렬표\n\n학년,반,번호,이름\n\n2,3,15,김민준\n합계,,,1명",
        "2026학년도 2학년 3반 명렬표\n번호,이름,성별\n15,김민준,남",
        "학년,반,번호,성명,진급 학년,진급 반,진급 번호\n1,5,7,김민준,2,3,15",
        "학번,성명,새 학년,새 반,새 번호\n10507,김민준,2,3,15",
        "학년,새 반,새 번호,성명(한글)\n2,3,15,김민준",
        "20315 김민준",
        "20315 김민준 남",
        "김민준\t20315",
        "2 3 15 김민준",
        "2-3-15 김민준",
        "2-3 15 김민준",
        "2학년 3반 15번 김민준",
        "2학년 3반\n15. 김민준",
        "번호 학년 반 이름\n15 2 3 김민준",
    ],
)
def test_layout_gives_the_same_student(text: str) -> None:
    assert list_students(read_roster_text(text)) == [MINJUN]


@pytest.mark.parametrize(
    ("line", "expected_code"),
    [
        ("2,3,15,,", "missing_name"),
        ("2,3,15,(결번),", "missing_name"),
        ("2,3,15,123,", "invalid_name"),
        (f"2,3,15,{'가' * 41},", "invalid_name"),
        ("2,,15,김민준,", "missing_class"),
        ("9,3,15,김민준,", "invalid_grade"),
        ("0,3,15,김민준,", "invalid_grade"),
        ("2,2026-02-03,15,김민준,", "invalid_class"),
        ("2,3,열다섯,김민준,", "invalid_number"),
        ("2,3,0,김민준,", "invalid_number"),
        ("1,3,15,김민준,20315", "conflicting_values"),
    ],
)
def test_invalid_row_is_reported_with_its_number(line: str, expected_code: str) -> None:
    roster = read_roster_text(f"학년,반,번호,이름,학번\n2,3,1,강도윤,\n\n{line}\n2,3,2,노지우,")

    assert [(error.row_number, error.code) for error in roster.errors] == [(4, expected_code)]
    assert len(roster.entries) == 2


def test_row_with_two_texts_and_no_header_is_unclear() -> None:
    assert read_roster_text("20315,김민준,남").errors[0].code == "unclear_row"


def test_name_that_contains_a_heading_word_is_a_student() -> None:
    assert list_students(read_roster_text("20315 Calista Kim")) == [(2, "3", 15, "Calista Kim")]


@pytest.mark.parametrize(
    "title", ["2학년 3반", "3반", "2학년 3반 (28명)", "2학년 3반\t담임 박지현", "3반\t28명"]
)
def test_title_between_sections_changes_the_class(title: str) -> None:
    text = f"2학년 1반\n번호\t이름\n1\t강도윤\n\n{title}\n번호\t이름\n15\t김민준"

    assert list_students(read_roster_text(text)) == [(2, "1", 1, "강도윤"), MINJUN]


def test_row_with_a_homeroom_teacher_column_is_a_student() -> None:
    text = "학년,반,번호,담임,이름\n2학년,3반,15,담임 박지현,김민준"

    assert list_students(read_roster_text(text)) == [MINJUN]


def test_sheet_names_give_the_class() -> None:
    header = ["번호", "이름"]
    content = build_xlsx({"1-1": [header, [1, "강도윤"]], "2학년 3반": [header, [15, "김민준"]]})

    assert list_students(read_roster_file(io.BytesIO(content))) == [(1, "1", 1, "강도윤"), MINJUN]


def test_merged_cells_apply_to_the_rows_below() -> None:
    text = "학년,반,번호,이름\n2,3,13,강도윤\n,,14,노지우\n,,15,김민준"

    assert list_students(read_roster_text(text))[-1] == MINJUN


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("학번,이름,학번,이름\n20301,강도윤,20316,노지우", id="two lists"),
        pytest.param("성명,학년,반,학년,반\n김민준,1,5,2,3", id="two years"),
    ],
)
def test_repeated_columns_are_refused(text: str) -> None:
    with pytest.raises(errors.RepeatedRosterColumnsError):
        read_roster_text(text)


def test_header_without_students_is_refused() -> None:
    with pytest.raises(errors.EmptyRosterError):
        read_roster_text("학년,반,번호,이름")


def test_department_is_not_read_as_the_name_when_that_column_is_missing() -> None:
    with pytest.raises(errors.EmptyRosterError):
        read_roster_text("학년,반,번호,학과\n2,3,15,조리과")


def test_list_over_the_row_limit_is_refused() -> None:
    with pytest.raises(errors.RosterTooLargeError):
        read_roster_text("20315 김민준\n" * (MAX_ROSTER_ROW_COUNT + 1))


def test_damaged_xlsx_is_refused() -> None:
    content = build_xlsx({"명단": [["학번", "이름"], [20315, "김민준"]]})

    with pytest.raises(errors.UnreadableRosterError):
        read_roster_file(io.BytesIO(content[:200]))


STUDENTS = st.tuples(
    st.integers(1, 3),
    st.integers(1, 15).map(str),
    st.integers(1, 40),
    st.text("김이박최민준서연도윤하은", min_size=2, max_size=4),
)
COLUMN_SETS = [
    {"학년": "{0}", "반": "{1}", "번호": "{2}", "이름": "{3}"},
    {"학년": "{0}학년", "반": "{1}반", "번호": "{2}번", "성명": "{3}", "비고": ""},
    {"Grade": "{0}", "Class": "{1:0>2}", "Number": "{2}", "Name": "{3}"},
    {"학번": "{0}{1:0>2}{2:02}", "이름": "{3}"},
]


@settings(derandomize=True, max_examples=80, deadline=None)
@given(
    students=st.lists(STUDENTS, min_size=1, max_size=12),
    columns=st.sampled_from(COLUMN_SETS).flatmap(lambda item: st.permutations(list(item.items()))),
    leading_rows=st.sampled_from([[], [["학생 명렬표"]], [["2026학년도 명단"], []]]),
    has_blank_rows=st.booleans(),
    file_format=st.sampled_from(["utf-8", "utf-8-sig", "cp949", "xlsx"]),
)
def test_any_column_order_and_format_gives_the_same_students(
    students: list[Student],
    columns: list[tuple[str, str]],
    leading_rows: list[list[str]],
    has_blank_rows: bool,
    file_format: str,
) -> None:
    rows = [*leading_rows, [label for label, _ in columns]]
    for student in students:
        rows.append([template.format(*student) for _, template in columns])
        rows.extend([[]] if has_blank_rows else [])
    text = io.StringIO()
    csv.writer(text).writerows(rows)
    is_xlsx = file_format == "xlsx"
    content = build_xlsx({"명단": rows}) if is_xlsx else text.getvalue().encode(file_format)

    assert list_students(read_roster_file(io.BytesIO(content))) == students


@settings(derandomize=True, max_examples=200, deadline=None)
@given(st.text('0123학년반번이름김 ,\t\n-"', max_size=60))
def test_arbitrary_text_gives_rows_or_a_named_error(text: str) -> None:
    try:
        roster = read_roster_text(text)
    except errors.InvalidRequestError as error:
        outcome = error.code
    else:
        outcome = "rows" if roster.entries or roster.errors else "nothing"

    assert outcome in {"rows", "roster_empty", "roster_unreadable", "roster_repeated_columns"}
