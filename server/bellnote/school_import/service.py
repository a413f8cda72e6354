"""Imports one NEIS file inside the caller's transaction."""

import asyncio
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from itertools import chain, islice
from typing import BinaryIO, cast
from uuid import UUID

import psycopg
from sqlalchemy import CursorResult, text
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.school_import.columns import FileKind
from bellnote.school_import.directory import save_schools
from bellnote.school_import.parser import FileParser, SchoolKey, StagedRow
from bellnote.school_import.reader import ResponseSummary, read_neis_records
from bellnote.school_import.renames import apply_department_renames
from bellnote.school_import.staging import STAGING_PLANS, StagingPlan
from bellnote.schools.service import lock_schools, rebuild_school_classes

BATCH_SIZE = 5000


@dataclass
class ImportResult:
    kind: FileKind | None
    """None if the file has no rows."""
    row_count: int
    skipped_count: int
    expected_row_count: int | None
    """Set only for an incomplete saved response, which adds rows but replaces none."""
    new_school_count: int = 0
    saved_count: int = 0
    removed_count: int = 0


async def read_batch(rows: Iterator[StagedRow]) -> list[StagedRow]:
    return await asyncio.to_thread(list, islice(rows, BATCH_SIZE))


async def stage_rows(
    session: AsyncSession,
    plan: StagingPlan,
    rows: Iterator[StagedRow],
    report_progress: Callable[[], None],
) -> None:
    await session.execute(
        text(f"CREATE TEMP TABLE staged_rows (office_code text, school_code text, {plan.columns})")
    )
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(psycopg.AsyncConnection, pooled_connection.driver_connection)
    async with connection.cursor() as cursor, cursor.copy("COPY staged_rows FROM STDIN") as copy:
        while batch := await read_batch(rows):
            for row in batch:
                await copy.write_row(row)
            report_progress()


async def execute_write(session: AsyncSession, sql: str, **parameters: object) -> int:
    """Return the number of rows that `sql` changed."""
    return cast(CursorResult[()], await session.execute(text(sql), parameters)).rowcount


async def merge_staged_rows(
    session: AsyncSession, plan: StagingPlan, school_ids: list[UUID], result: ImportResult
) -> None:
    is_complete = result.expected_row_count is None
    # Autovacuum does not analyse temporary tables.
    await session.execute(text("ANALYZE staged_rows"))
    await session.execute(text(f"CREATE TEMP TABLE incoming_rows AS {plan.select_rows}"))
    await session.execute(text(f"CREATE INDEX ON incoming_rows ({plan.index_columns})"))
    await session.execute(text("ANALYZE incoming_rows"))
    await lock_schools(session, school_ids)
    if is_complete:
        result.removed_count = await execute_write(session, plan.delete_outdated_rows)
    result.saved_count = await execute_write(
        session, plan.insert_missing_rows, is_complete=is_complete
    )
    if result.kind == "timetable" and (result.saved_count or result.removed_count):
        await apply_department_renames(session)
        dates = await session.scalars(text("SELECT DISTINCT date FROM incoming_rows"))
        await rebuild_school_classes(session, school_ids, dates)
    await session.execute(text("DROP TABLE staged_rows, incoming_rows"))


async def import_file(
    session: AsyncSession,
    stream: BinaryIO,
    *,
    allowed_school: SchoolKey | None = None,
    max_xlsx_size: int | None = None,
    report_progress: Callable[[], None] = lambda: None,
) -> ImportResult:
    """Raise SchoolImportError for a bad file; the caller then rolls `session` back."""
    response = ResponseSummary()
    parser = FileParser(allowed_school)
    rows = parser.parse_records(read_neis_records(stream, response, max_xlsx_size))

    # The first records reveal the kind of file. A directory stages nothing, so it is read in full.
    first_batch = await read_batch(rows)
    plan = STAGING_PLANS.get(parser.kind) if parser.kind else None
    if plan:
        await stage_rows(session, plan, chain(first_batch, rows), report_progress)

    is_complete = parser.row_count >= (response.total_count or 0)
    result = ImportResult(
        kind=parser.kind,
        row_count=parser.row_count,
        skipped_count=parser.skipped_count,
        expected_row_count=None if is_complete else response.total_count,
    )
    saved_schools = await save_schools(
        session, parser.schools, updates_existing=parser.kind == "schools" and is_complete
    )
    result.new_school_count = saved_schools.new_count
    if plan:
        await merge_staged_rows(session, plan, saved_schools.ids, result)
    else:
        result.saved_count = saved_schools.new_count + saved_schools.updated_count
    return result
