import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.quizzes.models import Question, QuestionType
from tests.fakes import FakeClock
from tests.fixture_types import RunJobs
from tests.quizzes.factories import (
    CORRECT,
    WRONG,
    Json,
    answer_questions,
    answer_quiz,
    build_answers,
    create_questions,
    get_items,
    get_json,
    get_stat_counts,
    start_quiz,
)
from tests.quizzes.question_writer import ControlledQuestionWriter

ONE_WRONG = [WRONG, CORRECT, CORRECT, CORRECT, CORRECT]


@pytest.fixture
async def quiz(student_client: AsyncClient, note: Note, questions: list[Question]) -> Json:
    return await start_quiz(student_client, note, len(questions))


@pytest.fixture
async def short_questions(session: AsyncSession, note: Note) -> list[Question]:
    return await create_questions(session, note, 1, question_type=QuestionType.SHORT)


@pytest.fixture
async def pending_attempt(
    student_client: AsyncClient, short_questions: list[Question], writer: ControlledQuestionWriter
) -> Json:
    writer.is_available = False
    [attempt] = await answer_questions(student_client, short_questions, ["the nucleus"])
    return attempt


async def test_acceptance_06_one_wrong_answer_makes_a_wrong_item_and_five_counts(
    student_client: AsyncClient, quiz: Json
) -> None:
    await answer_quiz(student_client, quiz, ONE_WRONG)

    [item] = await get_items(student_client, "/wrong-items")
    assert (item["questionId"], item["missCount"]) == (quiz["questions"][0]["id"], 1)
    assert await get_stat_counts(student_client) == [(4, 5)]


async def test_results_have_explanations_sections_and_the_breakdown(
    student_client: AsyncClient, quiz: Json, note: Note
) -> None:
    await answer_quiz(student_client, quiz, [WRONG] * 3 + [CORRECT] * 2)

    results = await get_json(student_client, f"/quizzes/{quiz['id']}/results")

    first, [standard] = results["items"][0], results["standards"]
    assert (first["result"], first["response"], first["answer"]) == ("wrong", WRONG, CORRECT)
    assert first["explanation"] == "The nucleus holds the chromosomes."
    assert first["source"]["sectionId"] == str(note.sections[0].id)
    assert (standard["statement"], standard["correct"], standard["total"]) == ("Organelles", 2, 5)
    assert standard["isWeak"]


async def test_resubmitted_quiz_keeps_its_first_answers(
    student_client: AsyncClient, quiz: Json
) -> None:
    first = await answer_quiz(student_client, quiz, ONE_WRONG)

    second = await answer_quiz(student_client, quiz, [CORRECT] * 5)

    assert second == first
    assert await get_stat_counts(student_client) == [(4, 5)]


async def test_parallel_submissions_count_once(student_client: AsyncClient, quiz: Json) -> None:
    await asyncio.gather(*(answer_quiz(student_client, quiz, ONE_WRONG) for _ in range(5)))

    [item] = await get_items(student_client, "/wrong-items")
    assert item["missCount"] == 1
    assert await get_stat_counts(student_client) == [(4, 5)]


async def test_parallel_requests_with_one_idempotency_key_count_once(
    student_client: AsyncClient, questions: list[Question]
) -> None:
    body = {"answers": build_answers([questions[0].id], [WRONG])}
    headers = {"Idempotency-Key": "retry-1"}

    await asyncio.gather(
        *(student_client.post("/attempts", json=body, headers=headers) for _ in range(3))
    )

    [item] = await get_items(student_client, "/wrong-items")
    assert item["missCount"] == 1


async def test_multiple_choice_needs_the_exact_choice(
    student_client: AsyncClient, questions: list[Question]
) -> None:
    [attempt] = await answer_questions(student_client, questions[:1], [CORRECT.upper()])

    assert attempt["result"] == "wrong"


