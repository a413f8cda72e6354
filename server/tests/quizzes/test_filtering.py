from collections.abc import Awaitable, Callable

import pytest
from httpx import AsyncClient

from bellnote.ai.questions import GeneratedQuestion
from bellnote.notes.models import Note
from tests.fixture_types import RunJobs
from tests.quizzes.factories import Json, get_json, start_quiz
from tests.quizzes.question_writer import ControlledQuestionWriter

CountKept = Callable[..., Awaitable[int]]

VALID_FIELDS = {
    "section_index": 0,
    "type": "mcq",
    "stem": "Which of these fills the blank?\n\nThe _____ stores the genetic material of a cell.",
    "answer": "nucleus",
    "distractors": ["ribosome", "lysosome", "vacuole"],
    "quote": "The nucleus stores the genetic material of a cell.",
    "explanation": "It holds the chromosomes.",
}


@pytest.fixture
def count_kept(
    student_client: AsyncClient, note: Note, writer: ControlledQuestionWriter, run_jobs: RunJobs
) -> CountKept:
    """Makes the model write one question per set of overrides, and counts those in the quiz."""

    async def count(*overrides: Json) -> int:
        fields = VALID_FIELDS | {"standard_code": note.sections[0].standard_codes[0]}
        writer.scripted_questions = [GeneratedQuestion(**fields | changes) for changes in overrides]
        quiz = await start_quiz(student_client, note)
        await run_jobs()
        return len((await get_json(student_client, f"/quizzes/{quiz['id']}"))["questions"])

    return count


async def test_valid_question_is_kept(count_kept: CountKept) -> None:
    assert await count_kept({}) == 1


@pytest.mark.parametrize(
    "changes",
    [
        pytest.param({"quote": "The nucleus controls the cell."}, id="quote not in the note"),
        pytest.param({"quote": "Water crosses a membrane"}, id="quote of another section"),
        pytest.param({"distractors": ["ribosome", "ribo some", "vacuole"]}, id="equal choices"),
        pytest.param({"distractors": ["nucleus", "ribosome", "vacuole"]}, id="key as distractor"),
        pytest.param({"distractors": ["ribosome"]}, id="too few choices"),
        pytest.param({"standard_code": "[9과01-01]"}, id="unknown standard"),
        pytest.param({"section_index": 7}, id="unknown section"),
        pytest.param(
            {"answer": "ribosome", "distractors": ["nucleus", "lysosome", "vacuole"]},
            id="solver picks another choice",
        ),
        pytest.param({"type": "short", "answer": "ribosome"}, id="solver writes another term"),
        pytest.param({"stem": "Which organelle is the best?"}, id="solver finds no answer"),
    ],
)
async def test_faulty_question_is_discarded(count_kept: CountKept, changes: Json) -> None:
    assert await count_kept(changes) == 0


async def test_reworded_question_is_discarded_as_a_repeat(count_kept: CountKept) -> None:
    reworded = {"stem": "Name it.\n\nThe _____ stores the genetic material of a cell."}

    assert await count_kept({}, reworded) == 1


async def test_question_of_an_earlier_quiz_is_not_stored_again(count_kept: CountKept) -> None:
    await count_kept({})

    assert await count_kept({"stem": f"Again. {VALID_FIELDS['stem']}"}) == 1
