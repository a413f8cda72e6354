import asyncio
from datetime import timedelta

import pytest
from fastapi import FastAPI
from httpx import AsyncClient, Response
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.clubs.models import ApplicationStatus, Club, ClubApplication
from bellnote.users.models import User
from tests.audiences.support import get_item_values, record_events
from tests.clubs.factories import create_application, create_club
from tests.fakes import FakeClock

CLUB_INPUT = {"name": "밴드부", "capacity": 1, "deadline": "2040-03-10T17:00:00+09:00"}


@pytest.fixture
async def club(session: AsyncSession, staff: User) -> Club:
    """Open for three days, with a capacity of two."""
    return await create_club(session, staff)


async def apply_to_club(client: AsyncClient, club: Club) -> Response:
    return await client.post(f"/clubs/{club.id}/application", json={"note": "별을 좋아해요."})


async def send_decision(client: AsyncClient, application: ClubApplication, status: str) -> Response:
    path = f"/staff/clubs/{application.club_id}/applications/{application.id}"
    return await client.put(path, json={"status": status})


async def fill_club(session: AsyncSession, club: Club) -> list[ClubApplication]:
    return [
        await create_application(session, club, status=ApplicationStatus.ACCEPTED)
        for _ in range(club.capacity)
    ]


async def test_created_club_is_listed_for_students(
    staff_client: AsyncClient, school_student_client: AsyncClient
) -> None:
    await staff_client.post("/staff/clubs", json=CLUB_INPUT)

    assert get_item_values(await school_student_client.get("/clubs"), "name") == ["밴드부"]


@pytest.mark.parametrize(
    "values",
    [{"capacity": 0}, {"deadline": "2040-03-10T17:00:00"}, {"deadline": "9999-12-31T23:00:00Z"}],
)
async def test_invalid_club_is_refused(
    staff_client: AsyncClient, values: dict[str, object]
) -> None:
    response = await staff_client.post("/staff/clubs", json=CLUB_INPUT | values)

    assert response.status_code == 422


async def test_application_starts_pending_and_reaches_staff(
    club: Club, school_student_client: AsyncClient, staff_client: AsyncClient
) -> None:
    await apply_to_club(school_student_client, club)

    response = await staff_client.get(f"/staff/clubs/{club.id}/applications?status=pending")

    (applicant,) = response.json()["items"]
    assert applicant["student"]["displayName"] == "Daniel Ahn"
    assert applicant["application"]["note"] == "별을 좋아해요."


