"""The entries of the ZIP that holds all submissions of an assessment."""

from collections.abc import AsyncIterator, Sequence
from contextlib import ExitStack
from pathlib import PurePosixPath
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.accounts.queries import ROSTER_SORT_KEYS
from bellnote.assessments.archive import ArchiveEntry
from bellnote.assessments.errors import NoSubmissionsError
from bellnote.assessments.models import Assessment, Submission
from bellnote.clock import SCHOOL_TIME_ZONE
from bellnote.database import SessionFactory
from bellnote.file_names import reserve_file_name, sanitize_file_name
from bellnote.media import MediaStore
from bellnote.users.models import Language, User

LATE_LABELS = {Language.KOREAN: "지각", Language.ENGLISH: "late"}


async def list_archive_directories(
    session: AsyncSession, assessment: Assessment, language: Language
) -> Sequence[tuple[UUID, str]]:
    """Return each submission's ID and directory name, such as `2-3-07 김하은 (지각)`."""
    rows = await session.execute(
        select(Submission.id, Submission.late, User)
        .join(User, User.id == Submission.user_id)
        .where(Submission.assessment_id == assessment.id)
        .order_by(*ROSTER_SORT_KEYS)
    )
    directories = []
    reserved_names: set[str] = set()
    for submission_id, is_late, student in rows:
        label = _format_student_label(student) + (f" ({LATE_LABELS[language]})" if is_late else "")
        name = reserve_file_name(sanitize_file_name(label), "", reserved_names)
        directories.append((submission_id, name))
    if not directories:
        raise NoSubmissionsError
    return directories


async def open_archive_entries(
    session_factory: SessionFactory,
    media_store: MediaStore,
    directories: Sequence[tuple[UUID, str]],
) -> AsyncIterator[ArchiveEntry]:
    """Read each submission when the download reaches it, since it may be replaced until then."""
    for submission_id, directory_name in directories:
        with ExitStack() as open_files:
            # The lock delays a resubmission until the files are open; they then survive deletion.
            async with session_factory.begin() as session:
                submission = await session.get(
                    Submission, submission_id, with_for_update={"read": True}
                )
                if submission is None:
                    continue
                contents = [
                    open_files.enter_context(media_store.get_path(file.file_key).open("rb"))
                    for file in submission.files
                ]
            modified_at = submission.submitted_at.astimezone(SCHOOL_TIME_ZONE)
            reserved_names: set[str] = set()
            for file, content in zip(submission.files, contents, strict=True):
                path = PurePosixPath(file.name)
                file_name = reserve_file_name(path.stem, path.suffix, reserved_names)
                yield ArchiveEntry(f"{directory_name}/{file_name}", content, modified_at)


def _format_student_label(student: User) -> str:
    number = None if student.student_number is None else f"{student.student_number:02}"
    parts = [str(part) for part in (student.grade, student.class_name, number) if part is not None]
    return f"{'-'.join(parts)} {student.display_name}"
