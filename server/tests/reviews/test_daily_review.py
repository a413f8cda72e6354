import random
from collections import defaultdict

import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.quizzes.models import Question
from bellnote.users.models import User
from tests.fakes import FakeClock
from tests.quizzes.factories import (
    CORRECT,
    WRONG,
    answer_questions,
    create_questions,
    create_study_note,
    get_items,
    get_json,
    get_stat_counts,
)
from tests.reviews.factories import (
    answer_review,
    build_plan,
    get_date,
    get_evening,
    get_review_ids,
    save_exam,
)


async def create_answered_questions(
    client: AsyncClient, session: AsyncSession, note: Note, responses: list[str]
) -> list[Question]:
    questions = await create_questions(session, note, len(responses))
    await answer_questions(client, questions, responses)
    return questions


@pytest.fixture
async def thirty_missed(student_client: AsyncClient, session: AsyncSession, biology: Note) -> None:
    for _ in range(2):
        await create_answered_questions(student_client, session, biology, [WRONG] * 15)


async def test_missed_question_is_due_the_next_day_and_a_correct_one_later(
    student_client: AsyncClient, session: AsyncSession, biology: Note
) -> None:
    missed, _ = await create_answered_questions(student_client, session, biology, [WRONG, CORRECT])

    assert await get_review_ids(student_client, 0) == []
    assert await get_review_ids(student_client, 1) == [str(missed.id)]
    assert len(await get_review_ids(student_client, 2)) == 2


async def test_correct_review_lengthens_the_interval(
    student_client: AsyncClient, session: AsyncSession, biology: Note
) -> None:
    [question] = await create_answered_questions(student_client, session, biology, [CORRECT])

    await answer_review(student_client, 2, [str(question.id)], [CORRECT])

    review = await get_json(student_client, "/reviews/today", date=get_date(2))
    assert review["nextDueDate"] > get_date(7)


async def test_notebook_retries_do_not_postpone_a_review(
    student_client: AsyncClient, session: AsyncSession, biology: Note
) -> None:
    questions = await create_answered_questions(student_client, session, biology, [WRONG])

    for _ in range(3):
        await answer_questions(student_client, questions, [CORRECT])

    assert len(await get_review_ids(student_client, 1)) == 1


@pytest.mark.usefixtures("thirty_missed")
async def test_week_away_gives_one_normal_set_and_no_backlog(student_client: AsyncClient) -> None:
    question_ids = await get_review_ids(student_client, 8)

    await answer_review(student_client, 8, question_ids, [CORRECT] * 20)

    review = await get_json(student_client, "/reviews/today", date=get_date(8))
    assert (review["items"], review["answeredCount"]) == ([], 20)


@pytest.mark.usefixtures("thirty_missed")
async def test_partly_answered_review_continues_with_the_rest(student_client: AsyncClient) -> None:
    question_ids = await get_review_ids(student_client, 1)

    await answer_review(student_client, 1, question_ids[:5], [WRONG] * 5)

    assert await get_review_ids(student_client, 1) == question_ids[5:]


async def test_resubmitted_review_counts_once(
    student_client: AsyncClient, session: AsyncSession, biology: Note
) -> None:
    [question] = await create_answered_questions(student_client, session, biology, [WRONG])

    for _ in range(2):
        await answer_review(student_client, 1, [str(question.id)], [CORRECT])

    assert await get_stat_counts(student_client) == [(1, 2)]
    assert len(await get_items(student_client, "/reviews/results", date=get_date(1))) == 1


async def test_exam_scope_comes_before_tomorrows_subjects_and_weak_standards(
    student_client: AsyncClient, session: AsyncSession, student: User, biology: Note, history: Note
) -> None:
    for subject, miss_count in [("Music", 1), ("Physics", 3)]:
        note = await create_study_note(session, student, subject=subject)
        await create_answered_questions(student_client, session, note, [WRONG] * miss_count)
    await create_answered_questions(student_client, session, history, [WRONG])
    await create_answered_questions(student_client, session, biology, [CORRECT])
    await save_exam(student_client, build_plan(biology, 10))

    items = await get_items(
        student_client, "/reviews/today", date=get_date(1), tomorrowSubject="History"
    )

    assert [(item["subject"], item["reason"]) for item in items] == [
        ("Biology", "exam"),
        ("History", "tomorrow"),
        *[("Physics", "weak")] * 3,
        ("Music", "due"),
    ]


