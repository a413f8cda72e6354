"""Schemathesis generates requests for every operation from a fixed seed.

FUZZ_EXAMPLE_COUNT raises the number of requests per operation for a longer run.
"""

import json
import os
import re

import pytest
import schemathesis
from httpx import AsyncClient
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import APIOperation, Case
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.access.routes import OPENAPI_DOCUMENT, STAFF_PATH_PATTERN
from tests.used_account import UsedAccount

EXAMPLE_COUNT = int(os.getenv("FUZZ_EXAMPLE_COUNT", "3"))
# These never finish, or end the session that the other requests use.
EXCLUDED_OPERATIONS = {"GET /events", "DELETE /me", "POST /auth/sign-out"}
# Replace a generated date or time, because arithmetic overflows at the ends of the calendar.
EXTREME_DATES = ["0001-01-01", "9999-12-31"]
DATE_PATTERN = re.compile(r"(?<![\w-])\d{4}-\d{2}-\d{2}(?=[T\"/])")


def list_operations() -> list[APIOperation]:
    schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
    operations = [result.ok() for result in schema.get_all_operations()]
    return [operation for operation in operations if operation.label not in EXCLUDED_OPERATIONS]


def generate_cases(operation: APIOperation) -> list[Case]:
    cases: list[Case] = []

    @settings(
        derandomize=True,
        database=None,
        deadline=None,
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy())
    def collect_case(case: Case) -> None:
        cases.append(case)

    collect_case()
    return cases


def build_requests(case: Case, ids: dict[str, str]) -> list[dict[str, object]]:
    """Point `case` at existing records, so that it gets past the lookup, and vary its dates."""
    if case.method != "DELETE":
        for name in case.path_parameters.keys() & ids.keys():
            case.path_parameters[name] = ids[name]
    options = case.as_transport_kwargs(base_url="http://bellnote.test")
    text = json.dumps({name: options.get(name) for name in ("method", "url", "params", "json")})
    variants = [text, *(DATE_PATTERN.sub(date, text) for date in EXTREME_DATES)]
    parts = [
        (name, (file_name, content if isinstance(content, bytes) else str(content)))
        for name, (file_name, content, *_) in options.get("files") or []
    ]
    return [json.loads(variant) | {"files": parts} for variant in dict.fromkeys(variants)]


async def test_generated_requests_get_documented_responses_and_no_server_error(
    used_account: UsedAccount, staff_client: AsyncClient, subtests: pytest.Subtests
) -> None:
    for operation in list_operations():
        is_staff_route = STAFF_PATH_PATTERN.search(operation.label)
        client = staff_client if is_staff_route else used_account.client
        with subtests.test(operation.label):
            for case in generate_cases(operation):
                for options in build_requests(case, used_account.ids):
                    request = client.build_request(**options)
                    # Schemathesis reads the request's body, which sending alone would not keep.
                    await request.aread()

                    response = await client.send(request)

                    assert not response.is_server_error, options
                    case.validate_response(response, checks=[response_schema_conformance])
