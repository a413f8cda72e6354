from typing import Any

from httpx import AsyncClient

from tests.ai.mock_provider import Reply, create_reply

EQUATION = "Solve 2x + 3 = 11"


async def create_thread(client: AsyncClient, **body: object) -> str:
    """Return the path of the new thread."""
    return f"/threads/{(await client.post('/threads', json=body)).json()['id']}"


async def send_message(
    client: AsyncClient, thread_path: str, text: str, **fields: str
) -> dict[str, Any]:
    return (await client.post(f"{thread_path}/messages", data={"text": text, **fields})).json()


async def list_messages(client: AsyncClient, thread_path: str) -> list[dict[str, Any]]:
    """Oldest first."""
    return (await client.get(f"{thread_path}/messages")).json()["items"][::-1]


def build_problem(**overrides: object) -> dict[str, Any]:
    return {
        "known_problem_index": None,
        "statement": EQUATION,
        "final_answer": "x = 4",
        "final_answer_variants": ["four"],
        "student_asks_for_answer": False,
    } | overrides


def create_draft(text: str, problem: dict[str, Any] | None = None, **overrides: object) -> Reply:
    draft = {"needs_support": False, "problem": problem, "text": text, "thread_title": "Equations"}
    return create_reply(draft | overrides)
