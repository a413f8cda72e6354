from datetime import date
from typing import Any

from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.schools.models import School
from bellnote.schools.service import rebuild_school_classes
from bellnote.timetable.models import ClassLesson, DayStatus
from tests.factories import save_row

WEDNESDAY = date(2026, 5, 13)
SHORT_PERIODS = [
    {"no": 1, "start": "09:00", "end": "09:40"},
    {"no": 2, "start": "10:00", "end": "10:40"},
]


async def create_lesson(session: AsyncSession, school: School, **overrides: object) -> ClassLesson:
    values = {"grade": 2, "class_name": "3", "date": WEDNESDAY, "period": 1, "subject": "문학"}
    lesson = await save_row(session, ClassLesson(school_id=school.id, **(values | overrides)))
    await rebuild_school_classes(session, [school.id], [lesson.date])
    await session.commit()
    return lesson


async def create_status(session: AsyncSession, school: School, **overrides: object) -> DayStatus:
    values = {"date": WEDNESDAY, "kind": "holiday"}
    return await save_row(session, DayStatus(school_id=school.id, **(values | overrides)))


async def fetch_day(client: AsyncClient, day: date = WEDNESDAY) -> dict[str, Any]:
    return (await client.get("/day", params={"date": day.isoformat()})).raise_for_status().json()


async def fetch_subjects(client: AsyncClient, day: date = WEDNESDAY) -> list[str]:
    return [lesson["subject"] for lesson in (await fetch_day(client, day))["lessons"]]


async def fetch_plan(client: AsyncClient) -> dict[str, Any]:
    return (await client.get("/timetable-plan")).raise_for_status().json()


async def put_override(client: AsyncClient, **values: object) -> None:
    override = {"weekday": 3, "period": 5, **values}
    (await client.put("/overrides", json={"overrides": [override]})).raise_for_status()


async def confirm_bell_estimate(client: AsyncClient) -> None:
    periods = (await fetch_plan(client))["schoolBellSchedule"]["periods"]
    (await client.put("/bell-schedule", json={"periods": periods})).raise_for_status()
