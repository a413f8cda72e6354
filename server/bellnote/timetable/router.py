import datetime as dt
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from bellnote.adapters import CurrentTime
from bellnote.auth.dependencies import CurrentStudent
from bellnote.clock import get_school_date
from bellnote.database import DatabaseSession
from bellnote.schemas import Page
from bellnote.timetable import days, plan, plan_edits
from bellnote.timetable.schemas import (
    MAX_PERIOD_NUMBER,
    BellSchedule,
    Day,
    ElectiveInput,
    ElectiveReview,
    ElectiveSuggestion,
    OverrideBatch,
    PersonalDayStatusInput,
    TimetablePlan,
)

router = APIRouter(tags=["timetable"])

FirstDate = Annotated[dt.date, Query(alias="from")]
LastDate = Annotated[dt.date, Query(alias="to", description="Inclusive.")]
PeriodPath = Annotated[int, Path(ge=1, le=MAX_PERIOD_NUMBER)]


@router.get("/day")
async def get_day(date: dt.date, user: CurrentStudent, session: DatabaseSession) -> Day:
    [day] = await days.list_days(session, days.get_class_scope(user), date, date)
    return day


@router.get("/days")
async def list_days(
    first_date: FirstDate, last_date: LastDate, user: CurrentStudent, session: DatabaseSession
) -> Page[Day]:
    days.check_date_range(first_date, last_date)
    items = await days.list_days(session, days.get_class_scope(user), first_date, last_date)
    return Page[Day](items=items)


@router.get("/timetable-plan")
async def get_timetable_plan(
    user: CurrentStudent, session: DatabaseSession, now: CurrentTime
) -> TimetablePlan:
    return await plan.get_plan(session, user, get_school_date(now))


@router.post("/timetable-plan/review", status_code=HTTPStatus.NO_CONTENT)
async def review_electives(
    review: ElectiveReview, user: CurrentStudent, session: DatabaseSession, now: CurrentTime
) -> None:
    await plan_edits.review_electives(session, user, review.keep_electives, get_school_date(now))


@router.get("/elective-suggestions")
async def list_elective_suggestions(
    user: CurrentStudent, session: DatabaseSession, now: CurrentTime
) -> Page[ElectiveSuggestion]:
    items = await plan.list_elective_suggestions(session, user, get_school_date(now))
    return Page[ElectiveSuggestion](items=items)


@router.put("/electives/{elective_id}", status_code=HTTPStatus.NO_CONTENT)
async def save_elective(
    elective_id: UUID, elective: ElectiveInput, user: CurrentStudent, session: DatabaseSession
) -> None:
    await plan_edits.save_elective(session, user, elective_id, elective)


@router.delete("/electives/{elective_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_elective(
    elective_id: UUID, user: CurrentStudent, session: DatabaseSession
) -> None:
    await plan_edits.delete_elective(session, user, elective_id)


@router.put("/overrides", status_code=HTTPStatus.NO_CONTENT)
async def save_overrides(
    batch: OverrideBatch, user: CurrentStudent, session: DatabaseSession, now: CurrentTime
) -> None:
    """Replaces the listed cells and leaves all others unchanged."""
    await plan_edits.save_overrides(session, user, batch.overrides, get_school_date(now))


@router.put("/bell-schedule", status_code=HTTPStatus.NO_CONTENT)
async def save_own_bell_schedule(
    schedule: BellSchedule, user: CurrentStudent, session: DatabaseSession
) -> None:
    await plan_edits.save_bell_schedule(session, user, schedule.periods)


@router.delete("/bell-schedule", status_code=HTTPStatus.NO_CONTENT)
async def delete_own_bell_schedule(user: CurrentStudent, session: DatabaseSession) -> None:
    await plan_edits.save_bell_schedule(session, user, None)


@router.put("/day-statuses/{date}", status_code=HTTPStatus.NO_CONTENT)
async def save_personal_day_status(
    date: dt.date, status: PersonalDayStatusInput, user: CurrentStudent, session: DatabaseSession
) -> None:
    await plan_edits.save_day_status(session, user, date, status)


@router.delete("/day-statuses/{date}", status_code=HTTPStatus.NO_CONTENT)
async def delete_personal_day_status(
    date: dt.date, user: CurrentStudent, session: DatabaseSession
) -> None:
    await plan_edits.delete_day_status(session, user, date)


@router.put("/cancellations/{date}/{period}", status_code=HTTPStatus.NO_CONTENT)
async def save_personal_cancellation(
    date: dt.date, period: PeriodPath, user: CurrentStudent, session: DatabaseSession
) -> None:
    await plan_edits.save_cancellation(session, user, date, period)


@router.delete("/cancellations/{date}/{period}", status_code=HTTPStatus.NO_CONTENT)
async def delete_personal_cancellation(
    date: dt.date, period: PeriodPath, user: CurrentStudent, session: DatabaseSession
) -> None:
    await plan_edits.delete_cancellation(session, user, date, period)
