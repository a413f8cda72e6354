from uuid import uuid4

import pytest
from httpx import AsyncClient, Response

SESSION_PATH = f"/focus-sessions/{uuid4()}"


async def save_session(client: AsyncClient, path: str = SESSION_PATH, **values: object) -> Response:
    return await client.put(
        path, json={"start": "2027-03-17T23:55:00+09:00", "plannedMin": 10} | values
    )


@pytest.mark.parametrize(
    ("ended_at", "expected_state"),
    [
        (None, "running"),
        ("2027-03-18T00:05:00+09:00", "completed"),
        ("2027-03-18T00:04:59+09:00", "abandoned"),
    ],
)
async def test_state_follows_end_time(
    student_client: AsyncClient, ended_at: str | None, expected_state: str
) -> None:
    response = await save_session(student_client, endedAt=ended_at)

    assert response.json()["state"] == expected_state


async def test_start_and_end_make_one_record(student_client: AsyncClient) -> None:
    await save_session(student_client)
    await save_session(student_client, endedAt="2027-03-18T00:05:00+09:00")

    response = await student_client.get("/focus-sessions")

    assert [item["state"] for item in response.json()["items"]] == ["completed"]


async def test_first_end_time_is_final(student_client: AsyncClient) -> None:
    await save_session(student_client, endedAt="2027-03-18T00:00:00+09:00")

    response = await save_session(student_client, endedAt="2027-03-18T00:05:00+09:00")

    assert response.json()["state"] == "abandoned"


@pytest.mark.parametrize("planned_min", [9, 181])
async def test_duration_outside_limits_is_refused(
    student_client: AsyncClient, planned_min: int
) -> None:
    response = await save_session(student_client, plannedMin=planned_min)

    assert response.status_code == 422


async def test_end_before_start_is_refused(student_client: AsyncClient) -> None:
    response = await save_session(student_client, endedAt="2027-03-17T23:00:00+09:00")

    assert response.status_code == 422


async def test_another_student_cannot_end_session(
    student_client: AsyncClient, other_student_client: AsyncClient
) -> None:
    await save_session(student_client)

    response = await save_session(other_student_client, endedAt="2027-03-18T00:00:00+09:00")

    assert response.status_code == 404


async def test_history_is_newest_first(student_client: AsyncClient) -> None:
    for start in ["2027-03-16T10:00:00Z", "2027-03-17T10:00:00Z"]:
        await save_session(student_client, f"/focus-sessions/{uuid4()}", start=start)

    response = await student_client.get("/focus-sessions")

    assert [item["start"][:10] for item in response.json()["items"]] == ["2027-03-17", "2027-03-16"]
