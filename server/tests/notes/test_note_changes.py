"""What a correction or a deletion does to a note's questions and page scans."""

from httpx import AsyncClient
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.media import MediaStore
from bellnote.notes.models import Note
from bellnote.quizzes.models import Question, QuestionStatus
from bellnote.uploads.models import Upload
from bellnote.uploads.schemas import UploadKind, UploadStatus
from bellnote.uploads.storage import build_page_key
from bellnote.users.models import User
from tests.factories import save_row
from tests.notes.factories import build_correction, save_note
from tests.quizzes.factories import create_questions


async def test_correction_retires_the_question_whose_quote_it_removed(
    student_client: AsyncClient, session: AsyncSession, note: Note
) -> None:
    [question] = await create_questions(session, note, 1)

    await student_client.put(
        f"/notes/{note.id}/sections/{note.sections[0].id}", json=build_correction(body="Other")
    )

    await session.refresh(question)
    assert question.status is QuestionStatus.RETIRED


async def test_deletion_removes_the_questions(
    student_client: AsyncClient, session: AsyncSession, note: Note
) -> None:
    await create_questions(session, note, 2)

    await student_client.delete(f"/notes/{note.id}")

    assert (await session.scalars(select(Question))).all() == []


async def test_deletion_removes_the_scans_that_no_other_note_cites(
    student_client: AsyncClient, session: AsyncSession, student: User, media_store: MediaStore
) -> None:
    upload = Upload(user_id=student.id, kind=UploadKind.PDF, page_count=2, status=UploadStatus.DONE)
    await save_row(session, upload)
    page_keys = [build_page_key(student.id, upload.id, number) for number in (1, 2)]
    for key in page_keys:
        await media_store.write(key, b"scan")
    note = await save_note(
        session, student, upload_id=upload.id, section_fields={"source_pages": [1, 2]}
    )
    await save_note(session, student, upload_id=upload.id, section_fields={"source_pages": [2]})

    await student_client.delete(f"/notes/{note.id}")

    assert [media_store.get_path(key).exists() for key in page_keys] == [False, True]
