"""Callers that must not reach a school's notices, assessments, submissions or clubs."""

import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.schools.models import School
from bellnote.users.models import User
from tests.assessments.factories import create_assessment, submit_files
from tests.audiences.support import build_target
from tests.clubs.factories import create_application, create_club
from tests.factories import (
    create_personal_student,
    create_school,
    create_school_student,
    create_staff,
)
from tests.fixture_types import SignIn
from tests.notices.factories import NOTICE_INPUT, create_notice

# Valid for every route, so that a refusal cannot come from validation.
VALID_BODY = NOTICE_INPUT | {
    "isPinned": True,
    "dueAt": "2040-01-01T00:00:00Z",
    "comment": "Good",
    "name": "Band",
    "capacity": 5,
    "deadline": "2040-01-01T00:00:00Z",
    "note": "Hello",
    "status": "accepted",
}
STUDENT_LISTS = ["/notices", "/assessments", "/clubs"]
STAFF_LISTS = ["/staff/assessments", "/staff/clubs"]
STUDENT_ROUTES = [
    "GET /notices/{notice}",
    "GET /assessments/{assessment}",
    "POST /assessments/{assessment}/submission",
    "GET /submission-files/{file}",
    "GET /clubs/{club}",
    "POST /clubs/{club}/application",
]
STAFF_ROUTES = [
    "PUT /staff/notices/{notice}",
    "PUT /staff/notices/{notice}/pin",
    "DELETE /staff/notices/{notice}",
    "GET /staff/notices/{notice}/readership",
    "GET /staff/assessments/{assessment}",
    "PUT /staff/assessments/{assessment}",
    "DELETE /staff/assessments/{assessment}",
    "GET /staff/assessments/{assessment}/students",
    "GET /staff/assessments/{assessment}/archive",
    "GET /staff/submissions/{submission}",
    "PUT /staff/submissions/{submission}/comment",
    "GET /staff/clubs/{club}",
    "PUT /staff/clubs/{club}",
    "DELETE /staff/clubs/{club}",
    "GET /staff/clubs/{club}/applications",
    "PUT /staff/clubs/{club}/applications/{application}",
]


@pytest.fixture
async def ids(
    session: AsyncSession, staff: User, school_student: User, school_student_client: AsyncClient
) -> dict[str, object]:
    """Records addressed to grade 2, class 3."""
    audience = [build_target(2, "3")]
    assessment = await create_assessment(session, staff, audience=audience)
    submission = (await submit_files(school_student_client, assessment)).json()
    club = await create_club(session, staff, audience=audience)
    return {
        "notice": (await create_notice(session, staff, audience=audience)).id,
        "assessment": assessment.id,
        "submission": submission["id"],
        "file": submission["files"][0]["id"],
        "club": club.id,
        "application": (await create_application(session, club, school_student)).id,
    }


async def get_status_codes(
    client: AsyncClient, routes: list[str], ids: dict[str, object]
) -> dict[str, int]:
    status_codes = {}
    for route in routes:
        method, path = route.format(**ids).split()
        if path.endswith("/submission"):
            body = {"files": {"files": ("report.pdf", b"%PDF-1.7")}}
        else:
            body = {"json": VALID_BODY}
        status_codes[route] = (await client.request(method, path, **body)).status_code
    return status_codes


async def test_personal_account_that_joined_the_school_is_forbidden(
    session: AsyncSession, school: School, sign_in: SignIn, ids: dict[str, object]
) -> None:
    user = await create_personal_student(session, school_id=school.id, grade=2, class_name="3")
    routes = [*(f"GET {path}" for path in STUDENT_LISTS), *STUDENT_ROUTES, *STAFF_ROUTES]

    assert await get_status_codes(await sign_in(user), routes, ids) == dict.fromkeys(routes, 403)


async def test_student_is_forbidden_from_staff_routes(
    school_student_client: AsyncClient, ids: dict[str, object]
) -> None:
    collection_routes = [f"{method} {path}" for method in ("GET", "POST") for path in STAFF_LISTS]
    routes = [*STAFF_ROUTES, *collection_routes, "POST /staff/notices"]

    assert await get_status_codes(school_student_client, routes, ids) == dict.fromkeys(routes, 403)


async def test_student_of_another_class_finds_nothing(
    session: AsyncSession, school: School, sign_in: SignIn, ids: dict[str, object]
) -> None:
    client = await sign_in(await create_school_student(session, school, class_name="4"))

    assert await get_status_codes(client, STUDENT_ROUTES, ids) == dict.fromkeys(STUDENT_ROUTES, 404)


async def test_student_of_another_school_finds_nothing(
    session: AsyncSession, sign_in: SignIn, ids: dict[str, object]
) -> None:
    client = await sign_in(await create_school_student(session, await create_school(session)))

    assert await get_status_codes(client, STUDENT_ROUTES, ids) == dict.fromkeys(STUDENT_ROUTES, 404)
    assert [(await client.get(path)).json()["items"] for path in STUDENT_LISTS] == [[], [], []]


async def test_staff_of_another_school_find_nothing(
    session: AsyncSession, sign_in: SignIn, ids: dict[str, object]
) -> None:
    client = await sign_in(await create_staff(session, await create_school(session)))
    routes = [*STAFF_ROUTES, "GET /notices/{notice}", "GET /submission-files/{file}"]

    assert await get_status_codes(client, routes, ids) == dict.fromkeys(routes, 404)
    for path in ["/notices", *STAFF_LISTS]:
        assert (await client.get(path)).json()["items"] == []


async def test_classmate_cannot_download_a_submission(
    session: AsyncSession, school: School, sign_in: SignIn, ids: dict[str, object]
) -> None:
    client = await sign_in(await create_school_student(session, school))

    response = await client.get(f"/submission-files/{ids['file']}")

    assert response.status_code == 404