@pytest.mark.parametrize(
    ("response", "expected_result"), [(" NUCLEUS ", "correct"), (" ", "wrong")]
)
async def test_matching_or_blank_short_answer_is_graded_without_the_judge(
    student_client: AsyncClient,
    short_questions: list[Question],
    writer: ControlledQuestionWriter,
    response: str,
    expected_result: str,
) -> None:
    [attempt] = await answer_questions(student_client, short_questions, [response])

    assert (attempt["result"], writer.judged_responses) == (expected_result, [])


@pytest.mark.parametrize(
    ("response", "expected_result"), [("the nucleus", "correct"), (WRONG, "wrong")]
)
async def test_other_short_answer_is_decided_by_the_judge(
    student_client: AsyncClient,
    short_questions: list[Question],
    writer: ControlledQuestionWriter,
    response: str,
    expected_result: str,
) -> None:
    [attempt] = await answer_questions(student_client, short_questions, [response])

    assert (attempt["result"], writer.judged_responses) == (expected_result, [response])


async def test_pending_attempt_counts_in_no_statistic(
    student_client: AsyncClient, pending_attempt: Json
) -> None:
    assert pending_attempt["result"] == "pending"
    assert await get_stat_counts(student_client) == []
    assert await get_items(student_client, "/wrong-items") == []


@pytest.mark.usefixtures("pending_attempt")
async def test_pending_attempt_is_judged_once_the_provider_is_back(
    student_client: AsyncClient,
    writer: ControlledQuestionWriter,
    run_jobs: RunJobs,
    clock: FakeClock,
) -> None:
    await run_jobs()
    writer.is_available = True
    clock.advance(timedelta(minutes=1))

    await run_jobs()

    assert await get_stat_counts(student_client) == [(1, 1)]


async def test_students_decision_on_a_pending_attempt_is_final(
    student_client: AsyncClient,
    pending_attempt: Json,
    writer: ControlledQuestionWriter,
    run_jobs: RunJobs,
) -> None:
    await student_client.put(
        f"/attempts/{pending_attempt['id']}/decision", json={"isCorrect": False}
    )
    writer.is_available = True

    await run_jobs()

    assert await get_stat_counts(student_client) == [(0, 1)]


async def test_graded_attempt_cannot_be_overruled(
    student_client: AsyncClient, questions: list[Question]
) -> None:
    [attempt] = await answer_questions(student_client, questions[:1], [WRONG])

    response = await student_client.put(
        f"/attempts/{attempt['id']}/decision", json={"isCorrect": True}
    )

    assert response.json()["result"] == "wrong"


async def test_answer_to_a_deleted_question_does_not_lose_the_others(
    student_client: AsyncClient, questions: list[Question]
) -> None:
    deleted_id = str(uuid4())
    answers = build_answers([questions[0].id, deleted_id], [CORRECT, CORRECT])

    response = await student_client.post("/attempts", json={"answers": answers})

    assert response.json()["skippedQuestionIds"] == [deleted_id]
    assert await get_stat_counts(student_client) == [(1, 1)]


async def test_question_repeated_in_one_request_is_refused(
    student_client: AsyncClient, questions: list[Question]
) -> None:
    answers = build_answers([questions[0].id] * 2, [WRONG, CORRECT])

    response = await student_client.post("/attempts", json={"answers": answers})

    assert response.status_code == 422


async def test_another_students_question_and_attempt_are_not_found(
    other_student_client: AsyncClient, pending_attempt: Json
) -> None:
    question_id = pending_attempt["questionId"]
    client = other_student_client

    responses = [
        await client.post("/attempts", json={"answers": build_answers([question_id], [CORRECT])}),
        await client.put(f"/attempts/{pending_attempt['id']}/decision", json={"isCorrect": True}),
        await client.put(f"/questions/{question_id}/report", json={"reason": "unclear"}),
        await client.put(f"/wrong-items/{question_id}/status", json={"status": "mastered"}),
    ]

    assert [response.status_code for response in responses] == [404] * 4