async def test_concurrent_applications_of_one_student_create_one(
    club: Club, school_student_client: AsyncClient
) -> None:
    responses = await asyncio.gather(
        *(apply_to_club(school_student_client, club) for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_rejected_student_cannot_apply_again(
    session: AsyncSession, club: Club, school_student: User, school_student_client: AsyncClient
) -> None:
    await create_application(session, club, school_student, ApplicationStatus.REJECTED)

    response = await apply_to_club(school_student_client, club)

    assert response.json()["code"] == "club_already_applied"


async def test_application_after_the_deadline_is_refused(
    club: Club, school_student_client: AsyncClient, clock: FakeClock
) -> None:
    clock.set(club.deadline + timedelta(seconds=1))

    response = await apply_to_club(school_student_client, club)

    assert response.json()["code"] == "club_deadline_passed"


async def test_application_to_a_full_club_is_refused(
    session: AsyncSession, club: Club, school_student_client: AsyncClient
) -> None:
    await fill_club(session, club)

    response = await apply_to_club(school_student_client, club)

    assert response.json()["code"] == "club_full"


async def test_pending_applications_do_not_fill_a_club(
    session: AsyncSession, club: Club, school_student_client: AsyncClient
) -> None:
    for _ in range(club.capacity):
        await create_application(session, club)

    response = await apply_to_club(school_student_client, club)

    assert response.status_code == 201


async def test_concurrent_accepts_never_exceed_capacity(
    session: AsyncSession, club: Club, staff_client: AsyncClient
) -> None:
    applications = [await create_application(session, club) for _ in range(10)]

    responses = await asyncio.gather(
        *(send_decision(staff_client, application, "accepted") for application in applications)
    )

    summary = (await staff_client.get(f"/staff/clubs/{club.id}")).json()
    assert sorted(response.status_code for response in responses) == [204] * 2 + [409] * 8
    assert (summary["acceptedCount"], summary["pendingCount"]) == (2, 8)


async def test_accepting_a_member_of_a_full_club_again_succeeds(
    session: AsyncSession, club: Club, staff_client: AsyncClient
) -> None:
    member, _ = await fill_club(session, club)

    response = await send_decision(staff_client, member, "accepted")

    assert response.status_code == 204


async def test_rejecting_a_member_reopens_a_full_club(
    session: AsyncSession, club: Club, staff_client: AsyncClient, school_student_client: AsyncClient
) -> None:
    member, _ = await fill_club(session, club)

    await send_decision(staff_client, member, "rejected")

    assert (await apply_to_club(school_student_client, club)).status_code == 201


async def test_application_cannot_be_decided_through_another_club(
    session: AsyncSession, staff: User, club: Club, staff_client: AsyncClient
) -> None:
    application = await create_application(session, club)
    other_club = await create_club(session, staff)

    response = await staff_client.put(
        f"/staff/clubs/{other_club.id}/applications/{application.id}", json={"status": "accepted"}
    )

    assert response.status_code == 404


async def test_decision_reaches_the_applicant_live(
    app: FastAPI, session: AsyncSession, club: Club, school_student: User, staff_client: AsyncClient
) -> None:
    application = await create_application(session, club, school_student)

    async with record_events(app, session, school_student) as events:
        await send_decision(staff_client, application, "accepted")

    assert [(event.type, event.data["status"]) for event in events] == [
        ("club.decided", "accepted")
    ]


async def test_other_students_learn_only_that_the_club_filled(
    app: FastAPI, session: AsyncSession, club: Club, school_student: User, staff_client: AsyncClient
) -> None:
    applications = [await create_application(session, club) for _ in range(club.capacity)]

    async with record_events(app, session, school_student) as events:
        for application in applications:
            await send_decision(staff_client, application, "accepted")

    assert [(event.type, event.data) for event in events] == [
        ("club.changed", {"id": str(club.id)})
    ]


async def test_capacity_cannot_drop_below_the_accepted_count(
    session: AsyncSession, club: Club, staff_client: AsyncClient
) -> None:
    await fill_club(session, club)

    response = await staff_client.put(f"/staff/clubs/{club.id}", json=CLUB_INPUT)

    assert response.json()["code"] == "club_capacity_below_accepted"


async def test_raising_the_capacity_reopens_a_full_club(
    session: AsyncSession, club: Club, staff_client: AsyncClient, school_student_client: AsyncClient
) -> None:
    await fill_club(session, club)

    await staff_client.put(f"/staff/clubs/{club.id}", json=CLUB_INPUT | {"capacity": 3})

    assert (await apply_to_club(school_student_client, club)).status_code == 201


async def test_pages_list_own_applications_then_open_clubs_then_closed_ones(
    session: AsyncSession,
    staff: User,
    school_student: User,
    school_student_client: AsyncClient,
    clock: FakeClock,
) -> None:
    await create_club(session, staff, name="A closed", deadline=clock.now() - timedelta(seconds=1))
    await create_club(session, staff, name="B open")
    await create_application(session, await create_club(session, staff, name="C"), school_student)

    first_page = await school_student_client.get("/clubs", params={"limit": 2})
    cursor = first_page.json()["nextCursor"]
    second_page = await school_student_client.get("/clubs", params={"cursor": cursor})

    assert get_item_values(first_page, "name") == ["C", "B open"]
    assert get_item_values(second_page, "name") == ["A closed"]


async def test_deleted_club_disappears_for_its_applicants(
    club: Club, staff_client: AsyncClient, school_student_client: AsyncClient
) -> None:
    await apply_to_club(school_student_client, club)

    await staff_client.delete(f"/staff/clubs/{club.id}")

    assert (await school_student_client.get("/clubs")).json()["items"] == []
