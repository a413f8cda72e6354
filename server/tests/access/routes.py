"""The API's routes, and a valid request for each one that names an owned record."""

import json
import re
from collections import defaultdict
from dataclasses import dataclass
from typing import Any, Literal

from httpx import AsyncClient, Response

from bellnote.openapi import OPENAPI_PATH
from tests.notes.factories import build_correction
from tests.notices.factories import NOTICE_INPUT
from tests.uploads.factories import create_pdf

OPENAPI_DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))
ALL_ROUTES = [
    f"{method.upper()} {path}"
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method in operations
]
PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/email-code",
    "POST /auth/verify",
    "POST /auth/school",
    "GET /shared/{token}",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
}
STAFF_PATH_PATTERN = re.compile(r" /(staff|calendar|accounts)\b")
# Parameters that name public data, a capability, or a key within the caller's own scope.
UNOWNED_PARAMETERS = {"school_id", "token", "date", "period", "meal_type"}

FUTURE_TIME = "2099-01-01T00:00:00Z"
PAST_TIME = "2026-01-01T00:00:00Z"
STUDENT_FIELDS = {"displayName": "Changed", "grade": 2, "className": "3"}

# The student; every account of the school; the student and the school's staff; its staff.
Owner = Literal["student", "school", "student and staff", "staff"]


@dataclass(frozen=True)
class OwnedRequest:
    """In `route` and `options`, `{name}` stands for the ID of the owner's record."""

    owner: Owner
    route: str
    options: dict[str, Any]

    @property
    def has_file(self) -> bool:
        return self.route in ("POST /uploads", "POST /assessments/{assessment_id}/submission")

    async def send(self, client: AsyncClient, ids: dict[str, str]) -> Response:
        options = re.sub(r"\{(\w+)\}", lambda match: ids[match[1]], json.dumps(self.options))
        parts = {"files": {"files": ("report.pdf", create_pdf())}} if self.has_file else {}
        return await send_route(client, self.route, ids, **json.loads(options), **parts)


async def send_route(
    client: AsyncClient, route: str, ids: dict[str, str], **options: object
) -> Response:
    method, path = route.split()
    return await client.request(method, path.format_map(defaultdict(lambda: "1", ids)), **options)


def get_owner(route: str) -> Owner:
    if STAFF_PATH_PATTERN.search(route):
        return "staff"
    if re.search(r" /(notices|assessments|clubs)/", route):
        return "school"
    return "student and staff" if "/submission-files/" in route else "student"


def has_owned_parameter(route: str) -> bool:
    return bool(set(re.findall(r"\{(\w+)\}", route)) - UNOWNED_PARAMETERS)


JSON_BODIES: dict[str, dict[str, Any]] = {
    "PUT /electives/{elective_id}": {"name": "Changed"},
    "PATCH /notes/{note_id}": {"title": "Changed"},
    "PUT /notes/{note_id}/sections/{section_id}": build_correction(),
    "PUT /notes/{note_id}/position": {
        "sectionId": "{section_id}",
        "offset": 0.5,
        "readAt": PAST_TIME,
    },
    "POST /quizzes": {"noteId": "{note_id}", "questionCount": 5},
    "POST /attempts": {"answers": [{"questionId": "{question_id}", "response": "Changed"}]},
    "PUT /attempts/{attempt_id}/decision": {"isCorrect": True},
    "PUT /questions/{question_id}/report": {"reason": "unclear"},
    "PUT /wrong-items/{question_id}/status": {"status": "mastered"},
    "PUT /exams/{exam_id}": {"name": "Changed", "startDate": "2030-01-01"},
    "POST /exams/{exam_id}/quizzes": {},
    "POST /threads": {"noteId": "{note_id}"},
    "PUT /focus-sessions/{focus_session_id}": {"start": PAST_TIME, "plannedMin": 10},
    "POST /clubs/{club_id}/application": {"note": "Changed"},
    "PUT /staff/notices/{notice_id}": NOTICE_INPUT,
    "PUT /staff/notices/{notice_id}/pin": {"isPinned": True},
    "PUT /staff/assessments/{assessment_id}": {
        "title": "Changed",
        "dueAt": FUTURE_TIME,
        "audience": [{"grade": 2}],
    },
    "PUT /staff/submissions/{submission_id}/comment": {"comment": "Changed"},
    "PUT /staff/clubs/{club_id}": {"name": "Changed", "capacity": 5, "deadline": FUTURE_TIME},
    "PUT /staff/clubs/{club_id}/applications/{application_id}": {"status": "accepted"},
    "PUT /accounts/students/{account_id}": STUDENT_FIELDS,
    "POST /accounts/roster/batches": {
        "academicYear": 2026,
        "rows": [STUDENT_FIELDS | {"accountId": "{account_id}"}],
    },
    "POST /accounts/password-resets": {"accountIds": ["{account_id}"]},
    "PUT /accounts/activation": {"accountIds": ["{account_id}"], "isActive": False},
}
OPTIONS_BY_ROUTE = {route: {"json": body} for route, body in JSON_BODIES.items()} | {
    "GET /threads/context": {"params": {"questionId": "{question_id}"}},
    "POST /threads/{thread_id}/messages": {"data": {"id": "{message_id}", "text": "Changed"}},
    "POST /uploads": {"data": {"id": "{upload_id}"}},
}
# Further requests to routes whose body or query can name several kinds of record.
ALTERNATIVE_OPTIONS: list[tuple[str, dict[str, Any]]] = [
    ("GET /threads/context", {"params": {"noteId": "{note_id}"}}),
    ("POST /threads", {"json": {"id": "{thread_id}"}}),
    ("POST /threads", {"json": {"questionId": "{question_id}"}}),
    ("POST /attempts", {"json": JSON_BODIES["POST /attempts"] | {"quizId": "{quiz_id}"}}),
]
# A new route with an ID in its path is included automatically.
OWNED_REQUESTS = [
    OwnedRequest(get_owner(route), route, OPTIONS_BY_ROUTE.get(route, {}))
    for route in ALL_ROUTES
    if has_owned_parameter(route) or route in OPTIONS_BY_ROUTE
] + [OwnedRequest(get_owner(route), route, options) for route, options in ALTERNATIVE_OPTIONS]


def list_id_fields(route: str) -> set[str]:
    """Return the names of the UUID fields in the body and the query of `route`."""
    method, path = route.split()
    operation = OPENAPI_DOCUMENT["paths"][path][method.lower()]
    parameters = operation.get("parameters", [])
    query_schemas = {item["name"]: item["schema"] for item in parameters if item["in"] == "query"}
    return find_uuid_properties([{"properties": query_schemas}, operation.get("requestBody")])


def find_uuid_properties(node: object) -> set[str]:
    if isinstance(node, list):
        return {name for child in node for name in find_uuid_properties(child)}
    if not isinstance(node, dict):
        return set()
    if "$ref" in node:
        schema_name = node["$ref"].rpartition("/")[2]
        return find_uuid_properties(OPENAPI_DOCUMENT["components"]["schemas"][schema_name])
    properties = node.get("properties", {})
    names = {name for name, schema in properties.items() if '"uuid"' in json.dumps(schema)}
    return names | find_uuid_properties(list(node.values()))
