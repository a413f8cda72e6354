import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from bellnote.school_import.subjects import Subject, is_exam_name, parse_subject

EXAM_NAMES = ["중간고사", "기말고사", "지필평가", "정기시험", "1차고사", "2회고사", "학기말 고사"]

seeded = settings(derandomize=True, deadline=None, database=None)
subjects = st.sampled_from(["문학", "공통수학2", "영어Ⅰ", "3D 모델링", "기술·가정", "화법과 발표"])
prefix_lists = st.lists(st.sampled_from(["-", "* ", "[보강]"]), max_size=4)


@seeded
@given(prefix_lists, subjects)
def test_stacked_prefixes_are_removed(prefixes: list[str], name: str) -> None:
    subject = parse_subject("".join(prefixes) + name)

    assert subject == Subject(name, "regular", None, is_make_up="[보강]" in prefixes)


@seeded
@given(prefix_lists, st.sampled_from(EXAM_NAMES), st.sampled_from(["", " ", "(1,2학년)"]), subjects)
def test_joined_exam_name_is_separated_from_its_subject(
    prefixes: list[str], exam_name: str, qualifier: str, name: str
) -> None:
    subject = parse_subject("".join(prefixes) + exam_name + qualifier + name)

    assert (subject.name, subject.kind, subject.exam_name) == (name, "exam", exam_name)


@pytest.mark.parametrize(
    "name",
    [
        *["여름방학", "재량휴업일", "토요휴업일", "대체공휴일", "신정", "설날", "설 연휴", "3·1절"],
        *["어린이날", "부처님오신날(석가탄신일)", "현충일", "광복절", "추석", "개천절", "한글날"],
        *["기독탄신일", "제21대 대통령 선거"],
    ],
)
def test_holiday_name_is_a_holiday(name: str) -> None:
    assert parse_subject(name).kind == "holiday"


@pytest.mark.parametrize(
    "name",
    [
        "수학여행(1학년)",
        "여름방학식",
        "학생회장 선거",
        "한글날 백일장",
        "소설",
        "기말고사 대비 자습",
    ],
)
def test_event_name_is_a_regular_lesson(name: str) -> None:
    assert parse_subject(name).kind == "regular"


@pytest.mark.parametrize("name", [*EXAM_NAMES, "2학기 1차 지필평가(3학년)"])
def test_exam_name_is_an_exam(name: str) -> None:
    assert is_exam_name(name)


@pytest.mark.parametrize(
    "name", ["전국연합학력평가", "6월 모의평가", "1차 영어듣기평가", "중간고사 성적 확인"]
)
def test_other_assessment_is_not_an_exam(name: str) -> None:
    assert not is_exam_name(name)
