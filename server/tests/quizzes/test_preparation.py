from datetime import timedelta

import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.notes.models import Note
from bellnote.quizzes.models import Question
from bellnote.quizzes.service import create_first_set, is_first_set_pending
from bellnote.users.models import User
from tests.fakes import FakeClock
from tests.fixture_types import RunJobs
from tests.quizzes.factories import (
    CORRECT,
    WRONG,
    Json,
    answer_questions,
    answer_quiz,
    create_questions,
    create_study_note,
    get_items,
    get_json,
    get_question_ids,
    start_quiz,
)
from tests.quizzes.question_writer import ControlledQuestionWriter


@pytest.fixture
async def first_set(session: AsyncSession, adapters: Adapters, note: Note) -> None:
    create_first_set(session, adapters, note)
    await session.commit()


async def finish_quiz_job(client: AsyncClient, quiz: Json, run_jobs: RunJobs) -> Json:
    await run_jobs()
    return await get_json(client, f"/quizzes/{quiz['id']}")


async def exhaust_retries(run_jobs: RunJobs, clock: FakeClock) -> None:
    for _ in range(3):
        await run_jobs()
        clock.advance(timedelta(minutes=1))


async def test_quiz_is_preparing_until_its_job_has_run(
    student_client: AsyncClient, note: Note, run_jobs: RunJobs
) -> None:
    created = await start_quiz(student_client, note)

    prepared = await finish_quiz_job(student_client, created, run_jobs)

    assert (created["status"], created["questions"]) == ("preparing", [])
    assert (prepared["status"], len(prepared["questions"])) == ("ready", 5)


@pytest.mark.usefixtures("first_set")
async def test_first_quiz_opens_at_once_after_the_first_set(
    student_client: AsyncClient, note: Note, run_jobs: RunJobs
) -> None:
    await run_jobs()

    quiz = await start_quiz(student_client, note, 10)

    assert (quiz["status"], len(quiz["questions"]), quiz["error"]) == ("ready", 10, None)


@pytest.mark.usefixtures("first_set")
async def test_short_note_gives_fewer_questions_and_says_so(
    student_client: AsyncClient, note: Note, run_jobs: RunJobs
) -> None:
    await run_jobs()

    quiz = await start_quiz(student_client, note, 20)

    assert (quiz["status"], len(quiz["questions"])) == ("ready", 12)
    assert quiz["error"] == "note_too_short"


@pytest.mark.usefixtures("first_set")
async def test_quiz_requested_during_the_first_set_takes_over_its_job(
    student_client: AsyncClient, session: AsyncSession, note: Note, run_jobs: RunJobs
) -> None:
    assert await is_first_set_pending(session, [note.id])
    created = await start_quiz(student_client, note)

    prepared = await finish_quiz_job(student_client, created, run_jobs)

    assert len(prepared["questions"]) == 5
    assert not await is_first_set_pending(session, [note.id])


async def test_later_quiz_prefers_unseen_questions(
    student_client: AsyncClient, session: AsyncSession, note: Note
) -> None:
    await create_questions(session, note, 10)

    first = await start_quiz(student_client, note)
    second = await start_quiz(student_client, note)

    assert len({*get_question_ids(first), *get_question_ids(second)}) == 10


async def test_quiz_is_spread_over_the_sections(
    student_client: AsyncClient, session: AsyncSession, note: Note
) -> None:
    await create_questions(session, note, 20)
    second_section = await create_questions(session, note, 3, section_index=1)

    quiz = await start_quiz(student_client, note, 6)

    assert {str(question.id) for question in second_section} < set(get_question_ids(quiz))


@pytest.mark.usefixtures("questions")
async def test_quiz_reveals_no_keys_before_the_attempt(
    student_client: AsyncClient, note: Note
) -> None:
    quiz = await start_quiz(student_client, note)

    assert set(quiz["questions"][0]) == {"id", "type", "stem", "choices", "standardCode"}
    assert await get_items(student_client, f"/quizzes/{quiz['id']}/results") == []


async def test_key_is_not_always_in_the_same_position(
    student_client: AsyncClient, session: AsyncSession, note: Note
) -> None:
    await create_questions(session, note, 20)

    quiz = await start_quiz(student_client, note, 20)

    assert len({question["choices"].index(CORRECT) for question in quiz["questions"]}) > 1


@pytest.mark.usefixtures("questions")
async def test_reopened_quiz_has_the_same_questions_and_choice_order(
    student_client: AsyncClient, note: Note
) -> None:
    quiz = await start_quiz(student_client, note)

    assert await get_json(student_client, f"/quizzes/{quiz['id']}") == quiz


@pytest.mark.usefixtures("questions")
async def test_quiz_is_unfinished_until_it_is_answered(
    student_client: AsyncClient, note: Note
) -> None:
    quiz = await start_quiz(student_client, note)
    [unfinished] = await get_items(student_client, "/quizzes/unfinished")

    await answer_quiz(student_client, quiz, [CORRECT] * 5)

    assert unfinished["id"] == quiz["id"]
    assert await get_items(student_client, "/quizzes/unfinished") == []


