"""The steps from an upload to a quiz, and a scripted model that supports them."""

from typing import Any

from httpx import AsyncClient

from tests.ai.mock_provider import ReceivedRequest, Reply, create_reply
from tests.processes import POLL_INTERVAL_SECONDS, wait_until
from tests.uploads.factories import create_valid_response

CORRECT_CHOICE = "Chloroplast"


def build_question(section: dict[str, Any]) -> dict[str, Any]:
    number = section["heading"].removeprefix("Section ")
    return {
        "section_index": section["section_index"],
        "standard_code": next(iter(section["statements_by_code"])),
        "quote": f"Body {number}.",
        "type": "mcq",
        # Stems that differ in one character would be removed as repeats.
        "stem": f"{number * 20}?",
        "answer": CORRECT_CHOICE,
        "distractors": ["Nucleus", "Ribosome", "Vacuole"],
        "explanation": f"Point {number}.",
    }


def create_model_response(request: ReceivedRequest) -> Reply:
    """One section a page, and one multiple-choice question a section."""
    document = request.documents[0]
    if "earlier_stems" in document:
        sections = [section for section in document["sections"] if section["question_count"]]
        return create_reply({"questions": [build_question(section) for section in sections]})
    if "questions" in document:
        solutions = [
            {"index": question["index"], "reasoning": "In the note.", "answer": CORRECT_CHOICE}
            for question in document["questions"]
        ]
        return create_reply({"solutions": solutions})
    return create_valid_response(request)


async def wait_for_status(
    client: AsyncClient, path: str, status: str, interval_seconds: float = POLL_INTERVAL_SECONDS
) -> dict[str, Any]:
    """Return the upload or quiz at `path` once it has `status`; fail if it fails instead."""
    response = await wait_until(
        lambda: client.get(path),
        lambda response: response.json()["status"] in (status, "failed"),
        interval_seconds,
    )
    assert response.json()["status"] == status, response.text
    return response.json()


async def wait_for_note_pages(client: AsyncClient, upload_id: str) -> list[list[int]]:
    """Wait for the upload, then return the cited pages of each of the student's notes."""
    await wait_for_status(client, f"/uploads/{upload_id}", "done")
    summaries = (await client.get("/notes")).json()["items"]
    notes = [(await client.get(f"/notes/{summary['id']}")).json() for summary in summaries]
    return [
        [page for section in note["sections"] for page in section["sourcePages"]] for note in notes
    ]
