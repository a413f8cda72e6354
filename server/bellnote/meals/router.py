from fastapi import APIRouter

from bellnote.auth.dependencies import CurrentStudent
from bellnote.database import DatabaseSession
from bellnote.meals import service
from bellnote.meals.schemas import Allergies

router = APIRouter(tags=["meals"])


@router.get("/allergies")
async def get_allergies(user: CurrentStudent, session: DatabaseSession) -> Allergies:
    return Allergies(allergen_codes=await service.get_allergen_codes(session, user))


@router.put("/allergies")
async def save_allergies(
    allergies: Allergies, user: CurrentStudent, session: DatabaseSession
) -> Allergies:
    await service.save_allergen_codes(session, user, allergies.allergen_codes)
    return allergies
