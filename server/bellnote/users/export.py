"""The data export: a ZIP of the user's notes as Markdown and records as JSON."""

import asyncio
import io
import zipfile
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Select, Table, Text, cast, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from bellnote.database import Base
from bellnote.file_names import reserve_file_name, sanitize_file_name
from bellnote.notes.models import Note
from bellnote.quizzes.models import Attempt, Question
from bellnote.rate_limits import RateLimit, consume_rate_limit
from bellnote.users.models import User
from bellnote.users.note_markdown import render_note

EXPORT_LIMIT = RateLimit("data_export", 10, timedelta(hours=1))
NOTE_BATCH_SIZE = 100
# Less than half the time of the default level, for a ZIP that is about 13% larger.
DEFLATE_LEVEL = 3

# Credentials, derived data and the answers that the tutor withholds. Every other table that
# cascades from `users` is exported.
EXCLUDED_TABLES = {
    "auth_sessions",
    "chat_problems",
    "idempotency_records",
    "note_search_documents",
    "rate_limit_counters",
    "upload_batches",
    "upload_pages",
}
EXCLUDED_COLUMNS = {
    "password_hash",
    "shared_token",
    "job_attempt_count",
    "job_due_at",
    "job_lease_id",
}


async def export_user_data(session: AsyncSession, user: User, now: datetime) -> bytes:
    """Build the ZIP in memory, so that no copy remains on disk after an account deletion."""
    await consume_rate_limit(session, EXPORT_LIMIT, user.id, now)
    files = await render_note_files(session, user) | await load_record_files(session, user.id)
    await session.commit()
    return await asyncio.to_thread(build_archive, files)


async def render_note_files(session: AsyncSession, user: User) -> dict[str, str]:
    """Return Markdown by path. Other requests run between the batches of notes."""
    notes = await session.stream_scalars(
        select(Note)
        .where(Note.user_id == user.id)
        .order_by(Note.created_at, Note.id)
        .options(selectinload(Note.sections))
        .execution_options(yield_per=NOTE_BATCH_SIZE)
    )
    reserved_paths: set[str] = set()
    return {
        reserve_note_path(note, reserved_paths): render_note(note, user.language)
        async for note in notes
    }


async def load_record_files(session: AsyncSession, user_id: UUID) -> dict[str, str]:
    """Return JSON by path. PostgreSQL serializes it, so Python builds no object per row."""
    columns = [
        select(cast(func.json_agg(statement.subquery().table_valued()), Text)).label(table.name)
        for table in Base.metadata.sorted_tables
        if (statement := select_owned_records(table, user_id)) is not None
    ]
    contents = (await session.execute(select(*columns))).mappings().one()
    return {f"records/{name}.json": content for name, content in contents.items() if content}


def select_owned_records(table: Table, user_id: UUID) -> Select[*tuple[Any, ...]] | None:
    condition = build_ownership_condition(table, user_id)
    if condition is None or table.name in EXCLUDED_TABLES:
        return None
    if table is Question.__table__:
        # An answer key reaches the student only after an attempt.
        condition &= Question.id.in_(select(Attempt.question_id).where(Attempt.user_id == user_id))
    columns = [
        column.label(to_camel(column.name))
        for column in table.columns
        if column.name not in EXCLUDED_COLUMNS
    ]
    return select(*columns).where(condition).order_by(*table.primary_key.columns)


def build_ownership_condition(table: Table, user_id: UUID) -> ColumnElement[bool] | None:
    """Match the rows that the user owns directly or through a parent; None for shared tables."""
    if table is User.__table__:
        return User.id == user_id
    if "user_id" in table.columns:
        return table.columns.user_id == user_id
    conditions = []
    for constraint in table.foreign_key_constraints:
        if constraint.ondelete != "CASCADE" or constraint.referred_table is table:
            continue
        parent_condition = build_ownership_condition(constraint.referred_table, user_id)
        if parent_condition is not None:
            parent_keys = select(*(key.column for key in constraint.elements))
            conditions.append(tuple_(*constraint.columns).in_(parent_keys.where(parent_condition)))
    return or_(*conditions) if conditions else None


def build_archive(files: dict[str, str]) -> bytes:
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=DEFLATE_LEVEL) as archive:
        for path, content in files.items():
            archive.writestr(path, content)
    return output.getvalue()


def reserve_note_path(note: Note, reserved_paths: set[str]) -> str:
    segments = [sanitize_file_name(text) or "_" for text in (note.subject, note.unit, note.title)]
    return reserve_file_name("/".join(["notes", *segments]), ".md", reserved_paths)
