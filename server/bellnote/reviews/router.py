from datetime import date, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, status

from bellnote.adapters import AppAdapters, CurrentTime
from bellnote.auth.dependencies import CurrentStudent
from bellnote.clock import get_school_date
from bellnote.database import DatabaseSession
from bellnote.quizzes.queries import present_quiz
from bellnote.quizzes.results import build_results
from bellnote.quizzes.schemas import LibraryName, QuizDetail, Results, StudyDate
from bellnote.reviews import daily_review, exams, readiness
from bellnote.reviews.models import Exam
from bellnote.reviews.schemas import DailyReview, ExamInput, ExamItem, ExamQuizInput, UnitReadiness
from bellnote.schemas import Page
from bellnote.timetable.days import list_class_subjects
from bellnote.users.locking import WITH_STUDENT_LOCK

router = APIRouter(tags=["reviews"])


async def get_student_date(now: CurrentTime, date: StudyDate | None = None) -> date:
    return date or get_school_date(now)


async def get_own_exam(exam_id: UUID, student: CurrentStudent, session: DatabaseSession) -> Exam:
    return await exams.get_exam(session, student.id, exam_id)


StudentDate = Annotated[date, Depends(get_student_date)]
OwnExam = Annotated[Exam, Depends(get_own_exam)]


@router.get("/reviews/today")
async def get_daily_review(
    student: CurrentStudent,
    session: DatabaseSession,
    day: StudentDate,
    tomorrow_subjects: Annotated[
        list[LibraryName] | None, Query(alias="tomorrowSubject", max_length=20)
    ] = None,
) -> DailyReview:
    """The phone sends tomorrow's subjects with electives; the default is the class timetable."""
    subjects = tomorrow_subjects or await list_class_subjects(
        session, student, day + timedelta(days=1)
    )
    return await daily_review.get_daily_review(session, student.id, day, subjects)


@router.get("/reviews/results")
async def get_review_results(
    student: CurrentStudent, session: DatabaseSession, day: StudentDate
) -> Results:
    attempts = await daily_review.list_review_attempts(session, student.id, day)
    return await build_results(session, student.id, attempts)


@router.get("/exams")
async def list_exams(
    student: CurrentStudent, session: DatabaseSession, day: StudentDate
) -> Page[ExamItem]:
    return Page(items=await exams.list_exams(session, student, day))


@router.put(
    "/exams/{exam_id}", status_code=status.HTTP_204_NO_CONTENT, dependencies=[WITH_STUDENT_LOCK]
)
async def save_exam(
    exam_id: UUID, body: ExamInput, student: CurrentStudent, session: DatabaseSession
) -> None:
    """Add or replace an exam. Under the ID of a calendar exam, this saves its plan."""
    await exams.save_exam(session, student.id, exam_id, body)


@router.delete(
    "/exams/{exam_id}", status_code=status.HTTP_204_NO_CONTENT, dependencies=[WITH_STUDENT_LOCK]
)
async def delete_exam(exam: OwnExam, session: DatabaseSession) -> None:
    await session.delete(exam)


@router.get("/exams/{exam_id}/units")
async def list_unit_readiness(exam: OwnExam, session: DatabaseSession) -> Page[UnitReadiness]:
    return Page(items=await readiness.list_unit_readiness(session, exam))


@router.post(
    "/exams/{exam_id}/quizzes",
    status_code=status.HTTP_201_CREATED,
    dependencies=[WITH_STUDENT_LOCK],
)
async def create_exam_quiz(
    body: ExamQuizInput,
    exam: OwnExam,
    session: DatabaseSession,
    adapters: AppAdapters,
    day: StudentDate,
) -> QuizDetail:
    quiz = await readiness.start_exam_quiz(session, adapters, exam, body, day)
    return await present_quiz(session, quiz)
