from fastapi import APIRouter

from bellnote.audiences import service
from bellnote.audiences.schemas import AudienceClass
from bellnote.auth.dependencies import CurrentStaff
from bellnote.database import DatabaseSession
from bellnote.schemas import Page

router = APIRouter(tags=["audiences"])


@router.get("/staff/audience-classes")
async def list_audience_classes(
    staff: CurrentStaff, session: DatabaseSession
) -> Page[AudienceClass]:
    """The classes that have active student accounts, all on one page."""
    return Page(items=await service.list_audience_classes(session, staff.get_school_id()))
