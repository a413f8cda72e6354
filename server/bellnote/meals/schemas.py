from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from bellnote.meals.models import MealType
from bellnote.schemas import ApiModel

MAX_ALLERGEN_CODE = 19

AllergenCodes = Annotated[
    list[Annotated[int, Field(ge=1, le=MAX_ALLERGEN_CODE)]],
    Field(max_length=MAX_ALLERGEN_CODE),
    AfterValidator(lambda codes: sorted(set(codes))),
]


class MealItem(ApiModel):
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
    allergens: AllergenCodes


class DayMeal(ApiModel):
    type: MealType
    kcal: float | None
    items: list[MealItem]


class Allergies(ApiModel):
    allergen_codes: AllergenCodes
