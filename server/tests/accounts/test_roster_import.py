import asyncio

from httpx import AsyncClient
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.idempotency import IdempotencyRecord
from tests.accounts.helpers import apply_preview, import_roster, list_accounts, preview_roster
from tests.auth.helpers import post_school_sign_in

ROSTER = "학년,반,번호,이름\n1,3,1,강도윤\n1,3,2,김민준\n1,3,3,김민준"


async def test_preview_creates_no_account(staff_client: AsyncClient) -> None:
    preview = await preview_roster(staff_client, ROSTER)

    assert len(preview["rows"]) == 3
    assert await list_accounts(staff_client) == []


async def test_cp949_file_is_previewed(staff_client: AsyncClient) -> None:
    response = await staff_client.post(
        "/accounts/roster/file-preview",
        files={"file": ("명단.csv", ROSTER.encode("cp949"))},
        data={"academicYear": "2030"},
    )

    preview = response.json()
    assert (preview["academicYear"], preview["rows"][0]["displayName"]) == (2030, "강도윤")


async def test_file_over_the_size_limit_is_refused(staff_client: AsyncClient) -> None:
    files = {"file": ("roster.csv", b"a" * 6_000_000)}

    response = await staff_client.post("/accounts/roster/file-preview", files=files)

    assert response.json()["code"] == "payload_too_large"


async def test_imported_student_signs_in_with_the_temporary_password(
    client: AsyncClient, staff_client: AsyncClient
) -> None:
    credential = (await import_roster(staff_client, ROSTER))["credentials"][0]

    response = await post_school_sign_in(
        client, credential["account"]["loginId"], credential["temporaryPassword"]
    )

    user = response.json()["user"]
    assert (user["displayName"], user["grade"], user["className"]) == ("강도윤", 1, "3")
    assert user["mustChangePassword"] is True


async def test_each_student_gets_a_distinct_id_and_password(staff_client: AsyncClient) -> None:
    credentials = (await import_roster(staff_client, ROSTER))["credentials"]

    assert len({credential["account"]["loginId"] for credential in credentials}) == 3
    assert len({credential["temporaryPassword"] for credential in credentials}) == 3


async def test_passwords_have_no_character_that_is_misread(staff_client: AsyncClient) -> None:
    roster = "\n".join(f"1 1 {number} 김민준" for number in range(1, 31))

    credentials = (await import_roster(staff_client, roster))["credentials"]

    characters = set("".join(credential["temporaryPassword"] for credential in credentials))
    assert characters.isdisjoint("ilox01")


async def test_repeated_batch_returns_the_accounts_without_passwords(
    staff_client: AsyncClient,
) -> None:
    preview = await preview_roster(staff_client, "2-3 김민준\n2-3 김민준")
    preview["rows"][1]["occurrence"] = 2
    first = await apply_preview(staff_client, preview)

    second = await apply_preview(staff_client, preview)

    assert second["credentials"] == []
    assert second["existingAccounts"] == [item["account"] for item in first["credentials"]]
    assert len(second["existingAccounts"]) == 2


async def test_parallel_imports_create_no_duplicates(staff_client: AsyncClient) -> None:
    preview = await preview_roster(staff_client, ROSTER)

    await asyncio.gather(*(apply_preview(staff_client, preview) for _ in range(3)))

    assert len(await list_accounts(staff_client)) == 3


async def test_new_roster_moves_the_account_to_its_new_class(staff_client: AsyncClient) -> None:
    [credential] = (await import_roster(staff_client, "10301 강도윤", 2026))["credentials"]

    await import_roster(staff_client, "학번,이름,이전 학번\n20512,강도윤,10301", 2027)

    changes = {"academicYear": 2027, "grade": 2, "className": "5", "studentNumber": 12}
    assert await list_accounts(staff_client) == [credential["account"] | changes]


async def test_batch_of_51_rows_is_refused(staff_client: AsyncClient) -> None:
    rows = [{"displayName": "김민준", "grade": 1, "className": "1"}] * 51

    response = await staff_client.post(
        "/accounts/roster/batches", json={"academicYear": 2026, "rows": rows}
    )

    assert response.status_code == 422


async def test_batch_leaves_no_idempotency_record(
    staff_client: AsyncClient, session: AsyncSession
) -> None:
    staff_client.headers["Idempotency-Key"] = "import"

    await import_roster(staff_client, ROSTER)

    assert await session.scalar(select(func.count()).select_from(IdempotencyRecord)) == 0