async def test_note_without_material_fails_as_too_short(
    student_client: AsyncClient, session: AsyncSession, student: User, run_jobs: RunJobs
) -> None:
    note = await create_study_note(session, student, bodies_by_topic={"Cover": "Unit 1"})

    quiz = await finish_quiz_job(student_client, await start_quiz(student_client, note), run_jobs)

    assert (quiz["status"], quiz["error"]) == ("failed", "note_too_short")


async def test_failed_quiz_can_be_retried_once_the_provider_is_back(
    student_client: AsyncClient,
    note: Note,
    writer: ControlledQuestionWriter,
    run_jobs: RunJobs,
    clock: FakeClock,
) -> None:
    writer.is_available = False
    quiz = await start_quiz(student_client, note)
    await exhaust_retries(run_jobs, clock)
    failed = await get_json(student_client, f"/quizzes/{quiz['id']}")

    writer.is_available = True
    await student_client.post(f"/quizzes/{quiz['id']}/retry")

    assert (failed["status"], failed["error"]) == ("failed", "ai_unavailable")
    assert (await finish_quiz_job(student_client, quiz, run_jobs))["status"] == "ready"


@pytest.mark.usefixtures("questions")
async def test_stored_questions_are_used_while_the_provider_is_down(
    student_client: AsyncClient, note: Note, writer: ControlledQuestionWriter, run_jobs: RunJobs
) -> None:
    writer.is_available = False
    created = await start_quiz(student_client, note, 10)

    quiz = await finish_quiz_job(student_client, created, run_jobs)

    assert (quiz["status"], len(quiz["questions"]), quiz["error"]) == ("ready", 5, "ai_unavailable")


async def test_acceptance_07_weak_only_quiz_has_only_the_weak_standard(
    student_client: AsyncClient, session: AsyncSession, note: Note, run_jobs: RunJobs
) -> None:
    solid = await create_questions(session, note, 4)
    weak = await create_questions(session, note, 4, section_index=1)
    await answer_questions(student_client, solid + weak, [CORRECT] * 5 + [WRONG] * 3)

    response = await student_client.post("/quizzes", json={"weakOnly": True, "questionCount": 5})
    quiz = await finish_quiz_job(student_client, response.json(), run_jobs)

    assert [item["standardCode"] for item in quiz["questions"]] == [weak[0].standard_code] * 5
    assert set(get_question_ids(quiz)).isdisjoint(str(question.id) for question in weak)


async def test_weak_only_quiz_draws_on_every_note_of_the_standard(
    student_client: AsyncClient, session: AsyncSession, student: User, run_jobs: RunJobs
) -> None:
    bodies = ["The **nucleus** stores the genes.", "A **lysosome** digests worn-out parts."]
    first, _second = [
        await create_study_note(session, student, bodies_by_topic={"Organelles": body})
        for body in bodies
    ]
    await answer_questions(student_client, await create_questions(session, first, 3), [WRONG] * 3)

    response = await student_client.post("/quizzes", json={"weakOnly": True, "questionCount": 5})
    quiz = await finish_quiz_job(student_client, response.json(), run_jobs)

    assert any("digests worn-out parts" in question["stem"] for question in quiz["questions"])


async def test_weak_only_quiz_covers_a_standard_that_has_no_unseen_questions(
    student_client: AsyncClient, session: AsyncSession, note: Note, run_jobs: RunJobs
) -> None:
    with_unseen = await create_questions(session, note, 13)
    without_unseen = await create_questions(session, note, 3, section_index=1)
    await answer_questions(student_client, with_unseen[:3] + without_unseen, [WRONG] * 6)

    response = await student_client.post("/quizzes", json={"weakOnly": True, "questionCount": 6})
    quiz = await finish_quiz_job(student_client, response.json(), run_jobs)

    standard_codes = [question["standardCode"] for question in quiz["questions"]]
    assert standard_codes.count(without_unseen[0].standard_code) == 3


async def test_weak_only_quiz_without_weak_standards_is_refused(
    student_client: AsyncClient, questions: list[Question]
) -> None:
    await answer_questions(student_client, questions[:2], [WRONG, WRONG])

    response = await student_client.post("/quizzes", json={"weakOnly": True})

    assert response.status_code == 409
    assert response.json()["message"] == "No weak standards yet"


@pytest.mark.parametrize(
    "fields", [{"questionCount": 4}, {"questionCount": 21}, {"weakOnly": True}]
)
async def test_invalid_count_or_scope_is_refused(
    student_client: AsyncClient, note: Note, fields: Json
) -> None:
    response = await student_client.post("/quizzes", json={"noteId": str(note.id), **fields})

    assert response.status_code == 422


async def test_another_students_note_and_quiz_are_not_found(
    student_client: AsyncClient, other_student_client: AsyncClient, note: Note
) -> None:
    path = f"/quizzes/{(await start_quiz(student_client, note))['id']}"

    responses = [
        await other_student_client.post("/quizzes", json={"noteId": str(note.id)}),
        await other_student_client.get(path),
        await other_student_client.get(f"{path}/results"),
        await other_student_client.post(f"{path}/retry"),
        await other_student_client.delete(path),
    ]

    assert [response.status_code for response in responses] == [404] * 5
