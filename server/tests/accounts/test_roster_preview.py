from datetime import date
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from bellnote.accounts.roster.reader import read_roster_text
from bellnote.accounts.roster.schemas import RosterPreview
from bellnote.accounts.roster.service import build_preview
from bellnote.accounts.schemas import Account
from bellnote.schools.schemas import SchoolClassItem

TODAY = date(2026, 9, 1)


def build_accounts(text: str, academic_year: int = 2026, is_active: bool = True) -> list[Account]:
    return [
        Account(
            **entry.fields.model_dump(),
            id=uuid4(),
            role="student",
            login_id=f"login{index}",
            academic_year=academic_year,
            is_active=is_active,
            must_change_password=False,
            last_sign_in_at=None,
        )
        for index, entry in enumerate(read_roster_text(text).entries)
    ]


def preview(text: str, accounts: list[Account], year: int | None = 2026) -> RosterPreview:
    return build_preview(read_roster_text(text), accounts, [], year, TODAY)


def list_actions(result: RosterPreview) -> list[str]:
    return [row.action for row in result.rows]


@pytest.mark.parametrize(
    ("stored", "imported", "expected_actions"),
    [
        pytest.param("20315 김민준", "20315 김민준", ["unchanged"], id="same row"),
        pytest.param("20315 김민준", "2-3 김민준", ["unchanged"], id="number omitted"),
        pytest.param("2-3 김민준", "20315 김민준", ["update"], id="number added"),
        pytest.param("20315 김민준", "20402 김민준", ["create"], id="namesake in another class"),
        pytest.param("20315 김민준", "20316 김민준", ["choose"], id="namesake or new number"),
        pytest.param(
            "20315 김민줌", "20315 김민준", ["choose"], id="name corrected or new student"
        ),
        pytest.param(
            "20315 김민준",
            "20315 김민준\n20316 김민준",
            ["unchanged", "create"],
            id="namesake joins the class",
        ),
        pytest.param(
            "20315 김민준\n20401 노지우",
            "20401 노지우\n20402 김민준",
            ["unchanged", "choose"],
            id="namesake or move to an existing class",
        ),
        pytest.param(
            "2-3 김민준\n2-3 김민준",
            "2-3 김민준\n2-3 김민준",
            ["unchanged", "unchanged"],
            id="namesakes without numbers",
        ),
    ],
)
def test_action_within_one_year(stored: str, imported: str, expected_actions: list[str]) -> None:
    assert list_actions(preview(imported, build_accounts(stored))) == expected_actions


@pytest.mark.parametrize(
    ("stored", "imported", "expected_actions"),
    [
        pytest.param("10315 김민준", "20107 김민준", ["choose"], id="promoted or transferred"),
        pytest.param("20315 김민준", "20315 김민준", ["choose"], id="same row in the wrong year"),
        pytest.param("30315 김민준", "10107 김민준", ["create"], id="namesake of a graduate"),
        pytest.param(
            "10315 김민준",
            "10315 김민준\n20107 김민준",
            ["create", "choose"],
            id="new student at the previous position",
        ),
        pytest.param(
            "10315 김민준\n10402 김민준",
            "20107 김민준\n20207 김민준",
            ["choose", "choose"],
            id="two namesakes",
        ),
        pytest.param(
            "10315 김민준",
            "20107 김민준\n20207 김민준",
            ["choose", "choose"],
            id="one of two is new",
        ),
    ],
)
def test_action_in_a_new_year(stored: str, imported: str, expected_actions: list[str]) -> None:
    assert list_actions(preview(imported, build_accounts(stored), 2027)) == expected_actions


def test_only_namesake_of_last_year_is_suggested_but_not_matched() -> None:
    accounts = build_accounts("10315 김민준")

    [row] = preview("20107 김민준", accounts, 2027).rows

    assert (row.account_id, row.suggested_account_id) == (None, accounts[0].id)


def test_neither_of_two_namesakes_is_suggested() -> None:
    [row] = preview("20107 김민준", build_accounts("10315 김민준\n10402 김민준"), 2027).rows

    assert row.suggested_account_id is None


@pytest.mark.parametrize(
    ("previous_number", "expected_action"),
    [("10315", "update"), ("10316", "choose"), ("", "choose")],
)
def test_only_the_stored_previous_number_needs_no_choice(
    previous_number: str, expected_action: str
) -> None:
    roster = f"학번,이름,이전 학번\n20107,김민준,{previous_number}"

    assert list_actions(preview(roster, build_accounts("10315 김민준"), 2027)) == [expected_action]


def test_previous_student_number_separates_namesakes() -> None:
    accounts = build_accounts("10315 김민준\n10402 김민준")

    result = preview("학번,이름,이전 학번\n20107,김민준,10402\n20207,김민준,10315", accounts, 2027)

    assert [row.account_id for row in result.rows] == [accounts[1].id, accounts[0].id]


def test_plain_columns_beside_new_ones_separate_namesakes() -> None:
    accounts = build_accounts("10315 김민준\n10402 김민준")

    result = preview("학번,이름,새 학번\n10402,김민준,20107\n10315,김민준,20207", accounts, 2027)

    assert [row.account_id for row in result.rows] == [accounts[1].id, accounts[0].id]


def test_login_id_separates_namesakes() -> None:
    accounts = build_accounts("20315 김민준\n20316 김민준")

    [row] = preview("학번,이름,아이디\n20401,김민준,LOGIN1", accounts).rows

    assert (row.action, row.account_id) == ("update", accounts[1].id)


