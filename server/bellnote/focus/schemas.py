from datetime import UTC, datetime, timedelta
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from bellnote.focus.models import FocusState
from bellnote.schemas import ApiModel

PhoneTime = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]


class FocusSessionInput(ApiModel):
    """The phone's clock supplies both times, because a session also runs offline."""

    start: PhoneTime
    planned_min: int = Field(ge=10, le=180)
    ended_at: PhoneTime | None = None

    @model_validator(mode="after")
    def validate_ended_at(self) -> Self:
        planned_end = self.start + timedelta(minutes=self.planned_min)
        if self.ended_at is not None and not self.start <= self.ended_at <= planned_end:
            raise ValueError("endedAt must be between start and start plus plannedMin")
        return self


class FocusSessionResponse(ApiModel):
    id: UUID
    start: datetime
    planned_min: int
    ended_at: datetime | None
    state: FocusState
