"""Notes, questions and API calls for the quiz and review tests. Each factory commits."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.notes.creation import SectionContent, create_note
from bellnote.notes.models import Note
from bellnote.quizzes.models import Question, QuestionType
from bellnote.standards.service import get_or_create_topic
from bellnote.users.models import User

Json = dict[str, Any]

CORRECT = "nucleus"
WRONG = "ribosome"
BODIES_BY_TOPIC = {
    "Organelles": (
        "The **nucleus** stores the genetic material of a cell. "
        "Proteins are assembled by the **ribosome** from amino acids. "
        "A **lysosome** digests worn-out parts of the cell. "
        "Light is captured in the **chloroplast** of a leaf cell. "
        "Water and salts are kept in the **vacuole** of a plant. "
        "Most ATP comes from the **mitochondrion** during respiration."
    ),
    "Transport": (
        "Particles spread down a gradient by **diffusion** without energy. "
        "Water crosses a membrane by **osmosis** towards the stronger solution. "
        "Large particles enter inside vesicles through **endocytosis** at the surface. "
        "Hormones leave a gland cell by **exocytosis** when signalled. "
        "Red blood cells burst in pure water, which is called **haemolysis** in medicine. "
        "A wilted leaf shows **plasmolysis** under the microscope."
    ),
}


async def create_study_note(
    session: AsyncSession,
    student: User,
    *,
    subject: str = "Biology",
    unit: str = "Cells",
    bodies_by_topic: dict[str, str] = BODIES_BY_TOPIC,
) -> Note:
    sections = [
        SectionContent(
            heading=topic,
            body=body,
            standard_codes=[await get_or_create_topic(session, student.id, subject, topic)],
            source_pages=[page],
        )
        for page, (topic, body) in enumerate(bodies_by_topic.items(), start=1)
    ]
    note = await create_note(
        session,
        user_id=student.id,
        subject=subject,
        unit=unit,
        title="Inside a cell",
        sections=sections,
        created_at=datetime.now(UTC),
    )
    await session.commit()
    return note


async def create_questions(
    session: AsyncSession,
    note: Note,
    count: int,
    *,
    section_index: int = 0,
    question_type: QuestionType = QuestionType.MCQ,
) -> list[Question]:
    """Store `count` questions whose answer is CORRECT."""
    section = note.sections[section_index]
    is_mcq = question_type is QuestionType.MCQ
    questions = [
        Question(
            user_id=note.user_id,
            note_id=note.id,
            section_id=section.id,
            standard_code=section.standard_codes[0],
            type=question_type,
            stem=f"Where is DNA kept? ({uuid4().hex})",
            choices=[CORRECT, WRONG, "lysosome", "vacuole", "chloroplast"] if is_mcq else None,
            answer=CORRECT,
            explanation="The nucleus holds the chromosomes.",
            quote=section.body.split(". ")[0],
        )
        for _ in range(count)
    ]
    session.add_all(questions)
    await session.commit()
    return questions


async def get_json(client: AsyncClient, path: str, **params: object) -> Json:
    return (await client.get(path, params=params)).raise_for_status().json()


async def get_items(client: AsyncClient, path: str, **params: object) -> list[Json]:
    return (await get_json(client, path, **params))["items"]


async def start_quiz(client: AsyncClient, note: Note, question_count: int = 5) -> Json:
    body = {"noteId": str(note.id), "questionCount": question_count}
    return (await client.post("/quizzes", json=body)).raise_for_status().json()


def build_answers(question_ids: Sequence[object], responses: Sequence[str]) -> list[Json]:
    return [
        {"questionId": str(question_id), "response": response}
        for question_id, response in zip(question_ids, responses, strict=True)
    ]


def get_question_ids(quiz: Json) -> list[str]:
    return [question["id"] for question in quiz["questions"]]


async def answer_quiz(client: AsyncClient, quiz: Json, responses: Sequence[str]) -> list[Json]:
    body = {"quizId": quiz["id"], "answers": build_answers(get_question_ids(quiz), responses)}
    return (await client.post("/attempts", json=body)).raise_for_status().json()["items"]


async def answer_questions(
    client: AsyncClient, questions: Sequence[Question], responses: Sequence[str], **fields: str
) -> list[Json]:
    body = {"answers": build_answers([question.id for question in questions], responses), **fields}
    return (await client.post("/attempts", json=body)).raise_for_status().json()["items"]


async def get_stat_counts(client: AsyncClient) -> list[tuple[int, int]]:
    return [(stat["correct"], stat["total"]) for stat in await get_items(client, "/standard-stats")]
