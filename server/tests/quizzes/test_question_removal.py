from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.models import Note
from bellnote.quizzes.models import Question
from bellnote.quizzes.note_changes import delete_note_questions, retire_unsupported_questions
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
    start_quiz,
)


async def report_question(client: AsyncClient, question_id: object) -> None:
    response = await client.put(f"/questions/{question_id}/report", json={"reason": "wrongKey"})
    response.raise_for_status()


async def correct_first_section(session: AsyncSession, note: Note, body: str) -> None:
    note.sections[0].body = body
    await retire_unsupported_questions(session, note.sections[0])
    await session.commit()


async def test_report_repairs_the_notebook_and_the_statistics(
    student_client: AsyncClient, questions: list[Question]
) -> None:
    await answer_questions(student_client, questions[:3], [WRONG, CORRECT, CORRECT])

    await report_question(student_client, questions[0].id)

    assert await get_items(student_client, "/wrong-items") == []
    assert await get_stat_counts(student_client) == [(2, 2)]


async def test_reported_question_leaves_the_results(
    student_client: AsyncClient, note: Note, questions: list[Question]
) -> None:
    quiz = await start_quiz(student_client, note, len(questions))
    await answer_quiz(student_client, quiz, [WRONG] + [CORRECT] * 4)

    await report_question(student_client, get_question_ids(quiz)[0])

    items = await get_items(student_client, f"/quizzes/{quiz['id']}/results")
    assert [item["result"] for item in items] == ["correct"] * 4


async def test_question_reported_during_a_quiz_is_not_graded(
    student_client: AsyncClient, note: Note, questions: list[Question]
) -> None:
    quiz = await start_quiz(student_client, note, len(questions))
    await report_question(student_client, get_question_ids(quiz)[0])

    await answer_quiz(student_client, quiz, [WRONG] + [CORRECT] * 4)

    assert await get_stat_counts(student_client) == [(4, 4)]
    assert (await get_json(student_client, f"/quizzes/{quiz['id']}"))["isCompleted"]


async def test_reported_question_is_not_asked_again(
    student_client: AsyncClient, session: AsyncSession, note: Note
) -> None:
    reported, *others = await create_questions(session, note, 6)
    await report_question(student_client, reported.id)

    quiz = await start_quiz(student_client, note)

    assert set(get_question_ids(quiz)) == {str(question.id) for question in others}


async def test_correction_that_removes_a_quote_retires_its_question(
    student_client: AsyncClient, session: AsyncSession, note: Note, questions: list[Question]
) -> None:
    await answer_questions(student_client, questions[:1], [WRONG])

    await correct_first_section(session, note, "Genes are in the chromosomes.")

    assert await get_items(student_client, "/wrong-items") == []
    assert (await start_quiz(student_client, note))["questions"] == []


async def test_correction_that_keeps_a_quote_keeps_its_question(
    student_client: AsyncClient, session: AsyncSession, note: Note, questions: list[Question]
) -> None:
    await answer_questions(student_client, questions[:1], [WRONG])

    await correct_first_section(session, note, "The nucleus stores the genetic material of a cell.")

    assert len(await get_items(student_client, "/wrong-items")) == 1


async def test_deleted_note_leaves_the_counts_of_other_notes(
    student_client: AsyncClient,
    session: AsyncSession,
    student: User,
    note: Note,
    questions: list[Question],
) -> None:
    kept = await create_questions(session, await create_study_note(session, student), 2)
    await answer_questions(student_client, questions + kept, [WRONG] * 5 + [CORRECT] * 2)

    await delete_note_questions(session, note)
    await session.delete(note)
    await session.commit()

    assert await get_stat_counts(student_client) == [(2, 2)]
    assert await get_items(student_client, "/wrong-items") == []
