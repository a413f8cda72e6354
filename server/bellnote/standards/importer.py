from collections.abc import Sequence
from dataclasses import asdict

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.standards.catalogue import CatalogueEntry
from bellnote.standards.models import Standard

UPDATED_COLUMNS = ("statement", "course", "grade", "unit")


async def import_standards(session: AsyncSession, entries: Sequence[CatalogueEntry]) -> None:
    """Add or update `entries`. Nothing is deleted, because notes and statistics refer to codes."""
    stored = await session.execute(
        select(Standard.code, Standard.edition).where(Standard.user_id.is_(None))
    )
    editions_by_code = {row.code: row.edition for row in stored}
    rows = []
    for entry in entries:
        # Editions reuse codes for other statements; overwriting one would relabel existing notes.
        is_code_taken = editions_by_code.setdefault(entry.code, entry.edition) != entry.edition
        code = f"{entry.code}@{entry.edition}" if is_code_taken else entry.code
        rows.append(asdict(entry) | {"code": code})

    statement = insert(Standard)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Standard.code],
            set_={column: statement.excluded[column] for column in UPDATED_COLUMNS},
        ),
        rows,
    )
