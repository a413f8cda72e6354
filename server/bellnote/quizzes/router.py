from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, status

from bellnote.adapters import AppAdapters, CurrentTime
from bellnote.auth.dependencies import CurrentStudent
from bellnote.database import DatabaseSession
from bellnote.pagination import Pagination
from bellnote.quizzes import attempts, notebook, queries, results, service, statistics
from bellnote.quizzes.errors import QuestionNotFoundError
from bellnote.quizzes.models import AttemptResult, Quiz, WrongItemStatus
from bellnote.quizzes.schemas import (
    AttemptItem,
    AttemptsInput,
    DecisionInput,
    GradedAttempts,
    LibraryName,
    ProgressSummary,
    QuizDetail,
    QuizInput,
    QuizSummary,
    ReportInput,
    Results,
    StandardStatItem,
    SubjectWrongCounts,
    WrongItemDetail,
    WrongItemFilter,
    WrongItemStatusInput,
)
from bellnote.schemas import Page
from bellnote.users.locking import WITH_STUDENT_LOCK

router = APIRouter(tags=["quizzes"])


async def get_own_quiz(quiz_id: UUID, student: CurrentStudent, session: DatabaseSession) -> Quiz:
    return await queries.get_quiz(session, student.id, quiz_id)


OwnQuiz = Annotated[Quiz, Depends(get_own_quiz)]


@router.post("/quizzes", status_code=status.HTTP_201_CREATED, dependencies=[WITH_STUDENT_LOCK])
async def create_quiz(
    body: QuizInput, student: CurrentStudent, session: DatabaseSession, adapters: AppAdapters
) -> QuizDetail:
    if body.note_id is None:
        quiz = await service.start_weak_quiz(session, adapters, student.id, body.question_count)
    else:
        quiz = await service.start_note_quiz(
            session, adapters, student.id, body.note_id, body.question_count
        )
    return await queries.present_quiz(session, quiz)


@router.get("/quizzes/unfinished")
async def list_unfinished_quizzes(
    student: CurrentStudent, session: DatabaseSession, now: CurrentTime
) -> Page[QuizSummary]:
    quizzes = await queries.list_unfinished_quizzes(session, student.id, now)
    return Page(items=[QuizSummary.model_validate(quiz) for quiz in quizzes])


@router.get("/quizzes/{quiz_id}")
async def get_quiz(quiz: OwnQuiz, session: DatabaseSession) -> QuizDetail:
    return await queries.present_quiz(session, quiz)


@router.delete(
    "/quizzes/{quiz_id}", status_code=status.HTTP_204_NO_CONTENT, dependencies=[WITH_STUDENT_LOCK]
)
async def delete_quiz(quiz: OwnQuiz, session: DatabaseSession) -> None:
    """Discard a quiz. Its questions and any recorded attempts remain."""
    await session.delete(quiz)


@router.post("/quizzes/{quiz_id}/retry", dependencies=[WITH_STUDENT_LOCK])
async def retry_quiz_preparation(
    quiz: OwnQuiz, session: DatabaseSession, adapters: AppAdapters
) -> QuizDetail:
    await service.retry_preparation(session, adapters, quiz)
    return await queries.present_quiz(session, quiz)


@router.get("/quizzes/{quiz_id}/results")
async def get_quiz_results(quiz: OwnQuiz, session: DatabaseSession) -> Results:
    return await results.get_quiz_results(session, quiz)


@router.post("/attempts")
async def create_attempts(
    body: AttemptsInput, student: CurrentStudent, session: DatabaseSession, adapters: AppAdapters
) -> GradedAttempts:
    """Without quizId and reviewDate, an answer to a notebook question is a notebook retry."""
    recorded = await attempts.submit_answers(session, adapters, student.id, body)
    recorded_ids = {attempt.question_id for attempt in recorded}
    return GradedAttempts(
        items=await results.present_attempts(session, recorded),
        skipped_question_ids=[
            answer.question_id for answer in body.answers if answer.question_id not in recorded_ids
        ],
    )


@router.put("/attempts/{attempt_id}/decision", dependencies=[WITH_STUDENT_LOCK])
async def decide_attempt(
    attempt_id: UUID, body: DecisionInput, student: CurrentStudent, session: DatabaseSession
) -> AttemptItem:
    """Decide a pending attempt. An attempt that is already decided is returned unchanged."""
    result = AttemptResult.CORRECT if body.is_correct else AttemptResult.WRONG
    attempt = await attempts.decide_attempt(session, student.id, attempt_id, result)
    items = await results.present_attempts(session, [attempt]) if attempt else []
    if not items:
        raise QuestionNotFoundError
    return items[0]


@router.put(
    "/questions/{question_id}/report",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[WITH_STUDENT_LOCK],
)
async def report_question(
    question_id: UUID, body: ReportInput, student: CurrentStudent, session: DatabaseSession
) -> None:
    await attempts.void_question(session, student.id, question_id, body.reason)


@router.get("/wrong-items")
async def list_wrong_items(
    student: CurrentStudent,
    session: DatabaseSession,
    page_request: Pagination,
    subject: LibraryName | None = None,
    status: WrongItemStatus | None = None,
) -> Page[WrongItemDetail]:
    item_filter = WrongItemFilter(subject=subject, status=status)
    return await notebook.list_wrong_items(session, student.id, item_filter, page_request)


@router.get("/wrong-items/subjects")
async def list_wrong_item_subjects(
    student: CurrentStudent, session: DatabaseSession
) -> Page[SubjectWrongCounts]:
    return Page(items=await notebook.count_wrong_items_by_subject(session, student.id))


@router.post(
    "/wrong-items/quizzes", status_code=status.HTTP_201_CREATED, dependencies=[WITH_STUDENT_LOCK]
)
async def create_retry_quiz(
    body: WrongItemFilter, student: CurrentStudent, session: DatabaseSession, now: CurrentTime
) -> QuizDetail:
    quiz = await notebook.start_retry_quiz(session, student.id, body, now)
    return await queries.present_quiz(session, quiz)


@router.put(
    "/wrong-items/{question_id}/status",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[WITH_STUDENT_LOCK],
)
async def set_wrong_item_status(
    question_id: UUID, body: WrongItemStatusInput, student: CurrentStudent, session: DatabaseSession
) -> None:
    await notebook.set_wrong_item_status(session, student.id, question_id, body.status)


@router.get("/standard-stats")
async def list_standard_stats(
    student: CurrentStudent, session: DatabaseSession, page_request: Pagination
) -> Page[StandardStatItem]:
    """List standards by ascending accuracy, those without enough data last."""
    return await statistics.list_standard_stats(session, student.id, page_request)


@router.get("/progress")
async def get_progress_summary(
    student: CurrentStudent, session: DatabaseSession
) -> ProgressSummary:
    return await statistics.get_progress_summary(session, student.id)
