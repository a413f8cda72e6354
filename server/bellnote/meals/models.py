import datetime as dt
from typing import Literal, TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, SmallInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from bellnote.database import Base
from bellnote.timetable.models import DataSource

MealType = Literal["breakfast", "lunch", "dinner"]


class StoredMealItem(TypedDict):
    name: str
    allergens: list[int]


class Meal(Base):
    """A staff row hides the imported one; with no items it means that the meal is not served."""

    __tablename__ = "meals"

    school_id: Mapped[UUID] = mapped_column(
        ForeignKey("schools.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    type: Mapped[MealType] = mapped_column(Text, primary_key=True)
    source: Mapped[DataSource] = mapped_column(Text, primary_key=True, default="import")
    kcal: Mapped[float | None]
    items: Mapped[list[StoredMealItem]] = mapped_column(JSONB)


class UserAllergy(Base):
    """Health data: read only by the student's own /allergies routes and data export."""

    __tablename__ = "user_allergies"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    allergen_codes: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
