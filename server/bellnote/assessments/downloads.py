"""The layout of the ZIP that holds all submissions of an assessment."""

from pathlib import PurePosixPath

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.assessments.archive import ArchiveEntry
from bellnote.assessments.errors import NoSubmissionsError
from bellnote.assessments.models import Assessment, Submission
from bellnote.assessments.queries import ROSTER_SORT_KEYS
from bellnote.clock import SCHOOL_TIME_ZONE
from bellnote.file_names import sanitize_file_name
from bellnote.media import MediaStore
from bellnote.users.models import Language, User

LATE_LABELS = {Language.KOREAN: "지각", Language.ENGLISH: "late"}


async def list_archive_entries(
    session: AsyncSession, media_store: MediaStore, assessment: Assessment, language: Language
) -> list[ArchiveEntry]:
    """One directory per student, such as `2-3-07 김하은 (지각)/보고서.hwp`."""
    rows = await session.execute(
        select(Submission, User)
        .join(User, User.id == Submission.user_id)
        .where(Submission.assessment_id == assessment.id)
        .order_by(*ROSTER_SORT_KEYS)
    )
    entries = []
    directory_names: set[str] = set()
    for submission, student in rows:
        label = _format_student_label(student)
        if submission.late:
            label += f" ({LATE_LABELS[language]})"
        directory_name = _reserve_name(sanitize_file_name(label), "", directory_names)
        file_names: set[str] = set()
        for file in submission.files:
            path = PurePosixPath(file.name)
            entries.append(
                ArchiveEntry(
                    name=f"{directory_name}/{_reserve_name(path.stem, path.suffix, file_names)}",
                    path=media_store.get_path(file.file_key),
                    modified_at=submission.submitted_at.astimezone(SCHOOL_TIME_ZONE),
                )
            )
    if not entries:
        raise NoSubmissionsError
    return entries


def _format_student_label(student: User) -> str:
    number = None if student.student_number is None else f"{student.student_number:02}"
    parts = [str(part) for part in (student.grade, student.class_name, number) if part is not None]
    return f"{'-'.join(parts)} {student.display_name}"


def _reserve_name(stem: str, suffix: str, reserved_names: set[str]) -> str:
    """Number a repeated name. Case is ignored, as on the file systems of Windows and macOS."""
    name = stem + suffix
    copy_number = 1
    while name.casefold() in reserved_names:
        copy_number += 1
        name = f"{stem} ({copy_number}){suffix}"
    reserved_names.add(name.casefold())
    return name
