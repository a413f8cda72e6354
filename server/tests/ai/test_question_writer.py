import pytest

from bellnote.ai import questions
from bellnote.ai.errors import (
    AiError,
    AiInvalidOutputError,
    AiRefusedError,
    AiTruncatedOutputError,
    AiUnavailableError,
)
from bellnote.ai.questions import (
    ProviderQuestionWriter,
    QuestionsRequest,
    ShortAnswer,
    SolveRequest,
    SourceSection,
    UnsolvedQuestion,
)
from tests.ai import mock_provider as replies
from tests.ai.mock_provider import MockProvider, Reply, create_reply

SECTION = SourceSection("광합성", "광합성은 엽록체에서 일어난다.", {"[9과12-01]": "광합성"}, 1)
QUESTIONS_REQUEST = QuestionsRequest("과학", "식물과 에너지", [SECTION], ["잎은 왜 초록색인가?"])
QUESTION = {
    "section_index": 0,
    "standard_code": "[9과12-01]",
    "quote": SECTION.text,
    "type": "mcq",
    "stem": "광합성이 일어나는 곳은?",
    "answer": "엽록체",
    "distractors": ["액포", "핵"],
    "explanation": "엽록소가 빛을 흡수해요.",
}
SOLVE_REQUEST = SolveRequest([SECTION.text], [UnsolvedQuestion("어디인가?", ["핵", "엽록체"])])
SHORT_ANSWERS = [ShortAnswer("어디인가?", "엽록체", "chloroplast")]


def create_solution_reply(answer: str | None) -> Reply:
    return create_reply(
        {"solutions": [{"index": 0, "reasoning": "노트에 있다.", "answer": answer}]}
    )


VERDICT_REPLY = create_reply({"verdicts": [{"index": 0, "reasoning": "Same.", "is_correct": True}]})


@pytest.fixture
def writer(mock_provider: MockProvider) -> ProviderQuestionWriter:
    return ProviderQuestionWriter(mock_provider.provider)


async def test_questions_are_written_from_the_sections_and_earlier_stems(
    writer: ProviderQuestionWriter, mock_provider: MockProvider
) -> None:
    mock_provider.replies = [create_reply({"questions": [QUESTION]})]

    [question] = await writer.write_questions(QUESTIONS_REQUEST)

    [document] = mock_provider.requests[0].documents
    assert question.model_dump() == QUESTION
    assert document["sections"][0]["text"] == SECTION.text
    assert document["earlier_stems"] == QUESTIONS_REQUEST.earlier_stems


async def test_invalid_questions_are_requested_once_more(
    writer: ProviderQuestionWriter, mock_provider: MockProvider
) -> None:
    mock_provider.replies = [
        create_reply({"questions": [QUESTION | {"stem": " "}]}),
        create_reply({"questions": [QUESTION]}),
    ]

    [question] = await writer.write_questions(QUESTIONS_REQUEST)

    assert question.stem == QUESTION["stem"]


async def test_solver_receives_only_stems_and_choices(
    writer: ProviderQuestionWriter, mock_provider: MockProvider
) -> None:
    mock_provider.replies = [create_solution_reply("엽록체")]

    solutions = await writer.solve_questions(SOLVE_REQUEST)

    [document] = mock_provider.requests[0].documents
    assert solutions == ["엽록체"]
    assert set(document["questions"][0]) == {"index", "stem", "choices"}


async def test_solution_that_is_not_a_choice_is_requested_once_more(
    writer: ProviderQuestionWriter, mock_provider: MockProvider
) -> None:
    mock_provider.replies = [create_solution_reply("2번"), create_solution_reply(None)]

    assert await writer.solve_questions(SOLVE_REQUEST) == [None]


async def test_missing_verdict_is_requested_once_more(
    writer: ProviderQuestionWriter, mock_provider: MockProvider
) -> None:
    mock_provider.replies = [create_reply({"verdicts": []}), VERDICT_REPLY]

    assert await writer.judge_answers(SHORT_ANSWERS) == [True]


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        (replies.INVALID_REPLY, AiInvalidOutputError),
        (replies.TRUNCATED_REPLY, AiTruncatedOutputError),
        (replies.REFUSED_REPLY, AiRefusedError),
        (replies.RATE_LIMITED_REPLY, AiUnavailableError),
        (replies.SERVER_ERROR_REPLY, AiUnavailableError),
    ],
)
async def test_provider_failure_is_raised_by_writing_and_judging(
    writer: ProviderQuestionWriter,
    mock_provider: MockProvider,
    reply: Reply,
    expected_error: type[AiError],
) -> None:
    mock_provider.replies = [reply]

    with pytest.raises(expected_error):
        await writer.write_questions(QUESTIONS_REQUEST)
    with pytest.raises(expected_error):
        await writer.judge_answers(SHORT_ANSWERS)


async def test_stalled_provider_times_out_writing_and_judging(
    writer: ProviderQuestionWriter, mock_provider: MockProvider, monkeypatch: pytest.MonkeyPatch
) -> None:
    mock_provider.replies = [replies.STALLED_REPLY]
    monkeypatch.setattr(questions, "WRITE_TIMEOUT_SECONDS", 0.1)
    monkeypatch.setattr(questions, "JUDGE_TIMEOUT_SECONDS", 0.1)

    with pytest.raises(AiUnavailableError):
        await writer.write_questions(QUESTIONS_REQUEST)
    with pytest.raises(AiUnavailableError):
        await writer.judge_answers(SHORT_ANSWERS)
