from datetime import UTC, datetime, timedelta

from httpx import AsyncClient, Response
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.assessments.models import Assessment
from bellnote.media import MediaStore
from bellnote.users.models import User
from tests.audiences.support import build_target
from tests.factories import save_row

PDF_CONTENT = b"%PDF-1.7\nreport"


async def create_assessment(session: AsyncSession, author: User, **overrides: object) -> Assessment:
    values = {
        "school_id": author.school_id,
        "author_id": author.id,
        "title": "탐구 보고서",
        "subject": "생명과학",
        "instructions": "실험 결과를 정리하세요.",
        "due_at": datetime.now(UTC) + timedelta(days=2),
        "audience": [build_target(2, "3")],
    }
    return await save_row(session, Assessment(**(values | overrides)))


async def submit_files(
    client: AsyncClient,
    assessment: Assessment,
    *files: tuple[str, bytes],
    headers: dict[str, str] | None = None,
) -> Response:
    parts = [("files", file) for file in files or [("report.pdf", PDF_CONTENT)]]
    return await client.post(
        f"/assessments/{assessment.id}/submission", files=parts, headers=headers
    )


def read_stored_files(media_store: MediaStore) -> list[bytes]:
    return [path.read_bytes() for path in media_store.directory.rglob("*") if path.is_file()]
