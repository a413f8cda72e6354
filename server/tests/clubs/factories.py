from datetime import UTC, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.clubs.models import ApplicationStatus, Club, ClubApplication
from bellnote.schools.models import School
from bellnote.users.models import User
from tests.factories import create_school_student, save_row


async def create_club(session: AsyncSession, author: User, **overrides: object) -> Club:
    values = {
        "school_id": author.school_id,
        "author_id": author.id,
        "name": "천체 관측반",
        "description": "금요일 저녁에 별을 봐요.",
        "capacity": 2,
        "deadline": datetime.now(UTC) + timedelta(days=3),
        "audience": [],
    }
    return await save_row(session, Club(**(values | overrides)))


async def create_application(
    session: AsyncSession,
    club: Club,
    student: User | None = None,
    status: ApplicationStatus = ApplicationStatus.PENDING,
) -> ClubApplication:
    if student is None:
        student = await create_school_student(
            session, await session.get_one(School, club.school_id)
        )
    application = ClubApplication(club_id=club.id, user_id=student.id, note="Hello", status=status)
    return await save_row(session, application)
