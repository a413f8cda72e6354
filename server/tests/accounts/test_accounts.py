import io

import openpyxl
import pytest
from httpx import AsyncClient, Response
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.schools.models import School
from bellnote.users.models import User
from tests.accounts.helpers import list_accounts
from tests.auth.helpers import post_school_sign_in
from tests.factories import create_personal_student, create_school, create_school_student

NEW_STUDENT = {"displayName": "노지우", "grade": 2, "className": "4반", "studentNumber": 7}


async def reset_password(client: AsyncClient, user: User) -> Response:
    return await client.post("/accounts/password-resets", json={"accountIds": [str(user.id)]})


async def set_active(client: AsyncClient, user: User, is_active: bool) -> Response:
    body = {"accountIds": [str(user.id)], "isActive": is_active}
    return await client.put("/accounts/activation", json=body)


@pytest.fixture
async def students(session: AsyncSession, school: School) -> None:
    for name, class_name, overrides in [
        ("이지안", "10", {"must_change_password": True}),
        ("김민준", "2", {"student_number": 2, "login_id": "minjun"}),
        ("최유찬", "2", {"student_number": 1}),
        ("졸업생", "2", {"is_active": False}),
    ]:
        await create_school_student(
            session, school, display_name=name, class_name=class_name, **overrides
        )
    await create_personal_student(session, school_id=school.id, grade=2, class_name="2")
    await create_school_student(session, await create_school(session))


@pytest.mark.usefixtures("students")
@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({}, ["최유찬", "김민준", "이지안"]),
        ({"grade": 2, "className": "10"}, ["이지안"]),
        ({"q": "민준"}, ["김민준"]),
        ({"q": "MINJ"}, ["김민준"]),
        ({"q": "졸업"}, ["졸업생"]),
        ({"q": "%"}, []),
        ({"status": "not_signed_in"}, ["이지안"]),
        ({"status": "deactivated"}, ["졸업생"]),
        ({"role": "staff"}, ["Grace Park"]),
    ],
)
async def test_list_filters_the_accounts_of_the_school(
    staff_client: AsyncClient, parameters: dict[str, str | int], expected_names: list[str]
) -> None:
    accounts = await list_accounts(staff_client, **parameters)

    assert [account["displayName"] for account in accounts] == expected_names


@pytest.mark.usefixtures("students")
async def test_cursor_continues_the_list(staff_client: AsyncClient) -> None:
    cursor = (await staff_client.get("/accounts?limit=2")).json()["nextCursor"]

    accounts = await list_accounts(staff_client, cursor=cursor)

    assert [account["displayName"] for account in accounts] == ["이지안"]


@pytest.mark.usefixtures("students")
async def test_summary_counts_active_students_by_class(staff_client: AsyncClient) -> None:
    summary = (await staff_client.get("/accounts/summary")).json()

    assert (summary["studentCount"], summary["signedInCount"], summary["staffCount"]) == (3, 2, 1)
    assert [(item["className"], item["signedInCount"]) for item in summary["classes"]] == [
        ("2", 2),
        ("10", 0),
    ]


async def test_added_colleague_signs_in_as_staff(
    client: AsyncClient, staff_client: AsyncClient
) -> None:
    body = {"displayName": "이수진", "loginId": "Sujin.Lee"}
    credential = (await staff_client.post("/accounts/staff", json=body)).json()

    response = await post_school_sign_in(client, "sujin.lee", credential["temporaryPassword"])

    assert response.json()["user"]["role"] == "staff"


async def test_login_id_of_another_school_is_refused(
    staff_client: AsyncClient, session: AsyncSession
) -> None:
    await create_school_student(session, await create_school(session), login_id="sujin")

    response = await staff_client.post(
        "/accounts/staff", json={"displayName": "이수진", "loginId": "sujin"}
    )

    assert response.json()["code"] == "login_id_taken"


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"displayName": "서예준"}, "student_number_taken"),
        ({"studentNumber": None}, "student_exists"),
    ],
)
async def test_duplicate_student_is_refused(
    staff_client: AsyncClient, changes: dict[str, str | None], expected_code: str
) -> None:
    await staff_client.post("/accounts/students", json=NEW_STUDENT)

    response = await staff_client.post("/accounts/students", json=NEW_STUDENT | changes)

    assert response.json()["code"] == expected_code


