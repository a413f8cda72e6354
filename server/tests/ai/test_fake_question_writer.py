import pytest

from bellnote.ai.questions import (
    GeneratedQuestion,
    QuestionsRequest,
    ShortAnswer,
    SolveRequest,
    SourceSection,
    UnsolvedQuestion,
)
from dev.fake_ai.questions import FakeQuestionWriter

SENTENCES = (
    "**소화계**는 음식물 속의 영양소를 흡수한다. **호흡계**는 공기 중의 산소를 받아들인다. "
    "**순환계**는 물질을 온몸의 세포로 운반한다. **배설계**는 노폐물을 몸 밖으로 내보낸다."
)
TABLE = "| Stage | Site |\n| --- | --- |\n| Glycolysis | Cytoplasm |\n| Krebs cycle | Matrix |"
FLOW = "Egg → Larva → Pupa → Adult"


async def write_questions(text: str) -> list[GeneratedQuestion]:
    section = SourceSection("Overview", text, {"code": "Statement"}, question_count=8)
    return await FakeQuestionWriter().write_questions(QuestionsRequest("과학", "몸", [section], []))


@pytest.mark.parametrize(
    ("text", "expected_answers"),
    [
        (SENTENCES, ["소화계", "호흡계", "물질을 온몸의 세포로 운반한다.", "배설계"]),
        (TABLE, ["Glycolysis – Cytoplasm"]),
        (FLOW, [FLOW]),
        ("**Mode**: The mode is the most frequent value of a sample.", ["mode"]),
        ("Green plants store the energy of sunlight.", ["sunlight"]),
    ],
)
async def test_answers_come_from_the_notes_own_text(text: str, expected_answers: list[str]) -> None:
    assert [question.answer for question in await write_questions(text)] == expected_answers


async def test_noun_is_the_answer_of_only_one_question() -> None:
    text = "Fry the onions slowly in butter. Brush the warm loaf with butter."

    answers = [question.answer for question in await write_questions(text)]

    assert answers.count("butter") == 1


async def test_distractors_are_the_notes_other_terms() -> None:
    question = next(item for item in await write_questions(SENTENCES) if item.type == "mcq")

    assert {question.answer, *question.distractors} == {"소화계", "호흡계", "순환계", "배설계"}


async def test_definitions_give_a_mix_of_question_types() -> None:
    questions = await write_questions(SENTENCES)

    assert [(question.type, question.stem.partition("\n")[0]) for question in questions[:3]] == [
        ("mcq", "다음에서 설명하는 것은?"),
        ("short", "다음에서 설명하는 것을 쓰세요."),
        ("mcq", "‘순환계’에 대한 설명으로 알맞은 것은?"),
    ]


async def test_section_without_terms_is_contrasted_with_the_other_sections() -> None:
    texts_by_heading = {
        "Benefits": "- Costs fall for small batches.",
        "Risks": "- Designs are easily copied.\n- Weapons can be made anywhere.",
    }
    sections = [
        SourceSection(heading, text, {"code": "Statement"}, question_count=1)
        for heading, text in texts_by_heading.items()
    ]

    question, *_ = await FakeQuestionWriter().write_questions(
        QuestionsRequest("Technology", "Printing", sections, [])
    )

    assert question.answer == "Costs fall for small batches."
    assert set(question.distractors) == {
        "Designs are easily copied.",
        "Weapons can be made anywhere.",
    }


async def test_distractors_of_a_year_are_nearby_years() -> None:
    [question] = await write_questions("삼부회가 베르사유에서 1789년에 열렸다.")

    assert sorted(question.distractors) == ["1786", "1792", "1795", "1798"]


async def test_notice_of_lost_formulas_gives_no_question() -> None:
    assert await write_questions("(Formulas on the original page: Variance, Covariance)") == []


async def test_solver_follows_the_note_that_it_is_given() -> None:
    question, *_ = await write_questions(SENTENCES)
    changed_text = SENTENCES.replace("소화계", "근육계")

    solutions = await FakeQuestionWriter().solve_questions(
        SolveRequest([f"# Overview\n\n{changed_text}"], [UnsolvedQuestion(question.stem, None)])
    )

    assert solutions == ["근육계"]


@pytest.mark.parametrize(
    ("model_answer", "response", "is_correct"),
    [
        ("간", "간에서", True),
        ("동화 작용", "이화 작용", False),
        ("chloroplast", "the chloroplastt", True),
        ("mitosis", "meiosis", False),
    ],
)
async def test_judge_allows_particles_and_typos_but_not_other_terms(
    model_answer: str, response: str, is_correct: bool
) -> None:
    answer = ShortAnswer("Stem", model_answer, response)

    assert await FakeQuestionWriter().judge_answers([answer]) == [is_correct]