def test_login_id_beside_another_name_requires_a_choice() -> None:
    accounts = build_accounts("20315 김민준")

    [row] = preview("학번,이름,아이디\n20401,김도현,login0", accounts).rows

    assert (row.action, row.candidate_ids) == ("choose", [accounts[0].id])


def test_login_id_does_not_reactivate_an_account_without_a_choice() -> None:
    accounts = build_accounts("10315 김민준", is_active=False)

    result = preview("학번,이름,아이디\n20107,김민준,login0", accounts, 2027)

    assert list_actions(result) == ["choose"]


def test_deactivated_student_is_not_promoted_without_a_choice() -> None:
    accounts = build_accounts("10315 김민준", is_active=False)

    assert list_actions(preview("20107 김민준", accounts, 2027)) == ["choose"]


def test_previous_roster_does_not_move_a_promoted_student_back() -> None:
    accounts = build_accounts("20107 김민준", academic_year=2027)

    assert list_actions(preview("10315 김민준", accounts, 2026)) == ["unchanged"]


def test_year_is_inferred_from_promoted_students() -> None:
    accounts = build_accounts("10101 강도윤\n10102 김민준\n10103 노지우")

    result = preview("20201 강도윤\n20301 김민준\n20401 노지우", accounts, year=None)

    assert (result.academic_year, set(list_actions(result))) == (2027, {"choose"})


def test_one_namesake_in_the_grade_below_does_not_change_the_year() -> None:
    result = preview("20315 김민준", build_accounts("10102 김민준"), year=None)

    assert (result.academic_year, list_actions(result)) == (2026, ["create"])


def test_leavers_are_graduates_and_unlisted_students_of_listed_grades() -> None:
    accounts = build_accounts("10101 강도윤\n10102 전학생\n20101 이지안\n30101 졸업생")

    result = preview("학번,이름,이전 학번\n20201,강도윤,10101", accounts, 2027)

    assert result.leaver_ids == [accounts[1].id, accounts[3].id]


@pytest.mark.parametrize(
    ("line", "expected_code"),
    [
        ("20315,김민준,", "duplicate_row"),
        ("20315,노지우,", "duplicate_number"),
        ("20316,노지우,nobody", "unknown_login_id"),
    ],
)
def test_conflicting_row_is_an_error(line: str, expected_code: str) -> None:
    result = preview(f"학번,이름,아이디\n20315,김민준,\n{line}", [])

    assert [(error.row_number, error.code) for error in result.errors] == [(3, expected_code)]


def test_class_that_departments_share_requires_the_department() -> None:
    classes = [
        SchoolClassItem(grade=1, class_name="1", department=name) for name in ("기계", "전기")
    ]
    roster = read_roster_text("학번,이름,학과\n10101,강도윤,기계\n10101,김민준,전기\n10102,노지우,")

    result = build_preview(roster, [], classes, 2026, TODAY)

    assert [row.department for row in result.rows] == ["기계", "전기"]
    assert [error.code for error in result.errors] == ["invalid_department"]


def test_department_is_matched_without_spaces_or_case() -> None:
    classes = [SchoolClassItem(grade=1, class_name="1", department="AI융합과")]
    roster = read_roster_text("학번,이름,학과\n10101,강도윤,ai 융합과")

    [row] = build_preview(roster, [], classes, 2026, TODAY).rows

    assert row.department == "AI융합과"


def test_departments_that_differ_only_in_spacing_are_told_apart() -> None:
    names = ["AI융합과", "AI 융합과"]
    classes = [SchoolClassItem(grade=1, class_name="1", department=name) for name in names]
    roster = read_roster_text("학번,이름,학과\n10101,강도윤,AI융합과\n10102,이지안,AI 융합과")

    rows = build_preview(roster, [], classes, 2026, TODAY).rows

    assert [row.department for row in rows] == names


# Few distinct names, so that most rosters contain namesakes.
ROSTERS = st.dictionaries(
    st.tuples(st.integers(1, 3), st.integers(1, 3), st.integers(1, 5)),
    st.sampled_from(["김민준", "이서연", "박도윤", "최하은", "정지우"]),
    min_size=1,
    max_size=20,
).map(lambda names: [f"{g} {c} {n} {name}" for (g, c, n), name in names.items()])


@settings(derandomize=True, max_examples=60, deadline=None)
@given(lines=ROSTERS, data=st.data())
def test_reordered_roster_changes_nothing(lines: list[str], data: st.DataObject) -> None:
    accounts = build_accounts("\n".join(lines))

    result = preview("\n".join(data.draw(st.permutations(lines))), accounts, year=None)

    assert list_actions(result) == ["unchanged"] * len(lines)


@settings(derandomize=True, max_examples=100, deadline=None)
@given(lines=ROSTERS)
def test_promotion_never_suggests_the_wrong_account(lines: list[str]) -> None:
    accounts = build_accounts("\n".join(lines))
    promoted_lines = [
        f"{account.grade + 1} 7 {number} {account.display_name}"
        for number, account in enumerate(accounts, start=1)
    ]

    result = preview("\n".join(promoted_lines), accounts, 2027)

    for row, account in zip(result.rows, accounts, strict=True):
        assert row.suggested_account_id in (None, account.id)
        assert account.id in row.candidate_ids
        assert row.action == "choose"
