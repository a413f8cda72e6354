"""The entries of the ZIP that holds all submissions of an assessment."""

from collections.abc import AsyncIterator, Sequence
from contextlib import ExitStack
from datetime import datetime
from pathlib import PurePosixPath
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.accounts.queries import ROSTER_SORT_KEYS
from bellnote.assessments.archive import ArchiveEntry
from bellnote.assessments.errors import NoSubmissionsError
from bellnote.assessments.models import Assessment, Submission, SubmissionFile
from bellnote.clock import SCHOOL_TIME_ZONE
from bellnote.database import SessionFactory
from bellnote.file_names import reserve_file_name, sanitize_file_name
from bellnote.media import MediaStore
from bellnote.users.models import Language, User

LATE_LABELS = {Language.KOREAN: "지각", Language.ENGLISH: "late"}


class ArchiveDirectory(NamedTuple):
    name: str
    submission_id: UUID
    submitted_at: datetime
    file_names_by_key: dict[str, str]


async def list_archive_directories(
    session: AsyncSession, assessment: Assessment, language: Language
) -> list[ArchiveDirectory]:
    """Return one directory per submission, with a name such as `2-3-07 김하은 (지각)`."""
    file_names_by_key = func.json_object_agg(
        SubmissionFile.file_key, aggregate_order_by(SubmissionFile.name, SubmissionFile.position)
    )
    rows = await session.execute(
        select(Submission.id, Submission.submitted_at, Submission.late)
        .add_columns(User.grade, User.class_name, User.student_number, User.display_name)
        .add_columns(file_names_by_key.label("file_names_by_key"))
        .join(User, User.id == Submission.user_id)
        .join(Submission.files)
        .where(Submission.assessment_id == assessment.id)
        .group_by(Submission.id, User.id)
        .order_by(*ROSTER_SORT_KEYS)
    )
    directories = []
    reserved_names: set[str] = set()
    for row in rows:
        label = _format_student_label(row) + (f" ({LATE_LABELS[language]})" if row.late else "")
        name = reserve_file_name(sanitize_file_name(label), "", reserved_names)
        directories.append(ArchiveDirectory(name, row.id, row.submitted_at, row.file_names_by_key))
    if not directories:
        raise NoSubmissionsError
    return directories


async def open_archive_entries(
    session_factory: SessionFactory,
    media_store: MediaStore,
    directories: Sequence[ArchiveDirectory],
) -> AsyncIterator[ArchiveEntry]:
    """Open all files of a submission together; an open file survives a resubmission."""
    for directory in directories:
        with ExitStack() as open_files:
            try:
                entries = _open_files(media_store, directory, open_files)
            except FileNotFoundError:
                entries = await _open_current_files(
                    session_factory, media_store, directory, open_files
                )
            for entry in entries:
                yield entry


async def _open_current_files(
    session_factory: SessionFactory,
    media_store: MediaStore,
    directory: ArchiveDirectory,
    open_files: ExitStack,
) -> list[ArchiveEntry]:
    """Reload a submission that was replaced or deleted after `directory` was listed."""
    async with session_factory.begin() as session:
        # The lock delays a further resubmission until the files are open.
        submission = await session.get(
            Submission, directory.submission_id, with_for_update={"read": True}
        )
        if submission is None:
            return []
        current_directory = directory._replace(
            submitted_at=submission.submitted_at,
            file_names_by_key={file.file_key: file.name for file in submission.files},
        )
        return _open_files(media_store, current_directory, open_files)


def _open_files(
    media_store: MediaStore, directory: ArchiveDirectory, open_files: ExitStack
) -> list[ArchiveEntry]:
    modified_at = directory.submitted_at.astimezone(SCHOOL_TIME_ZONE)
    entries = []
    reserved_names: set[str] = set()
    for file_key, file_name in directory.file_names_by_key.items():
        path = PurePosixPath(file_name)
        name = reserve_file_name(path.stem, path.suffix, reserved_names)
        content = open_files.enter_context(media_store.get_path(file_key).open("rb"))
        entries.append(ArchiveEntry(f"{directory.name}/{name}", content, modified_at))
    return entries


def _format_student_label(student: Row[*tuple[Any, ...]]) -> str:
    number = None if student.student_number is None else f"{student.student_number:02}"
    parts = [str(part) for part in (student.grade, student.class_name, number) if part is not None]
    return f"{'-'.join(parts)} {student.display_name}"