async def test_tomorrows_subject_matches_a_note_across_spacing_and_numerals(
    student_client: AsyncClient, session: AsyncSession, student: User
) -> None:
    note = await create_study_note(session, student, subject="영어I")
    await create_answered_questions(student_client, session, note, [WRONG])

    [item] = await get_items(
        student_client, "/reviews/today", date=get_date(1), tomorrowSubject="영어 Ⅰ"
    )

    assert item["reason"] == "tomorrow"


@pytest.mark.usefixtures("thirty_missed")
async def test_report_does_not_reopen_a_finished_review(student_client: AsyncClient) -> None:
    question_ids = await get_review_ids(student_client, 1)
    await answer_review(student_client, 1, question_ids, [WRONG] * 20)

    await student_client.put(f"/questions/{question_ids[0]}/report", json={"reason": "unclear"})

    assert await get_review_ids(student_client, 1) == []


async def test_reported_question_leaves_the_review(
    student_client: AsyncClient, session: AsyncSession, biology: Note
) -> None:
    [question] = await create_answered_questions(student_client, session, biology, [WRONG])
    await save_exam(student_client, build_plan(biology, 10))

    await student_client.put(f"/questions/{question.id}/report", json={"reason": "unclear"})

    assert await get_review_ids(student_client, 1) == []


async def test_repeats_for_the_nearest_exam_leave_room_for_the_next_one(
    student_client: AsyncClient, session: AsyncSession, biology: Note, history: Note
) -> None:
    await create_questions(session, biology, 20)
    later_questions = await create_questions(session, history, 40)
    await save_exam(student_client, build_plan(biology, 3))
    await save_exam(student_client, build_plan(history, 4))

    reviewed_ids: set[str] = set()
    for day in range(4):
        question_ids = await get_review_ids(student_client, day)
        await answer_review(student_client, day, question_ids, [WRONG] * len(question_ids))
        reviewed_ids.update(question_ids)

    assert {str(question.id) for question in later_questions} <= reviewed_ids


async def test_thirty_days_with_two_exams_review_every_question_in_scope_in_time(
    student_client: AsyncClient,
    session: AsyncSession,
    student: User,
    biology: Note,
    history: Note,
    clock: FakeClock,
) -> None:
    generator = random.Random(7)
    physics = await create_study_note(session, student, subject="Physics")
    out_of_scope = await create_study_note(session, student, subject="Music")
    exam_days = {biology: 9, history: 10, physics: 29}
    scope = {note: await create_questions(session, note, 30) for note in exam_days}
    for note in [*exam_days, out_of_scope] * 2:
        responses = generator.choices([CORRECT, WRONG], weights=[7, 3], k=20)
        questions = await create_answered_questions(student_client, session, note, responses)
        scope.get(note, []).extend(questions)
    await save_exam(student_client, build_plan(biology, 9), build_plan(history, 10))
    await save_exam(student_client, build_plan(physics, 29))

    review_days: dict[str, list[int]] = defaultdict(list)
    daily_counts = []
    days_away = range(14, 21)
    for day in (day for day in range(1, 31) if day not in days_away):
        clock.set(get_evening(day))
        question_ids = await get_review_ids(student_client, day)
        responses = generator.choices([CORRECT, WRONG], weights=[7, 3], k=len(question_ids))
        if question_ids:
            await answer_review(student_client, day, question_ids, responses)
        daily_counts.append(len(question_ids))
        for question_id in question_ids:
            review_days[question_id].append(day)

    missed_deadlines = [
        question.id
        for note, questions in scope.items()
        for question in questions
        if not any(day < exam_days[note] for day in review_days[str(question.id)])
    ]
    assert missed_deadlines == []
    assert max(daily_counts) == 20


async def test_date_outside_the_supported_range_is_refused(student_client: AsyncClient) -> None:
    response = await student_client.get("/reviews/today", params={"date": "9999-12-31"})

    assert response.status_code == 422
