"""The whole job with the fake AI client, which reads the file."""

from typing import Any

from httpx import AsyncClient
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.media import MediaStore
from bellnote.quizzes.models import Quiz
from tests.fixture_types import RunJobs
from tests.uploads.factories import HANDOUT_PAGES, create_pdf, create_photo, post_upload


async def process_upload(client: AsyncClient, run_jobs: RunJobs, *files: bytes) -> dict[str, Any]:
    upload_id = (await post_upload(client, *files)).json()["id"]
    await run_jobs()
    return (await client.get(f"/uploads/{upload_id}")).json()


async def test_acceptance_05_three_page_pdf_becomes_a_note_under_its_unit(
    student_client: AsyncClient, run_jobs: RunJobs
) -> None:
    upload = await process_upload(student_client, run_jobs, create_pdf(HANDOUT_PAGES))

    note = (await student_client.get(f"/notes/{upload['noteIds'][0]}")).json()
    assert (upload["status"], upload["pages"]) == ("done", 3)
    assert note["subject"] == "Biology"
    assert note["unit"] == "Plant Nutrition, Light Reactions, Carbon Fixation"
    assert [section["sourcePages"] for section in note["sections"]] == [[1], [2], [3]]
    assert all(section["examPoints"] for section in note["sections"])


async def test_finished_note_has_a_first_set_of_questions(
    student_client: AsyncClient, run_jobs: RunJobs, session: AsyncSession
) -> None:
    upload = await process_upload(student_client, run_jobs, create_pdf())

    assert [str(note_id) for note_id in await session.scalars(select(Quiz.note_id))] == upload[
        "noteIds"
    ]


async def test_blank_photo_between_pdfs_is_reported_by_its_page_number(
    student_client: AsyncClient, run_jobs: RunJobs
) -> None:
    pdf = create_pdf(HANDOUT_PAGES[:1])

    upload = await process_upload(student_client, run_jobs, pdf, create_photo(), pdf)

    assert upload["status"] == "done"
    assert upload["skippedPages"] == [{"page": 2, "reason": "blank", "detail": None}]


async def test_upload_without_a_readable_page_fails(
    student_client: AsyncClient, run_jobs: RunJobs
) -> None:
    upload = await process_upload(student_client, run_jobs, create_pdf([""]))

    assert (upload["status"], upload["error"]) == ("failed", "no_readable_pages")


async def test_page_images_are_kept_and_the_pdf_is_deleted(
    student_client: AsyncClient, run_jobs: RunJobs, media_store: MediaStore
) -> None:
    await process_upload(student_client, run_jobs, create_pdf())

    file_names = sorted(path.name for path in media_store.directory.rglob("*.*"))
    assert file_names == ["1.jpg", "2.jpg", "3.jpg"]


async def test_finished_upload_is_listed_until_it_is_dismissed(
    student_client: AsyncClient, run_jobs: RunJobs
) -> None:
    upload = await process_upload(student_client, run_jobs, create_pdf())

    listed = (await student_client.get("/uploads")).json()["items"]
    await student_client.post(f"/uploads/{upload['id']}/dismiss")

    assert listed == [upload]
    assert (await student_client.get("/uploads")).json()["items"] == []


async def test_finished_upload_cannot_be_cancelled(
    student_client: AsyncClient, run_jobs: RunJobs
) -> None:
    upload = await process_upload(student_client, run_jobs, create_pdf())

    response = await student_client.delete(f"/uploads/{upload['id']}")

    assert response.json()["code"] == "upload_already_done"
