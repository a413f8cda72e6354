import re

from httpx import AsyncClient, Response

from dev.fake_mailer import FakeMailer

EMAIL = "mina@example.com"


def extract_code(text: str) -> str:
    return re.findall(r"\b\d{6}\b", text)[0]


async def post_email_code(client: AsyncClient, email: str = EMAIL) -> Response:
    return await client.post("/auth/email-code", json={"email": email})


async def request_code(client: AsyncClient, mailer: FakeMailer, email: str = EMAIL) -> str:
    (await post_email_code(client, email)).raise_for_status()
    return extract_code(mailer.messages[-1].text)


async def post_verify(client: AsyncClient, code: str, email: str = EMAIL) -> Response:
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def post_school_sign_in(client: AsyncClient, login_id: str | None, password: str) -> Response:
    return await client.post("/auth/school", json={"loginId": login_id, "password": password})


def build_bearer_headers(sign_in_response: Response) -> dict[str, str]:
    return {"Authorization": f"Bearer {sign_in_response.json()['token']}"}
