from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.meals.models import UserAllergy
from bellnote.upsert import upsert_rows
from bellnote.users.models import User


async def get_allergen_codes(session: AsyncSession, user: User) -> list[int]:
    allergy = await session.get(UserAllergy, user.id)
    return allergy.allergen_codes if allergy else []


async def save_allergen_codes(session: AsyncSession, user: User, codes: list[int]) -> None:
    await upsert_rows(session, UserAllergy, [{"user_id": user.id, "allergen_codes": codes}])
