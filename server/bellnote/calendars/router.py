import datetime as dt
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, UploadFile

from bellnote.adapters import CurrentTime
from bellnote.auth.dependencies import CurrentStaff
from bellnote.calendars import queries, service
from bellnote.calendars.schemas import (
    CalendarRange,
    DayStatusInput,
    DayStatusSelection,
    ImportSummary,
    LessonInput,
    LessonSeries,
    MealInput,
    ScopedDateRange,
)
from bellnote.clock import get_school_date
from bellnote.database import DatabaseSession
from bellnote.meals.models import MealType
from bellnote.request_limits import MEGABYTE
from bellnote.schools.schemas import SchoolClassList
from bellnote.schools.service import get_school
from bellnote.timetable.bells import get_school_bell_schedule
from bellnote.timetable.schemas import BellSchedule, SchoolBellSchedule

MAX_IMPORT_SIZE = 20 * MEGABYTE

router = APIRouter(prefix="/calendar", tags=["calendar"])


@router.get("/classes")
async def list_calendar_classes(
    staff: CurrentStaff, session: DatabaseSession, now: CurrentTime
) -> SchoolClassList:
    return await queries.list_classes(session, staff.get_school_id(), get_school_date(now))


@router.get("/days")
async def get_calendar_range(
    date_range: Annotated[ScopedDateRange, Query()], staff: CurrentStaff, session: DatabaseSession
) -> CalendarRange:
    return await queries.get_calendar_range(session, staff.get_school_id(), date_range)


@router.get("/bell-schedule")
async def get_bell_schedule(staff: CurrentStaff, session: DatabaseSession) -> SchoolBellSchedule:
    school = await get_school(session, staff.get_school_id())
    return get_school_bell_schedule(school.level, school.bell_schedule)


@router.put("/bell-schedule", status_code=HTTPStatus.NO_CONTENT)
async def save_bell_schedule(
    schedule: BellSchedule, staff: CurrentStaff, session: DatabaseSession
) -> None:
    await service.save_bell_schedule(session, staff.get_school_id(), schedule.periods)


@router.put("/statuses", status_code=HTTPStatus.NO_CONTENT)
async def save_day_status(
    status: DayStatusInput, staff: CurrentStaff, session: DatabaseSession
) -> None:
    await service.save_day_status(session, staff.get_school_id(), status)


@router.delete("/statuses", status_code=HTTPStatus.NO_CONTENT)
async def delete_day_status(
    selection: Annotated[DayStatusSelection, Query()], staff: CurrentStaff, session: DatabaseSession
) -> None:
    await service.delete_day_status(session, staff.get_school_id(), selection)


@router.put("/lessons", status_code=HTTPStatus.NO_CONTENT)
async def save_lesson(lesson: LessonInput, staff: CurrentStaff, session: DatabaseSession) -> None:
    await service.replace_staff_lessons(session, staff.get_school_id(), lesson, lesson)


@router.delete("/lessons", status_code=HTTPStatus.NO_CONTENT)
async def delete_lesson(
    series: Annotated[LessonSeries, Query()], staff: CurrentStaff, session: DatabaseSession
) -> None:
    await service.replace_staff_lessons(session, staff.get_school_id(), series, None)


@router.put("/meals/{date}/{meal_type}", status_code=HTTPStatus.NO_CONTENT)
async def save_meal(
    date: dt.date,
    meal_type: MealType,
    meal: MealInput,
    staff: CurrentStaff,
    session: DatabaseSession,
) -> None:
    await service.save_meal(session, staff.get_school_id(), date, meal_type, meal)


@router.delete("/meals/{date}/{meal_type}", status_code=HTTPStatus.NO_CONTENT)
async def delete_meal(
    date: dt.date, meal_type: MealType, staff: CurrentStaff, session: DatabaseSession
) -> None:
    await service.delete_meal(session, staff.get_school_id(), date, meal_type)


@router.post("/imports", max_body_size=MAX_IMPORT_SIZE, form_limits={"max_files": 1})
async def import_school_file(
    file: UploadFile, staff: CurrentStaff, session: DatabaseSession
) -> ImportSummary:
    result = await service.import_school_file(session, staff.get_school_id(), file.file)
    return ImportSummary.model_validate(result)
