from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.errors import ForbiddenError
from bellnote.schools.models import School
from bellnote.users.models import AccountType, Role, User
from bellnote.users.schemas import ProfileUpdate, UserResponse


class NameManagedBySchoolError(ForbiddenError):
    code = "name_managed_by_school"
    message = "Ask your teacher to change the name on a school account."


async def build_user_response(session: AsyncSession, user: User) -> UserResponse:
    response = UserResponse.model_validate(user)
    if user.school_id is not None:
        response.school_name = await session.scalar(
            select(School.name).where(School.id == user.school_id)
        )
    return response


def update_profile(user: User, update: ProfileUpdate) -> None:
    if update.display_name is not None and update.display_name != user.display_name:
        # Staff identify submissions and match rosters by this name.
        if user.account_type == AccountType.SCHOOL and user.role == Role.STUDENT:
            raise NameManagedBySchoolError
        user.display_name = update.display_name
    if update.language is not None:
        user.language = update.language
