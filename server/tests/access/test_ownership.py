"""Every owned record and file, for each kind of signed-in caller that does not own it."""

import json
import re
from dataclasses import dataclass

import pytest
from httpx import AsyncClient, Response
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.schools.models import School
from bellnote.users.models import User
from tests.access.routes import (
    ALL_ROUTES,
    OWNED_REQUESTS,
    OwnedRequest,
    Owner,
    list_id_fields,
    send_route,
)
from tests.factories import (
    create_personal_student,
    create_school,
    create_school_student,
    create_staff,
)
from tests.fakes import FakeClock
from tests.fixture_types import SignIn
from tests.used_account import PRIVATE_MARKER, SCHOOL_MARKER, UsedAccount, read_all_rows

# These succeed without touching another's record: an elective's ID is unique only per user, and a
# queued read receipt for a notice that is not visible is dropped.
CALLER_SCOPED_ROUTES = {
    "PUT /electives/{elective_id}",
    "DELETE /electives/{elective_id}",
    "PUT /notices/{notice_id}/read",
}
# A school is public, and an elective's ID is looked up among the caller's own.
UNOWNED_ID_FIELDS = {("PUT /me/class", "schoolId"), ("PUT /overrides", "electiveId")}


@dataclass(frozen=True)
class Caller:
    name: str
    client: AsyncClient
    permitted_owners: set[Owner]


@pytest.fixture
async def callers(session: AsyncSession, school: School, sign_in: SignIn) -> list[Caller]:
    other_school = await create_school(session)
    class_fields = {"school_id": school.id, "grade": 2, "class_name": "3"}
    users: list[tuple[str, User, set[Owner]]] = [
        ("classmate", await create_school_student(session, school), {"school"}),
        ("personal account", await create_personal_student(session, **class_fields), set()),
        ("other school's student", await create_school_student(session, other_school), set()),
        ("other school's staff", await create_staff(session, other_school), set()),
        ("staff", await create_staff(session, school), {"school", "student and staff", "staff"}),
    ]
    return [Caller(name, await sign_in(user), owners) for name, user, owners in users]


def is_refusal(response: Response) -> bool:
    """An ID that the phone chooses for a new record is refused as a conflict."""
    return response.status_code in (403, 404) or "_id_conflict" in response.text


def test_every_id_in_a_body_or_query_has_an_owned_request() -> None:
    untested_fields = {
        (route, field)
        for route in ALL_ROUTES
        for field in list_id_fields(route)
        if not any(
            request.route == route and f'"{field}"' in json.dumps(request.options)
            for request in OWNED_REQUESTS
        )
    }

    assert untested_fields == UNOWNED_ID_FIELDS


async def test_no_caller_reads_or_changes_a_record_of_another(
    used_account: UsedAccount, callers: list[Caller], session: AsyncSession
) -> None:
    rows_before = await read_all_rows(session)

    responses = [
        (caller.name, request.route, await request.send(caller.client, used_account.ids))
        for caller in callers
        for request in OWNED_REQUESTS
        if request.owner not in caller.permitted_owners
    ]

    assert [
        (name, route, response.text)
        for name, route, response in responses
        if not is_refusal(response) and route not in CALLER_SCOPED_ROUTES
    ] == []
    assert await read_all_rows(session) == rows_before


async def test_no_list_or_search_shows_the_text_of_another(
    used_account: UsedAccount, callers: list[Caller], clock: FakeClock
) -> None:
    today = str(clock.now().date())
    parameters = {"date": today, "from": today, "to": today, "subject": "Biology", "q": "marker"}
    # The share token is a capability, the stream never ends, and the export has its own tests.
    routes = [
        route
        for route in ALL_ROUTES
        if route.startswith("GET") and not re.search(r"\{token\}|/events|/export", route)
    ]
    leaks = []

    for caller in callers:
        markers = [PRIVATE_MARKER] if caller.permitted_owners else [PRIVATE_MARKER, SCHOOL_MARKER]
        for route in routes:
            response = await send_route(caller.client, route, used_account.ids, params=parameters)
            leaks += [(caller.name, route) for marker in markers if marker in response.text]

    assert leaks == []


async def test_owner_reaches_every_record_with_the_same_requests(
    used_account: UsedAccount, staff_client: AsyncClient
) -> None:
    """Shows that the refusals above come from ownership and not from an invalid request."""
    # A request that removes or revokes something runs after those that need it.
    final_prefixes = [
        "POST /assessments/",
        "PUT /questions/",
        "PUT /notes/{note_id}/sections/",
        "PUT /exams/",
        "DELETE /notes/{note_id}/",
        "DELETE /quizzes/",
        "DELETE /threads/",
        "DELETE /uploads/",
        "DELETE ",
        "POST /accounts/password-resets",
        "PUT /accounts/activation",
    ]

    def get_order(request: OwnedRequest) -> int:
        matches = (request.route.startswith(prefix) for prefix in final_prefixes)
        return next((index for index, is_match in enumerate(matches) if is_match), -1)

    refusals = {}
    for request in sorted(OWNED_REQUESTS, key=get_order):
        client = staff_client if request.owner == "staff" else used_account.client
        response = await request.send(client, used_account.ids)
        # A conflict, such as retrying a finished upload, also shows that the record was found.
        if not response.is_success and response.status_code != 409:
            refusals[request.route] = response.text

    assert refusals == {}
