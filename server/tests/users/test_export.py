import asyncio
import io
import json
import tempfile
from pathlib import Path
from zipfile import ZipFile

import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from bellnote.notes.models import Note, Section
from bellnote.users.export import reserve_note_path
from bellnote.users.models import Language, User
from bellnote.users.note_markdown import render_note
from tests.quizzes.factories import create_questions, create_study_note
from tests.statements import record_get_statements
from tests.used_account import PRIVATE_MARKER, UsedAccount


async def download_export(client: AsyncClient) -> dict[str, str]:
    response = (await client.get("/me/export")).raise_for_status()
    with ZipFile(io.BytesIO(response.content)) as archive:
        return {name: archive.read(name).decode() for name in archive.namelist()}


async def test_export_has_notes_as_markdown_and_records_as_json(used_account: UsedAccount) -> None:
    files = await download_export(used_account.client)

    assert files[f"notes/Biology/Cells/{PRIVATE_MARKER}.md"].startswith(f"# {PRIVATE_MARKER}\n")
    assert json.loads(files["records/user_allergies.json"])[0]["allergenCodes"] == [2, 5]
    for name in ("attempts", "questions", "chat_messages", "focus_sessions", "submission_files"):
        assert json.loads(files[f"records/{name}.json"])


async def test_export_has_no_credentials_or_withheld_answers(used_account: UsedAccount) -> None:
    files = await download_export(used_account.client)

    assert not {"records/auth_sessions.json", "records/chat_problems.json"} & files.keys()
    assert "passwordHash" not in files["records/users.json"]
    assert used_account.ids["token"] not in files["records/notes.json"]


@pytest.mark.usefixtures("used_account")
async def test_export_has_no_records_of_others(staff_client: AsyncClient, staff: User) -> None:
    files = await download_export(staff_client)

    assert list(files) == ["records/users.json"]
    assert [user["id"] for user in json.loads(files["records/users.json"])] == [str(staff.id)]


async def test_export_has_no_keys_of_unanswered_questions(
    student_client: AsyncClient, student: User, session: AsyncSession
) -> None:
    await create_questions(session, await create_study_note(session, student), 5)

    assert "records/questions.json" not in await download_export(student_client)


async def test_export_leaves_no_temporary_file(
    student_client: AsyncClient, tmp_path: Path, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))

    await download_export(student_client)

    assert await asyncio.to_thread(lambda: list(tmp_path.iterdir())) == []


async def test_export_has_the_notes_of_every_batch(
    student_client: AsyncClient,
    student: User,
    session: AsyncSession,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.setattr("bellnote.users.export.NOTE_BATCH_SIZE", 2)
    for _ in range(3):
        await create_study_note(session, student)

    files = await download_export(student_client)

    assert ["\n## " in files[name] for name in files if name.endswith(".md")] == [True] * 3


async def test_export_takes_no_statement_per_table(
    engine: AsyncEngine, used_account: UsedAccount
) -> None:
    assert len(await record_get_statements(engine, used_account.client, "/me/export")) == 5


def test_note_path_stays_inside_the_archive() -> None:
    note = Note(subject="..", unit="../1/2", title="a:b?")

    assert reserve_note_path(note, set()) == "notes/_/_1_2/a_b_.md"


def test_notes_with_one_title_get_distinct_paths() -> None:
    used_paths: set[str] = set()

    paths = [reserve_note_path(Note(subject="A", unit="B", title=t), used_paths) for t in "Cc"]

    assert paths == ["notes/A/B/C.md", "notes/A/B/c (2).md"]


def test_markdown_has_tables_flows_and_exam_points() -> None:
    section = Section(
        heading="Absolute value",
        body="Distance from **zero**.",
        tables=[{"headers": ["Form", "Value"], "rows": [["|-2|", "2"]]}],
        flow=["Read", "Drop the sign"],
        exam_points=["It is never negative."],
    )
    note = Note(title="Numbers", subject="Math", unit="Integers", sections=[section])

    assert render_note(note, Language.ENGLISH).split("\n\n") == [
        "# Numbers",
        "Math · Integers",
        "## Absolute value",
        "Distance from **zero**.",
        "| Form | Value |\n| --- | --- |\n| \\|-2\\| | 2 |",
        "1. Read\n2. Drop the sign",
        "> **Exam point:** It is never negative.\n",
    ]