async def test_student_sees_the_class_that_staff_set(
    staff_client: AsyncClient, school_student: User, school_student_client: AsyncClient
) -> None:
    await staff_client.put(f"/accounts/students/{school_student.id}", json=NEW_STUDENT)

    assert (await school_student_client.get("/me")).json()["className"] == "4"


async def test_reset_revokes_the_tokens(
    staff_client: AsyncClient, school_student: User, school_student_client: AsyncClient
) -> None:
    await reset_password(staff_client, school_student)

    assert (await school_student_client.get("/me")).status_code == 401


async def test_reset_password_works_on_a_throttled_account(
    client: AsyncClient, staff_client: AsyncClient, school_student: User
) -> None:
    for _ in range(10):
        await post_school_sign_in(client, school_student.login_id, "wrong")
    [credential] = (await reset_password(staff_client, school_student)).json()["items"]

    response = await post_school_sign_in(
        client, school_student.login_id, credential["temporaryPassword"]
    )

    assert response.json()["mustChangePassword"] is True


async def test_reset_is_logged_with_the_staff_name(
    staff_client: AsyncClient, school_student: User
) -> None:
    await reset_password(staff_client, school_student)

    [entry] = (await staff_client.get(f"/accounts/{school_student.id}")).json()["log"]

    assert (entry["action"], entry["actorName"]) == ("password_reset", "Grace Park")


async def test_reset_stays_in_the_history_after_many_edits(
    staff_client: AsyncClient, school_student: User
) -> None:
    await reset_password(staff_client, school_student)

    for number in range(1, 26):
        fields = {"displayName": "김민준", "grade": 2, "className": "3", "studentNumber": number}
        await staff_client.put(f"/accounts/students/{school_student.id}", json=fields)

    log = (await staff_client.get(f"/accounts/{school_student.id}")).json()["log"]
    assert [entry["action"] for entry in log] == ["updated"] * 25 + ["password_reset"]


async def test_reset_is_written_to_the_server_log(
    staff_client: AsyncClient, staff: User, school_student: User, caplog: pytest.LogCaptureFixture
) -> None:
    caplog.set_level("INFO", "bellnote.accounts")

    await reset_password(staff_client, school_student)

    assert f"Password reset: user_id={school_student.id} staff_id={staff.id}" in caplog.messages


async def test_reset_of_a_personal_account_in_the_school_is_not_found(
    staff_client: AsyncClient, session: AsyncSession, school: School
) -> None:
    user = await create_personal_student(session, school_id=school.id)

    assert (await reset_password(staff_client, user)).status_code == 404


async def test_reactivation_does_not_restore_old_tokens(
    staff_client: AsyncClient, school_student: User, school_student_client: AsyncClient
) -> None:
    await set_active(staff_client, school_student, False)
    await set_active(staff_client, school_student, True)

    assert (await list_accounts(staff_client))[0]["isActive"] is True
    assert (await school_student_client.get("/me")).status_code == 401


async def test_staff_cannot_deactivate_themselves(staff_client: AsyncClient, staff: User) -> None:
    assert (await set_active(staff_client, staff, False)).json()["code"] == "own_account"


@pytest.mark.parametrize("name", ["=1+1", "+82", "@SUM(A1)", "#N/A", "007"])
async def test_spreadsheet_stores_a_name_as_text(staff_client: AsyncClient, name: str) -> None:
    row = {"displayName": name, "loginId": "ab234567", "temporaryPassword": "2345e67892"}

    response = await staff_client.post(
        "/accounts/spreadsheet", json={"language": "en", "rows": [row]}
    )

    cells = openpyxl.load_workbook(io.BytesIO(response.content)).active[2]
    assert [(cell.value, cell.data_type) for cell in cells] == [(v, "s") for v in row.values()]
