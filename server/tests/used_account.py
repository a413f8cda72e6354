"""A school student who has used every feature, for the access, export and deletion tests."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

from httpx import AsyncClient
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.database import Base
from bellnote.users.models import User
from tests.assessments.factories import create_assessment
from tests.clubs.factories import create_club
from tests.fixture_types import RunJobs
from tests.notices.factories import create_notice
from tests.uploads.factories import create_pdf, create_photo

# Part of every text that only the student may read, and of every text limited to the school.
PRIVATE_MARKER = "privatemarker"
SCHOOL_MARKER = "schoolmarker"


@dataclass(frozen=True)
class UsedAccount:
    user: User
    client: AsyncClient
    # The ID of one record for each path parameter name of the API.
    ids: dict[str, str]


async def send_json(
    client: AsyncClient, method: str, path: str, **options: object
) -> dict[str, Any]:
    response = await client.request(method, path, **options)
    assert response.is_success, f"{method} {path}: {response.text}"
    return response.json() if response.content else {}


async def read_all_rows(session: AsyncSession) -> dict[str, list[str]]:
    """Return the rows of every table as text."""
    selects = [f"SELECT '{name}', t::text FROM {name} t" for name in Base.metadata.tables]
    rows: dict[str, list[str]] = {name: [] for name in Base.metadata.tables}
    for name, row in await session.execute(text(" UNION ALL ".join(selects) + " ORDER BY 1, 2")):
        rows[name].append(row)
    await session.commit()
    return rows


async def use_timetable(client: AsyncClient, now: datetime) -> dict[str, str]:
    elective_id = str(uuid4())
    override = {"weekday": 3, "period": 5, "subject": "Art", "memo": PRIVATE_MARKER}
    for path, body in {
        f"/electives/{elective_id}": {"name": PRIVATE_MARKER},
        "/overrides": {"overrides": [override]},
        "/bell-schedule": {"periods": [{"no": 1, "start": "09:00", "end": "09:50"}]},
        f"/day-statuses/{now.date()}": {"kind": "holiday", "label": PRIVATE_MARKER},
        f"/cancellations/{now.date()}/1": None,
        "/allergies": {"allergenCodes": [2, 5]},
    }.items():
        await send_json(client, "PUT", path, json=body)
    return {"elective_id": elective_id}


async def use_notes(client: AsyncClient, run_jobs: RunJobs, now: datetime) -> dict[str, str]:
    files = {"files": (f"{PRIVATE_MARKER}.pdf", create_pdf())}
    upload = await send_json(client, "POST", "/uploads", files=files)
    await run_jobs()
    note_id = (await send_json(client, "GET", f"/uploads/{upload['id']}"))["noteIds"][0]
    path = f"/notes/{note_id}"
    section_id = (await send_json(client, "GET", path))["sections"][0]["id"]
    names = {"title": PRIVATE_MARKER, "subject": "Biology", "unit": "Cells"}
    await send_json(client, "PATCH", path, json=names)
    await send_json(client, "PUT", f"{path}/bookmarks/{section_id}")
    position = {"sectionId": section_id, "offset": 0, "readAt": now.isoformat()}
    await send_json(client, "PUT", f"{path}/position", json=position)
    link = await send_json(client, "PUT", f"{path}/share")
    return {
        "upload_id": upload["id"],
        "page_number": "1",
        "note_id": note_id,
        "section_id": section_id,
        "token": link["token"],
    }


async def use_quizzes(
    client: AsyncClient, run_jobs: RunJobs, note_id: str, now: datetime
) -> dict[str, str]:
    quiz = await send_json(client, "POST", "/quizzes", json={"noteId": note_id, "questionCount": 5})
    await run_jobs()
    questions = (await send_json(client, "GET", f"/quizzes/{quiz['id']}"))["questions"]
    answers = [{"questionId": item["id"], "response": PRIVATE_MARKER} for item in questions]
    await send_json(client, "POST", "/attempts", json={"quizId": quiz["id"], "answers": answers})
    exam_id = str(uuid4())
    exam_date = str(now.date() + timedelta(days=7))
    subjects = [{"subject": "Biology", "date": exam_date, "units": ["Cells"]}]
    exam = {"name": PRIVATE_MARKER, "startDate": exam_date, "subjects": subjects}
    await send_json(client, "PUT", f"/exams/{exam_id}", json=exam)
    return {"quiz_id": quiz["id"], "question_id": questions[0]["id"], "exam_id": exam_id}


async def use_tutor(client: AsyncClient, note_id: str) -> dict[str, str]:
    thread = await send_json(client, "POST", "/threads", json={"noteId": note_id})
    message_id = str(uuid4())
    path = f"/threads/{thread['id']}/messages"
    await send_json(client, "POST", path, data={"text": f"Solve 2x + 3 = 7 {PRIVATE_MARKER}"})
    files = {"image": ("problem.jpg", create_photo())}
    await send_json(client, "POST", path, data={"id": message_id, "text": "This one"}, files=files)
    return {"thread_id": thread["id"], "message_id": message_id}


async def use_focus(client: AsyncClient, now: datetime) -> dict[str, str]:
    focus_session_id = str(uuid4())
    start = now - timedelta(minutes=25)
    body = {"start": start.isoformat(), "plannedMin": 25, "endedAt": now.isoformat()}
    await send_json(client, "PUT", f"/focus-sessions/{focus_session_id}", json=body)
    return {"focus_session_id": focus_session_id}


async def use_school_tab(client: AsyncClient, session: AsyncSession, staff: User) -> dict[str, str]:
    notice = await create_notice(session, staff, title=SCHOOL_MARKER)
    assessment = await create_assessment(session, staff, title=SCHOOL_MARKER)
    club = await create_club(session, staff, name=SCHOOL_MARKER)
    await send_json(client, "PUT", f"/notices/{notice.id}/read")
    files = {"files": ("report.pdf", create_pdf())}
    await send_json(client, "POST", f"/assessments/{assessment.id}/submission", files=files)
    await send_json(client, "POST", f"/clubs/{club.id}/application", json={"note": SCHOOL_MARKER})
    return {
        "notice_id": str(notice.id),
        "assessment_id": str(assessment.id),
        "club_id": str(club.id),
    }


async def use_every_feature(
    user: User,
    client: AsyncClient,
    staff: User,
    staff_client: AsyncClient,
    session: AsyncSession,
    run_jobs: RunJobs,
    now: datetime,
) -> UsedAccount:
    profile = {"displayName": SCHOOL_MARKER, "grade": 2, "className": "3"}
    await send_json(staff_client, "PUT", f"/accounts/students/{user.id}", json=profile)
    headers = {"Idempotency-Key": "language"}
    await send_json(client, "PATCH", "/me", json={"language": "en"}, headers=headers)
    ids = {"account_id": str(user.id)}
    ids |= await use_timetable(client, now)
    ids |= await use_notes(client, run_jobs, now)
    ids |= await use_quizzes(client, run_jobs, ids["note_id"], now)
    ids |= await use_tutor(client, ids["note_id"])
    ids |= await use_focus(client, now)
    ids |= await use_school_tab(client, session, staff)
    for name, table_name in {
        "attempt_id": "attempts",
        "submission_id": "submissions",
        "file_id": "submission_files",
        "application_id": "club_applications",
    }.items():
        ids[name] = str(await session.scalar(text(f"SELECT id FROM {table_name} LIMIT 1")))
    await session.commit()
    return UsedAccount(user, client, ids)
