import pytest
from httpx import AsyncClient


async def test_saved_codes_replace_earlier_ones_in_sorted_order(
    student_client: AsyncClient,
) -> None:
    await student_client.put("/allergies", json={"allergenCodes": [1]})

    await student_client.put("/allergies", json={"allergenCodes": [9, 2, 9]})

    assert (await student_client.get("/allergies")).json() == {"allergenCodes": [2, 9]}


@pytest.mark.parametrize("code", [0, 20])
async def test_unknown_code_is_refused(student_client: AsyncClient, code: int) -> None:
    response = await student_client.put("/allergies", json={"allergenCodes": [code]})

    assert response.status_code == 422


async def test_another_student_does_not_see_the_codes(
    student_client: AsyncClient, other_student_client: AsyncClient
) -> None:
    await student_client.put("/allergies", json={"allergenCodes": [4]})

    assert (await other_student_client.get("/allergies")).json() == {"allergenCodes": []}


async def test_staff_cannot_read_allergies(staff_client: AsyncClient) -> None:
    assert (await staff_client.get("/allergies")).status_code == 403
