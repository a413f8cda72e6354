from collections.abc import AsyncIterator

import pytest
from httpx import AsyncClient

from bellnote.request_limits import MEGABYTE

JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}


class CountingBody:
    """A chunked body of 100 MB that records how much of it was read."""

    def __init__(self) -> None:
        self.read_megabytes = 0

    async def __aiter__(self) -> AsyncIterator[bytes]:
        for _ in range(100):
            self.read_megabytes += 1
            yield b" " * MEGABYTE


async def test_unknown_path_has_the_error_format(client: AsyncClient) -> None:
    assert (await client.get("/missing")).json() == {"code": "not_found", "message": "Not Found"}


@pytest.mark.parametrize(
    "content", [rb'{"displayName":"a\u0000"}', rb'{"displayName":"\ud800"}', b"{"]
)
async def test_unstorable_or_malformed_json_is_refused(
    student_client: AsyncClient, content: bytes
) -> None:
    response = await student_client.patch("/me", content=content, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_request"


async def test_validation_error_omits_the_input(client: AsyncClient) -> None:
    response = await client.post("/auth/school", json={"password": "my own password"})

    assert response.status_code == 422
    assert "my own password" not in response.text


@pytest.mark.parametrize("cursor", ["not base64", "WzFd", "e30=", "bnVsbA==", "가"])
async def test_invalid_cursor_is_refused(staff_client: AsyncClient, cursor: str) -> None:
    response = await staff_client.get("/accounts", params={"cursor": cursor})

    assert response.json()["code"] == "invalid_cursor"


async def test_streamed_body_is_refused_at_the_limit(student_client: AsyncClient) -> None:
    body = CountingBody()

    response = await student_client.patch("/me", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert body.read_megabytes == 2


async def test_anonymous_upload_is_refused_unread(client: AsyncClient) -> None:
    body = CountingBody()

    response = await client.post("/uploads", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.read_megabytes) == (401, 0)
