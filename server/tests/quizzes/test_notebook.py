import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.quizzes.models import Question
from bellnote.users.models import User
from tests.quizzes.factories import (
    CORRECT,
    WRONG,
    answer_questions,
    answer_quiz,
    create_questions,
    create_study_note,
    get_items,
    get_json,
    get_question_ids,
    get_stat_counts,
)


@pytest.fixture
async def missed(student_client: AsyncClient, questions: list[Question]) -> Question:
    await answer_questions(student_client, questions[:1], [WRONG])
    return questions[0]


@pytest.fixture
async def missed_history(
    student_client: AsyncClient, session: AsyncSession, student: User
) -> Question:
    note = await create_study_note(session, student, subject="History")
    questions = await create_questions(session, note, 1)
    await answer_questions(student_client, questions, [WRONG])
    return questions[0]


async def retry_question(client: AsyncClient, question: Question, *responses: str) -> None:
    for response in responses:
        await answer_questions(client, [question], [response])


async def set_status(client: AsyncClient, question: Question, status: str) -> None:
    response = await client.put(f"/wrong-items/{question.id}/status", json={"status": status})
    response.raise_for_status()


async def get_item_state(client: AsyncClient) -> tuple[str, int]:
    [item] = await get_items(client, "/wrong-items")
    return item["status"], item["missCount"]


@pytest.mark.parametrize(
    ("responses", "expected_state"),
    [
        ([CORRECT], ("open", 1)),
        ([CORRECT, CORRECT], ("mastered", 1)),
        ([CORRECT, WRONG, CORRECT], ("open", 2)),
        ([CORRECT, CORRECT, WRONG], ("open", 2)),
    ],
)
async def test_two_consecutive_correct_retries_master_an_item_until_a_miss(
    student_client: AsyncClient,
    missed: Question,
    responses: list[str],
    expected_state: tuple[str, int],
) -> None:
    await retry_question(student_client, missed, *responses)

    assert await get_item_state(student_client) == expected_state


async def test_retries_do_not_change_accuracy(
    student_client: AsyncClient, missed: Question
) -> None:
    await retry_question(student_client, missed, CORRECT, WRONG)

    assert await get_stat_counts(student_client) == [(0, 1)]


async def test_marked_item_stays_mastered_after_a_correct_retry(
    student_client: AsyncClient, missed: Question
) -> None:
    await set_status(student_client, missed, "mastered")

    await retry_question(student_client, missed, CORRECT)

    assert await get_item_state(student_client) == ("mastered", 1)


async def test_marked_item_reopens_on_a_miss(student_client: AsyncClient, missed: Question) -> None:
    await set_status(student_client, missed, "mastered")

    await retry_question(student_client, missed, WRONG)

    assert await get_item_state(student_client) == ("open", 2)


async def test_item_reopened_by_the_student_needs_two_new_correct_retries(
    student_client: AsyncClient, missed: Question
) -> None:
    await retry_question(student_client, missed, CORRECT, CORRECT)
    await set_status(student_client, missed, "open")

    await retry_question(student_client, missed, CORRECT)

    assert await get_item_state(student_client) == ("open", 1)


async def test_notebook_filters_by_subject_and_status(
    student_client: AsyncClient, missed: Question, missed_history: Question
) -> None:
    await set_status(student_client, missed, "mastered")

    [by_subject] = await get_items(student_client, "/wrong-items", subject="History")
    [by_status] = await get_items(student_client, "/wrong-items", status="mastered")

    assert by_subject["questionId"] == str(missed_history.id)
    assert by_status["questionId"] == str(missed.id)


@pytest.mark.usefixtures("missed_history")
async def test_items_are_counted_by_subject(student_client: AsyncClient, missed: Question) -> None:
    await set_status(student_client, missed, "mastered")

    assert await get_items(student_client, "/wrong-items/subjects") == [
        {"subject": "Biology", "openCount": 0, "masteredCount": 1},
        {"subject": "History", "openCount": 1, "masteredCount": 0},
    ]


@pytest.mark.usefixtures("missed_history")
async def test_filter_is_retried_as_a_quiz_that_leaves_accuracy_alone(
    student_client: AsyncClient, missed: Question
) -> None:
    quiz = (await student_client.post("/wrong-items/quizzes", json={"subject": "Biology"})).json()

    await answer_quiz(student_client, quiz, [CORRECT])

    assert get_question_ids(quiz) == [str(missed.id)]
    assert await get_stat_counts(student_client) == [(0, 1), (0, 1)]


async def test_retry_quiz_of_an_empty_filter_is_refused(student_client: AsyncClient) -> None:
    response = await student_client.post("/wrong-items/quizzes", json={"status": "open"})

    assert response.json()["code"] == "no_wrong_items"


@pytest.mark.parametrize(
    ("responses", "is_weak", "has_enough_data"),
    [
        ([WRONG, WRONG], False, False),
        ([CORRECT, WRONG, WRONG], True, True),
        ([CORRECT, CORRECT, CORRECT, WRONG, WRONG], False, True),
    ],
)
async def test_standard_is_weak_from_three_attempts_below_sixty_percent(
    student_client: AsyncClient,
    questions: list[Question],
    responses: list[str],
    is_weak: bool,
    has_enough_data: bool,
) -> None:
    await answer_questions(student_client, questions[: len(responses)], responses)

    [stat] = await get_items(student_client, "/standard-stats")
    progress = await get_json(student_client, "/progress")

    assert (stat["isWeak"], stat["hasEnoughData"]) == (is_weak, has_enough_data)
    assert progress["weakStandardCount"] == int(is_weak)


@pytest.mark.usefixtures("missed_history")
async def test_standards_without_enough_data_are_listed_last(
    student_client: AsyncClient, questions: list[Question]
) -> None:
    await answer_questions(student_client, questions, [CORRECT] * 5)

    stats = await get_items(student_client, "/standard-stats")

    assert [stat["subject"] for stat in stats] == ["Biology", "History"]
