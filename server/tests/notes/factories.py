from datetime import UTC, datetime
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.creation import SectionContent, create_note
from bellnote.notes.models import Note
from bellnote.standards.service import get_or_create_topic
from bellnote.users.models import User


async def save_note(
    session: AsyncSession,
    user: User,
    *,
    bodies: tuple[str, ...] = ("Glycolysis splits glucose.", "Mitochondria make ATP."),
    section_fields: dict[str, Any] | None = None,
    **note_fields: Any,  # noqa: ANN401
) -> Note:
    """Commit a note with one section for each of `bodies`."""
    topic_code = await get_or_create_topic(session, user.id, "Biology", "Respiration")
    sections = [
        SectionContent(f"Section {index + 1}", body, [topic_code], **(section_fields or {}))
        for index, body in enumerate(bodies)
    ]
    defaults = {
        "subject": "Biology",
        "unit": "Metabolism",
        "title": "Energy",
        "created_at": datetime.now(UTC),
    }
    note = await create_note(session, user_id=user.id, sections=sections, **defaults | note_fields)
    await session.commit()
    return note


def build_correction(**fields: object) -> dict[str, object]:
    return {
        "heading": "Heading",
        "body": "Body",
        "tables": [],
        "flow": [],
        "examPoints": [],
    } | fields
