from datetime import timedelta

import pytest
from httpx import AsyncClient
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.schools.models import School
from bellnote.timetable.models import DayStatus
from bellnote.users.models import User
from tests.factories import save_row
from tests.quizzes.factories import (
    CORRECT,
    WRONG,
    answer_questions,
    create_questions,
    create_study_note,
    get_items,
    get_question_ids,
)
from tests.reviews.factories import START_DATE, build_plan, get_date, save_exam


async def set_midterm_days(session: AsyncSession, school: School, *day_offsets: int) -> None:
    await session.execute(delete(DayStatus).where(DayStatus.school_id == school.id))
    for day_offset in day_offsets:
        day = START_DATE + timedelta(days=day_offset)
        await save_row(
            session, DayStatus(school_id=school.id, date=day, kind="exam", label="Midterms")
        )


@pytest.fixture
async def midterms(session: AsyncSession, school: School) -> None:
    await set_midterm_days(session, school, 14, 15)


@pytest.fixture
async def midterms_plan(midterms: None, school_student_client: AsyncClient) -> None:
    [exam] = await get_items(school_student_client, "/exams")
    plans = [
        {"subject": subject, "date": get_date(day_offset), "units": ["Unit 1"]}
        for subject, day_offset in [("Biology", 14), ("History", 15)]
    ]
    body = {"name": exam["name"], "startDate": exam["startDate"], "subjects": plans}
    (await school_student_client.put(f"/exams/{exam['id']}", json=body)).raise_for_status()


@pytest.mark.usefixtures("midterms")
async def test_calendar_exam_is_listed(school_student_client: AsyncClient) -> None:
    [exam] = await get_items(school_student_client, "/exams")

    assert (exam["name"], exam["isFromCalendar"]) == ("Midterms", True)
    assert (exam["startDate"], exam["endDate"]) == (get_date(14), get_date(15))


@pytest.mark.usefixtures("midterms")
async def test_plan_stays_with_its_calendar_exam_to_the_last_day(
    school_student_client: AsyncClient,
) -> None:
    [exam] = await get_items(school_student_client, "/exams")
    plan = {"subject": "Biology", "date": get_date(14), "units": ["Cells"]}

    await save_exam(school_student_client, plan, exam_id=exam["id"])

    assert await get_items(school_student_client, "/exams", date=get_date(15)) == [
        exam | {"subjects": [plan]}
    ]


@pytest.mark.usefixtures("midterms_plan")
@pytest.mark.parametrize(
    ("exam_days", "expected_subject_days"),
    [((21, 22), (21, 22)), ((7, 8), (7, 8)), ((11, 14, 15), (14, 15)), ((15,), (15, 15))],
)
async def test_plan_follows_a_rescheduled_calendar_exam(
    school_student_client: AsyncClient,
    session: AsyncSession,
    school: School,
    exam_days: tuple[int, ...],
    expected_subject_days: tuple[int, ...],
) -> None:
    await set_midterm_days(session, school, *exam_days)

    [exam] = await get_items(school_student_client, "/exams")

    assert exam["isFromCalendar"]
    assert [plan["date"] for plan in exam["subjects"]] == list(map(get_date, expected_subject_days))


@pytest.mark.usefixtures("midterms_plan")
async def test_plan_of_a_finished_exam_does_not_move_to_the_next_one(
    school_student_client: AsyncClient, session: AsyncSession, school: School
) -> None:
    await set_midterm_days(session, school, 14, 15, 28)

    [exam] = await get_items(school_student_client, "/exams", date=get_date(20))

    assert exam["subjects"] == []


async def test_added_exam_is_listed_until_its_last_subject(
    student_client: AsyncClient, biology: Note, history: Note
) -> None:
    await save_exam(student_client, build_plan(biology, 3), build_plan(history, 5))

    assert len(await get_items(student_client, "/exams", date=get_date(5))) == 1
    assert await get_items(student_client, "/exams", date=get_date(6)) == []


async def test_saving_again_replaces_the_subjects(
    student_client: AsyncClient, biology: Note, history: Note
) -> None:
    exam_id = await save_exam(student_client, build_plan(biology, 3), build_plan(history, 5))

    await save_exam(student_client, build_plan(biology, 4), exam_id=exam_id)

    [exam] = await get_items(student_client, "/exams")
    assert exam["subjects"] == [build_plan(biology, 4)]


async def test_deleted_exam_is_not_listed(student_client: AsyncClient, biology: Note) -> None:
    exam_id = await save_exam(student_client, build_plan(biology, 3))

    await student_client.delete(f"/exams/{exam_id}")

    assert await get_items(student_client, "/exams") == []


@pytest.mark.parametrize(
    ("responses", "expected_readiness", "expected_action"),
    [
        ([CORRECT, CORRECT], "untested", "quiz"),
        ([CORRECT, WRONG, WRONG], "weak", "quiz"),
        ([CORRECT, CORRECT, WRONG], "solid", "retry"),
        ([CORRECT, CORRECT, CORRECT], "solid", "read"),
    ],
)
async def test_unit_has_its_readiness_counts_and_next_action(
    student_client: AsyncClient,
    session: AsyncSession,
    biology: Note,
    responses: list[str],
    expected_readiness: str,
    expected_action: str,
) -> None:
    questions = await create_questions(session, biology, len(responses))
    await answer_questions(student_client, questions, responses)
    exam_id = await save_exam(student_client, build_plan(biology, 3))

    [unit] = await get_items(student_client, f"/exams/{exam_id}/units")

    assert (unit["readiness"], unit["nextAction"]) == (expected_readiness, expected_action)
    assert (unit["correct"], unit["total"]) == (responses.count(CORRECT), len(responses))


async def test_practice_quiz_mixes_the_units_in_scope_and_no_others(
    student_client: AsyncClient, session: AsyncSession, student: User, biology: Note, history: Note
) -> None:
    other_unit = await create_study_note(session, student, unit="Genetics")
    ids_by_note = {
        note: {str(question.id) for question in await create_questions(session, note, count)}
        for note, count in [(biology, 30), (history, 5), (other_unit, 30)]
    }
    exam_id = await save_exam(student_client, build_plan(biology, 3), build_plan(history, 5))

    response = await student_client.post(f"/exams/{exam_id}/quizzes", json={"questionCount": 10})

    quiz_ids = set(get_question_ids(response.json()))
    assert [len(quiz_ids & ids) for ids in ids_by_note.values()] == [5, 5, 0]


async def test_practice_quiz_without_notes_in_scope_is_refused(student_client: AsyncClient) -> None:
    exam_id = await save_exam(student_client, {"subject": "Art", "date": get_date(3), "units": []})

    response = await student_client.post(f"/exams/{exam_id}/quizzes", json={})

    assert response.json()["code"] == "empty_exam_scope"


async def test_another_students_exam_is_not_found(
    student_client: AsyncClient, other_student_client: AsyncClient, biology: Note
) -> None:
    path = f"/exams/{await save_exam(student_client, build_plan(biology, 3))}"

    responses = [
        await other_student_client.put(path, json={"name": "Mine", "startDate": get_date(1)}),
        await other_student_client.get(f"{path}/units"),
        await other_student_client.post(f"{path}/quizzes", json={}),
        await other_student_client.delete(path),
    ]

    assert [response.status_code for response in responses] == [404] * 4
