import json
from dataclasses import replace
from pathlib import Path

import pytest
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from typer.testing import CliRunner

from bellnote.cli import app as cli
from bellnote.standards.catalogue import CatalogueEntry, CatalogueError, read_catalogue
from bellnote.standards.importer import import_standards
from bellnote.standards.models import Standard
from bellnote.standards.service import copy_topics, get_or_create_topic, get_statements
from bellnote.users.models import User

ENTRY = CatalogueEntry("[9수01-01]", "소수를 찾을 수 있다.", "수학", "중1~3", None, "2022")
ROW = {
    "code": ENTRY.code,
    "course": None,
    "statement": ENTRY.statement,
    "notice": "고시 제2022-33호",
}


def write_file(directory: Path, name: str, text: str, encoding: str = "utf-8") -> Path:
    path = directory / name
    path.write_text(text, encoding=encoding)
    return path


def test_course_comes_from_the_code_and_edition_from_the_notice(tmp_path: Path) -> None:
    assert read_catalogue(write_file(tmp_path, "a.jsonl", json.dumps(ROW))) == [ENTRY]


def test_cp949_csv_with_korean_headers_is_read(tmp_path: Path) -> None:
    path = write_file(tmp_path, "a.csv", f"코드,성취기준\n9수01-01,{ENTRY.statement}\n", "cp949")

    assert read_catalogue(path, edition="2022") == [ENTRY]


@pytest.mark.parametrize(
    ("second_line", "expected_message"),
    [
        ("{", "line 2: invalid JSON"),
        (json.dumps(ROW | {"code": "hello"}), "line 2: code 'hello'"),
        (json.dumps(ROW | {"code": "[12미상01-01]"}), "line 2: no course is known"),
        (json.dumps(ROW | {"notice": None}), "line 2: .*pass --edition"),
        (json.dumps(ROW | {"statement": "다른 문장"}), "line 2: .*repeats with other values"),
    ],
)
def test_bad_row_is_reported_by_line(
    tmp_path: Path, second_line: str, expected_message: str
) -> None:
    path = write_file(tmp_path, "a.jsonl", f"{json.dumps(ROW)}\n{second_line}")

    with pytest.raises(CatalogueError, match=expected_message):
        read_catalogue(path)


@pytest.mark.usefixtures("session_factory")
def test_command_reports_what_it_imported(tmp_path: Path, database_url: str) -> None:
    path = write_file(tmp_path, "a.jsonl", json.dumps(ROW))

    result = CliRunner().invoke(
        cli, ["import-standards", str(path)], env={"BELLNOTE_DATABASE_URL": database_url}
    )

    assert result.output == "Imported 1 standards of 1 courses (edition 2022).\n"


async def test_importing_an_edition_again_updates_its_statements(session: AsyncSession) -> None:
    await import_standards(session, [ENTRY])

    await import_standards(session, [replace(ENTRY, statement="고친 문장")])

    assert list(await session.scalars(select(Standard.statement))) == ["고친 문장"]


async def test_another_edition_does_not_change_the_meaning_of_a_code(session: AsyncSession) -> None:
    await import_standards(session, [ENTRY])

    await import_standards(session, [replace(ENTRY, statement="옛 문장", edition="2015")])

    assert await get_statements(session, [ENTRY.code, f"{ENTRY.code}@2015"]) == {
        ENTRY.code: ENTRY.statement,
        f"{ENTRY.code}@2015": "옛 문장",
    }


async def test_topic_is_reused_despite_spacing(session: AsyncSession, student: User) -> None:
    code = await get_or_create_topic(session, student.id, "과학", "세포 호흡")

    assert await get_or_create_topic(session, student.id, "과학", "세포호흡") == code


async def test_copied_topic_belongs_to_the_recipient(
    session: AsyncSession, student: User, other_student: User
) -> None:
    code = await get_or_create_topic(session, student.id, "과학", "세포 호흡")

    copied_codes = await copy_topics(session, other_student.id, [code])

    assert (await session.get_one(Standard, copied_codes[code])).user_id == other_student.id
