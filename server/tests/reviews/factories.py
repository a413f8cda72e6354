from datetime import date, datetime, time, timedelta
from uuid import uuid4

from httpx import AsyncClient

from bellnote.clock import SCHOOL_TIME_ZONE
from bellnote.notes.models import Note
from tests.quizzes.factories import Json, build_answers, get_items

START_DATE = date(2027, 4, 5)


def get_date(day_offset: int) -> str:
    return (START_DATE + timedelta(days=day_offset)).isoformat()


def get_evening(day_offset: int) -> datetime:
    return datetime.combine(START_DATE + timedelta(days=day_offset), time(21), SCHOOL_TIME_ZONE)


def build_plan(note: Note, day_offset: int) -> Json:
    return {"subject": note.subject, "date": get_date(day_offset), "units": [note.unit]}


async def save_exam(client: AsyncClient, *plans: Json, exam_id: str | None = None) -> str:
    exam_id = exam_id or str(uuid4())
    body = {
        "name": "Unit test",
        "startDate": min(plan["date"] for plan in plans),
        "subjects": plans,
    }
    (await client.put(f"/exams/{exam_id}", json=body)).raise_for_status()
    return exam_id


async def get_review_ids(client: AsyncClient, day_offset: int, **params: object) -> list[str]:
    items = await get_items(client, "/reviews/today", date=get_date(day_offset), **params)
    return [item["id"] for item in items]


async def answer_review(
    client: AsyncClient, day_offset: int, question_ids: list[str], responses: list[str]
) -> None:
    body = {"reviewDate": get_date(day_offset), "answers": build_answers(question_ids, responses)}
    (await client.post("/attempts", json=body)).raise_for_status()
