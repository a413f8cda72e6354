import io
import zipfile

import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from bellnote.assessments.archive import CHUNK_BYTE_COUNT
from bellnote.assessments.downloads import list_archive_directories, open_archive_entries
from bellnote.assessments.models import Assessment
from bellnote.database import SessionFactory
from bellnote.media import MediaStore
from bellnote.schools.models import School
from bellnote.users.models import Language, User
from tests.assessments.factories import (
    PDF_CONTENT,
    submit_files,
)
from tests.factories import create_school_student
from tests.fixture_types import SignIn
from tests.statements import record_get_statements


async def download_archive(client: AsyncClient, assessment: Assessment) -> zipfile.ZipFile:
    response = await client.get(f"/staff/assessments/{assessment.id}/archive")
    return zipfile.ZipFile(io.BytesIO(response.content))


@pytest.mark.usefixtures("mixed_class")
async def test_archive_has_a_directory_per_student_and_marks_late_ones(
    staff_client: AsyncClient, assessment: Assessment
) -> None:
    archive = await download_archive(staff_client, assessment)

    assert {name: archive.read(name) for name in archive.namelist()} == {
        "2-3-02 노지우 (late)/늦은 글.pdf": b"%PDF-late",
        "2-3-10 김민준/보고서.pdf": PDF_CONTENT,
    }


async def test_archive_numbers_repeated_student_and_file_names(
    session: AsyncSession,
    school: School,
    sign_in: SignIn,
    staff_client: AsyncClient,
    assessment: Assessment,
) -> None:
    for _ in range(2):
        client = await sign_in(await create_school_student(session, school, display_name="A/B"))
        await submit_files(client, assessment, ("a.pdf", PDF_CONTENT), ("A.pdf", PDF_CONTENT))

    archive = await download_archive(staff_client, assessment)

    assert archive.namelist() == [
        "2-3 A_B/a.pdf",
        "2-3 A_B/A (2).pdf",
        "2-3 A_B (2)/a.pdf",
        "2-3 A_B (2)/A (2).pdf",
    ]


async def test_archive_without_submissions_is_refused(
    staff_client: AsyncClient, assessment: Assessment
) -> None:
    response = await staff_client.get(f"/staff/assessments/{assessment.id}/archive")

    assert response.json()["code"] == "no_submissions"


async def test_archive_holds_a_resubmission_made_during_the_download(
    session: AsyncSession,
    session_factory: SessionFactory,
    media_store: MediaStore,
    school_student: User,
    sign_in: SignIn,
    assessment: Assessment,
) -> None:
    client = await sign_in(school_student)
    await submit_files(client, assessment)
    directories = await list_archive_directories(session, assessment, Language.KOREAN)

    await submit_files(client, assessment, ("new.pdf", b"%PDF-new"))

    entries = open_archive_entries(session_factory, media_store, directories)
    assert [entry.content.read() async for entry in entries] == [b"%PDF-new"]


async def test_archive_completes_a_submission_replaced_between_its_files(
    session: AsyncSession,
    session_factory: SessionFactory,
    media_store: MediaStore,
    school_student: User,
    sign_in: SignIn,
    assessment: Assessment,
) -> None:
    client = await sign_in(school_student)
    await submit_files(client, assessment, ("1.pdf", b"%PDF-1"), ("2.pdf", b"%PDF-2"))
    directories = await list_archive_directories(session, assessment, Language.KOREAN)
    entries = open_archive_entries(session_factory, media_store, directories)
    await anext(entries)

    await submit_files(client, assessment)

    assert [entry.content.read() async for entry in entries] == [b"%PDF-2"]


async def test_archive_omits_a_student_deleted_during_the_download(
    session: AsyncSession,
    session_factory: SessionFactory,
    media_store: MediaStore,
    school_student_client: AsyncClient,
    assessment: Assessment,
) -> None:
    await submit_files(school_student_client, assessment)
    directories = await list_archive_directories(session, assessment, Language.KOREAN)

    await school_student_client.delete("/me")

    entries = open_archive_entries(session_factory, media_store, directories)
    assert [entry.name async for entry in entries] == []


@pytest.mark.parametrize("byte_count", [CHUNK_BYTE_COUNT, 2 * CHUNK_BYTE_COUNT + 1])
async def test_archive_holds_a_file_of_whole_or_partial_chunks(
    school_student_client: AsyncClient,
    staff_client: AsyncClient,
    assessment: Assessment,
    byte_count: int,
) -> None:
    content = PDF_CONTENT.ljust(byte_count)
    await submit_files(school_student_client, assessment, ("large.pdf", content))

    archive = await download_archive(staff_client, assessment)

    assert [archive.read(name) for name in archive.namelist()] == [content]


@pytest.mark.usefixtures("mixed_class")
async def test_archive_takes_no_statement_per_submission(
    engine: AsyncEngine, staff_client: AsyncClient, assessment: Assessment
) -> None:
    path = f"/staff/assessments/{assessment.id}/archive"

    assert len(await record_get_statements(engine, staff_client, path)) == 3
