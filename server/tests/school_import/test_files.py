"""File formats, refused files and repeated imports."""

import json
from collections.abc import Callable, Sequence
from functools import partial
from pathlib import Path

import pytest
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from typer.testing import CliRunner

from bellnote.cli import app
from bellnote.school_import.errors import SchoolImportError
from bellnote.school_import.service import BATCH_SIZE
from bellnote.schools.models import School
from tests.school_import.factories import (
    NeisRow,
    build_event_row,
    build_lesson_row,
    build_meal_row,
    build_school_row,
    encode_csv,
    encode_json_array,
    encode_response,
    encode_xlsx,
    get_imported_subjects,
    import_content,
    import_rows,
)


@pytest.mark.parametrize(
    "encode",
    [
        encode_csv,
        partial(encode_csv, encoding="cp949"),
        encode_xlsx,
        encode_json_array,
        encode_response,
    ],
    ids=["utf8", "cp949", "xlsx", "array", "response"],
)
async def test_every_format_gives_the_same_lessons(
    session: AsyncSession, encode: Callable[[Sequence[NeisRow]], bytes]
) -> None:
    await import_content(session, encode([build_lesson_row()]))

    assert await get_imported_subjects(session) == ["문학"]


async def test_earlier_headers_are_recognised(session: AsyncSession) -> None:
    text = encode_csv([build_lesson_row()]).decode()
    earlier_text = text.replace("행정표준코드", "표준학교코드").replace("학급명", "반명")

    await import_content(session, earlier_text.encode())

    assert await get_imported_subjects(session) == ["문학"]


async def test_whole_numbers_with_a_decimal_point_are_read(session: AsyncSession) -> None:
    row = build_lesson_row(school_code="9900100.0", grade="2.0", class_name="3.0", period="1.0")

    await import_rows(session, row)

    assert await get_imported_subjects(session) == ["문학"]


async def test_byte_order_mark_inside_the_file_is_ignored(session: AsyncSession) -> None:
    await import_rows(session, build_lesson_row(office_code="\ufeffZ10"))

    assert await get_imported_subjects(session) == ["문학"]


@pytest.mark.parametrize("date", ["2026-05-13", "2026. 5. 13.", "2026/5/13"])
async def test_spreadsheet_date_spelling_is_read(session: AsyncSession, date: str) -> None:
    await import_rows(session, build_lesson_row(lesson_date=date))

    assert await get_imported_subjects(session) == ["문학"]


@pytest.mark.parametrize(
    "row", [build_school_row(), build_lesson_row(), build_meal_row(), build_event_row()]
)
async def test_second_import_writes_nothing(session: AsyncSession, row: NeisRow) -> None:
    first = await import_rows(session, row)

    second = await import_rows(session, row)

    assert (first.saved_count, second.saved_count, second.removed_count) == (1, 0, 0)


@pytest.mark.parametrize(
    ("row", "column"),
    [
        (build_lesson_row(lesson_date="20260231"), "시간표일자"),
        (build_lesson_row(lesson_date="05/06/2026"), "시간표일자"),
        (build_lesson_row(period="첫째"), "교시"),
        (build_lesson_row(school_code=""), "행정표준코드"),
        (build_lesson_row(school_code="NaN"), "행정표준코드"),
        (build_meal_row(meal_code="4"), "식사코드"),
        (build_meal_row(calories="많음"), "칼로리정보"),
        (build_event_row(grade_2_flag="?"), "2학년행사여부"),
    ],
)
async def test_invalid_cell_is_named_by_row_and_column(
    session: AsyncSession, row: NeisRow, column: str
) -> None:
    with pytest.raises(SchoolImportError, match=f"row 2, column {column}"):
        await import_rows(session, row)


async def test_invalid_row_after_the_first_batch_changes_nothing(session: AsyncSession) -> None:
    await import_rows(session, build_lesson_row())
    rows = [build_lesson_row(subject="대수")] * (BATCH_SIZE + 1)

    with pytest.raises(SchoolImportError):
        await import_rows(session, *rows, build_lesson_row(grade="9"))

    assert await get_imported_subjects(session) == ["문학"]


async def test_missing_column_is_named(session: AsyncSession) -> None:
    row = {field: value for field, value in build_lesson_row().items() if field != "period"}

    with pytest.raises(SchoolImportError, match="lacks the column 교시"):
        await import_rows(session, row)


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (encode_csv([build_lesson_row()]).rsplit(b",", 1)[0], "the row ends before it"),
        (encode_csv([build_lesson_row()]).rstrip() + b",x", "after the last column"),
        (encode_response([build_lesson_row()])[:-20], "invalid JSON"),
        (b'{"weeks": []}', "neither an array of rows nor a saved NEIS response"),
        (b'{"RESULT": {"CODE": "ERROR-337", "MESSAGE": "quota"}}', "ERROR-337 quota"),
        (b'{"RESULT": {"CODE": "INFO-300"}}', "INFO-300"),
        (b"name,score\nMina,3", "header"),
        (b"", "header"),
    ],
    ids=range(8),
)
async def test_malformed_file_is_refused_with_its_cause(
    session: AsyncSession, content: bytes, message: str
) -> None:
    with pytest.raises(SchoolImportError, match=message):
        await import_content(session, content)

    assert await session.scalar(select(func.count(School.id))) == 0


async def test_no_data_response_is_not_an_error(session: AsyncSession) -> None:
    result = await import_content(session, json.dumps({"RESULT": {"CODE": "INFO-200"}}).encode())

    assert (result.kind, result.row_count) == (None, 0)


async def test_incomplete_response_adds_rows_but_replaces_none(session: AsyncSession) -> None:
    await import_rows(session, build_lesson_row(), build_lesson_row(period="2", subject="대수"))
    rows = [build_lesson_row(subject="화학"), build_lesson_row(period="3", subject="음악")]

    result = await import_content(session, encode_response(rows, total_count=7))

    assert result.expected_row_count == 7
    assert await get_imported_subjects(session) == ["문학", "대수", "음악"]


@pytest.mark.usefixtures("session_factory")
def test_command_imports_the_good_files_and_fails_for_a_bad_one(
    database_url: str, tmp_path: Path
) -> None:
    (tmp_path / "bad.csv").write_bytes(encode_csv([build_lesson_row(grade="9")]))
    (tmp_path / "good.csv").write_bytes(encode_csv([build_meal_row()]))
    arguments = ["import-school-data", *map(str, sorted(tmp_path.iterdir()))]

    result = CliRunner().invoke(app, arguments, env={"BELLNOTE_DATABASE_URL": database_url})

    assert result.exit_code == 1
    assert "bad.csv: not imported, nothing changed: row 2, column 학년" in result.stderr
    assert "good.csv: meals: 1 rows read, 1 saved" in result.stdout
