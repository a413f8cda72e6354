import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.schools.models import School
from bellnote.timetable.models import Elective
from bellnote.timetable.schemas import MAX_CELL_COUNT
from bellnote.users.models import User
from tests.fakes import FakeClock
from tests.timetable.factories import (
    SHORT_PERIODS,
    create_lesson,
    fetch_plan,
    fetch_subjects,
    put_override,
)

ELECTIVE_ID = "7b0f6c1e-52c4-4a53-9d57-3d1f0a6a9c01"
ELECTIVE_PATH = f"/electives/{ELECTIVE_ID}"


async def test_acceptance_02_override_leaves_the_class_lesson_unchanged(
    session: AsyncSession, school: School, school_student_client: AsyncClient
) -> None:
    await create_lesson(session, school, period=5)
    await school_student_client.put(ELECTIVE_PATH, json={"name": "화학"})

    await put_override(school_student_client, electiveId=ELECTIVE_ID)

    assert (await fetch_plan(school_student_client))["overrides"][0]["electiveId"] == ELECTIVE_ID
    assert await fetch_subjects(school_student_client) == ["문학"]


async def test_concurrent_edits_of_different_cells_are_both_kept(
    student_client: AsyncClient,
) -> None:
    await asyncio.gather(
        put_override(student_client, period=1, subject="화학"),
        put_override(student_client, period=2, memo="숙제"),
    )

    assert [cell["period"] for cell in (await fetch_plan(student_client))["overrides"]] == [1, 2]


async def test_blank_override_restores_the_class_lesson(student_client: AsyncClient) -> None:
    await put_override(student_client, subject="화학")

    await put_override(student_client)

    assert (await fetch_plan(student_client))["overrides"] == []


async def test_saving_an_elective_again_updates_it(student_client: AsyncClient) -> None:
    await student_client.put(ELECTIVE_PATH, json={"name": "화학"})

    await student_client.put(ELECTIVE_PATH, json={"name": "물리", "room": "과학실"})

    electives = (await fetch_plan(student_client))["electives"]
    assert electives == [{"id": ELECTIVE_ID, "name": "물리", "room": "과학실"}]


async def test_deleting_an_elective_keeps_only_memos(student_client: AsyncClient) -> None:
    await student_client.put(ELECTIVE_PATH, json={"name": "화학"})
    await put_override(student_client, period=1, electiveId=ELECTIVE_ID)
    await put_override(student_client, period=2, electiveId=ELECTIVE_ID, memo="가운")

    await student_client.delete(ELECTIVE_PATH)

    [override] = (await fetch_plan(student_client))["overrides"]
    assert (override["electiveId"], override["memo"]) == (None, "가운")


async def test_override_with_a_deleted_elective_keeps_its_memo(student_client: AsyncClient) -> None:
    await put_override(student_client, electiveId=ELECTIVE_ID, memo="가운")

    [override] = (await fetch_plan(student_client))["overrides"]
    assert (override["electiveId"], override["memo"]) == (None, "가운")


async def test_another_student_cannot_change_an_elective(
    student_client: AsyncClient, other_student_client: AsyncClient
) -> None:
    await student_client.put(ELECTIVE_PATH, json={"name": "화학"})

    await other_student_client.put(ELECTIVE_PATH, json={"name": "물리"})
    await other_student_client.delete(ELECTIVE_PATH)

    assert (await fetch_plan(student_client))["electives"][0]["name"] == "화학"


async def test_elective_over_the_limit_is_refused(
    session: AsyncSession, student: User, student_client: AsyncClient
) -> None:
    session.add_all(
        Elective(user_id=student.id, id=uuid4(), name="화학") for _ in range(MAX_CELL_COUNT)
    )
    await session.commit()

    response = await student_client.put(ELECTIVE_PATH, json={"name": "물리"})

    assert response.json()["code"] == "elective_limit_reached"


@pytest.mark.parametrize(
    ("second_period", "reason"),
    [
        ({"no": 2, "start": "09:30", "end": "10:20"}, "before period 1 ends at 09:40"),
        ({"no": 2, "start": "11:00", "end": "11:00"}, "is not after 11:00"),
        ({"no": 1, "start": "11:00", "end": "11:40"}, "is listed after period 1"),
    ],
)
async def test_invalid_bell_schedule_is_refused_with_the_reason(
    student_client: AsyncClient, second_period: dict[str, object], reason: str
) -> None:
    periods = [SHORT_PERIODS[0], second_period]

    response = await student_client.put("/bell-schedule", json={"periods": periods})

    assert response.status_code == 422
    assert reason in response.text


@pytest.mark.parametrize(
    ("path", "body", "field", "saved_value", "deleted_value"),
    [
        ("/bell-schedule", {"periods": SHORT_PERIODS}, "bellSchedule", SHORT_PERIODS, None),
        (
            "/cancellations/2026-05-13/3",
            None,
            "cancellations",
            [{"date": "2026-05-13", "period": 3}],
            [],
        ),
        (
            "/day-statuses/2026-05-13",
            {"kind": "exam", "periods": SHORT_PERIODS},
            "dayStatuses",
            [{"date": "2026-05-13", "kind": "exam", "label": None, "periods": SHORT_PERIODS}],
            [],
        ),
    ],
)
async def test_personal_setting_can_be_saved_twice_and_deleted(
    student_client: AsyncClient,
    path: str,
    body: object,
    field: str,
    saved_value: object,
    deleted_value: object,
) -> None:
    for _ in range(2):
        (await student_client.put(path, json=body)).raise_for_status()
    assert (await fetch_plan(student_client))[field] == saved_value

    await student_client.delete(path)
    assert (await fetch_plan(student_client))[field] == deleted_value


async def test_new_academic_year_asks_to_review_electives(
    student_client: AsyncClient, clock: FakeClock
) -> None:
    clock.set(datetime(2026, 2, 27, tzinfo=UTC))
    await put_override(student_client, subject="화학")

    clock.set(datetime(2026, 3, 2, tzinfo=UTC))

    assert (await fetch_plan(student_client))["needsElectiveReview"] is True


async def test_move_by_staff_asks_to_review_electives_until_answered(
    session: AsyncSession, school_student: User, school_student_client: AsyncClient
) -> None:
    await put_override(school_student_client, subject="화학")
    school_student.class_name = "4"
    await session.commit()
    assert (await fetch_plan(school_student_client))["needsElectiveReview"] is True

    await school_student_client.post("/timetable-plan/review", json={"keepElectives": True})
    assert (await fetch_plan(school_student_client))["needsElectiveReview"] is False


async def test_school_without_lessons_has_no_class_timetable(
    school_student_client: AsyncClient,
) -> None:
    assert (await fetch_plan(school_student_client))["hasClassTimetable"] is False


async def test_class_that_turns_out_to_have_departments_asks_for_one(
    session: AsyncSession, school: School, school_student_client: AsyncClient
) -> None:
    for department in ["조리과", "전기과"]:
        await create_lesson(session, school, department=department)

    assert (await fetch_plan(school_student_client))["needsDepartment"] is True
    assert await fetch_subjects(school_student_client) == []


async def test_moving_elective_is_suggested_with_its_cells(
    session: AsyncSession, school: School, school_student_client: AsyncClient, clock: FakeClock
) -> None:
    clock.set(datetime(2026, 5, 11, tzinfo=UTC))
    await create_lesson(session, school, class_name="", subject="화학", room="과학실", period=5)

    items = (await school_student_client.get("/elective-suggestions")).json()["items"]

    assert items == [{"name": "화학", "room": "과학실", "cells": [{"weekday": 3, "period": 5}]}]
