"""Tutors from the linked note's own sentences, and solves linear equations."""

import asyncio
import logging
import re
from dataclasses import dataclass, replace
from fractions import Fraction

from bellnote.ai.schemas import LANGUAGE_NAMES
from bellnote.ai.tutor import MissedQuestion, ProblemAnalysis, TutorDraft, TutorRequest
from bellnote.tutor.context import detect_language
from bellnote.tutor.hints import REQUIRED_HINT_COUNT
from dev.fake_ai.ocr import OcrUnavailableError, recognize_text
from dev.fake_ai.text import measure_overlap, split_sentences, translate

logger = logging.getLogger(__name__)

TERM = r"(?:\d{1,9}(?:\.\d{1,9})?x?|x)"
SIDE = rf"-?{TERM}(?:\s*[+-]\s*{TERM})*"
EQUATION = re.compile(rf"(?<![\d.^*/(a-z])({SIDE})\s*=\s*({SIDE})(?![\d^*/(a-z²])")
PROBLEM_REQUEST = re.compile(
    r"풀어|구하|구해|문제|정답|답[은이을]|_{2,}|solve|find|which|answer", re.I
)
FOLLOW_UP = re.compile(r"힌트|모르|답|어려|다음|hint|know|answer|stuck|tell me|next|^\W*\d", re.I)
ANSWER_REQUEST = re.compile(r"답|알려|answer|tell me|solution", re.I)
KEY_TERM = re.compile(r"\*\*(.+?)\*\*")
NOUN = re.compile(r"[A-Za-z]{2,}|[가-힣]{2,}?(?=(?:이며|이다|에서|으로|[은는이가을를의에])?\b)")
BLANK = "⬜⬜"
MAX_TITLE_LENGTH = 40
NO_SOURCE_TEXTS = (
    "개발용 튜터는 연결된 노트의 내용과 일차방정식만 도와줄 수 있어요. "
    "노트에서 **튜터에게 묻기**를 누르거나, 노트에 나온 낱말로 물어봐 주세요.",
    "The development tutor only knows the linked note and linear equations. "
    "Tap **Ask tutor** in a note, and use the note's own words.",
)


@dataclass(frozen=True)
class Lesson:
    title: str
    answer: str
    hints: tuple[str, str]
    solution: str


@dataclass(frozen=True)
class NoteSentence:
    heading: str
    text: str


class FakeTutor:
    async def draft_reply(self, request: TutorRequest) -> TutorDraft:
        if language := detect_language(request.text):
            request = replace(request, student_language=LANGUAGE_NAMES[language])
        return await asyncio.to_thread(draft_reply, request)


def draft_reply(request: TutorRequest) -> TutorDraft:
    message = f"{request.text} {read_photo(request)}".strip()
    index = find_known_problem(request, message)
    statement = message[:2000] if index is None else request.problems[index].statement
    lesson = create_equation_lesson(statement, request.student_language)
    is_problem = index is not None or PROBLEM_REQUEST.search(message) or request.photo
    if lesson is None and is_problem and request.missed_question is None:
        lesson = create_note_lesson(request, statement)
    if lesson is None:
        title, text = explain(request, message)
        return TutorDraft(needs_support=False, problem=None, text=text, thread_title=title)

    hint_count = 0 if index is None else request.problems[index].hint_count
    gives_answer = hint_count >= REQUIRED_HINT_COUNT
    return TutorDraft(
        needs_support=False,
        problem=ProblemAnalysis(
            known_problem_index=index,
            statement=statement,
            final_answer=lesson.answer,
            final_answer_variants=[],
            student_asks_for_answer=bool(ANSWER_REQUEST.search(message)),
        ),
        text=lesson.solution if gives_answer else lesson.hints[hint_count],
        thread_title=lesson.title,
    )


def read_photo(request: TutorRequest) -> str:
    if request.photo is None:
        return ""
    try:
        return recognize_text(request.photo)
    except OcrUnavailableError:
        logger.warning("Install Tesseract with its Korean data to let the fake tutor read photos")
        return ""


def find_known_problem(request: TutorRequest, message: str) -> int | None:
    is_new = EQUATION.search(message) or request.photo or len(message) > 40
    if request.problems and FOLLOW_UP.search(message) and not is_new:
        return len(request.problems) - 1
    return None


def parse_side(side: str) -> tuple[Fraction, Fraction]:
    """Return the coefficient of x and the constant."""
    terms = re.findall(rf"[+-]?{TERM}", side.replace(" ", ""))
    coefficients = [re.sub(r"(?<!\d)x", "1", term).rstrip("x") for term in terms if "x" in term]
    constants = [term for term in terms if "x" not in term]
    return sum(map(Fraction, coefficients), Fraction()), sum(map(Fraction, constants), Fraction())


def create_equation_lesson(statement: str, language: str) -> Lesson | None:
    equation = EQUATION.search(statement)
    if equation is None or re.search(r"[\^²]", statement):
        return None
    (left_slope, left_constant), (right_slope, right_constant) = map(parse_side, equation.groups())
    slope, constant = left_slope - right_slope, right_constant - left_constant
    if slope == 0:
        return None
    answer = f"x = {constant / slope}"
    first_hint = (
        f"${equation[0]}$에서 $x$만 한쪽에 남기는 것이 목표예요. 등식은 **양변에 같은 수를 "
        "더하거나 빼도** 성립해요.\n\n어떤 항부터 옮기면 좋을까요?",
        f"The goal is to get $x$ alone in ${equation[0]}$. An equation stays true when you "
        "**add or subtract the same amount on both sides**.\n\nWhich term would you move first?",
    )
    second_hint = (
        "$x$가 있는 항은 왼쪽으로, 상수항은 오른쪽으로 **이항**해서 $ax = b$ 꼴로 정리해 보세요. "
        "이항하면 부호가 바뀌어요.\n\n그다음에는 양변을 무엇으로 나누어야 할까요?",
        "Move the $x$ terms to the left and the constants to the right, **changing their signs**, "
        "to get the form $ax = b$.\n\nWhat do you divide both sides by after that?",
    )
    solution = (
        f"이항해서 정리하면 ${slope}x = {constant}$, 양변을 계수로 나누면\n\n$${answer}$$",
        f"Collecting the terms gives ${slope}x = {constant}$. Divide both sides:\n\n$${answer}$$",
    )
    return Lesson(
        title=translate(("일차방정식 풀이", "Solving a linear equation"), language),
        answer=answer,
        hints=(translate(first_hint, language), translate(second_hint, language)),
        solution=translate(solution, language),
    )


def rank_sentences(request: TutorRequest, query: str) -> list[NoteSentence]:
    """Return the note's sentences that share terms with `query` or the quote, closest first."""
    scores = {
        NoteSentence(excerpt.heading, sentence): measure_overlap(query, sentence)
        + measure_overlap(request.quote or "", sentence)
        + measure_overlap(query, excerpt.heading) / 2
        for excerpt in request.note_excerpts
        for line in excerpt.text.splitlines()
        if " | " not in line
        for sentence in split_sentences(re.sub(r"^\s*(?:[-*]|\d+\.) ", "", line))
    }
    return sorted((item for item in scores if scores[item] > 0), key=lambda item: -scores[item])


def create_note_lesson(request: TutorRequest, statement: str) -> Lesson | None:
    sentences = rank_sentences(request, statement)
    if not sentences:
        return None
    sentence, language = sentences[0], request.student_language
    candidates = KEY_TERM.findall(sentence.text) + sorted(
        NOUN.findall(sentence.text), key=len, reverse=True
    )
    answer = next((term for term in candidates if measure_overlap(term, statement) == 0), None)
    if answer is None:
        return None
    heading, masked = (text.replace(answer, BLANK) for text in (sentence.heading, sentence.text))
    first_hint = (
        f"노트의 **{heading}** 부분에 단서가 있어요. 문제와 이어지는 문장을 찾을 수 있나요?",
        f"There is a clue under **{heading}** in your note. Which sentence fits the problem?",
    )
    second_hint = (
        f"노트의 이 문장을 보세요.\n\n> {masked}\n\n빈칸에는 무엇이 들어갈까요?",
        f"Look at this sentence from your note.\n\n> {masked}\n\nWhat goes in the blank?",
    )
    solution = (
        f"답은 **{answer}**, 근거는 노트의 이 문장이에요.\n\n> {sentence.text}",
        f"The answer is **{answer}**. Your note says:\n\n> {sentence.text}",
    )
    return Lesson(
        title=sentence.heading,
        answer=answer,
        hints=(translate(first_hint, language), translate(second_hint, language)),
        solution=translate(solution, language),
    )


def explain(request: TutorRequest, message: str) -> tuple[str, str]:
    """Return a thread title and an explanation."""
    language = request.student_language
    question = request.missed_question
    sentences = rank_sentences(request, f"{message} {question.stem}" if question else message)
    if not sentences and request.note_excerpts:
        sentences = rank_sentences(request, request.note_excerpts[0].heading)
    paragraphs = [explain_miss(question, language)] if question else []
    if sentences:
        heading = sentences[0].heading
        related = [sentence.text for sentence in sentences if sentence.heading == heading][:3]
        introduction = (
            f"노트의 **{heading}** 부분에서 이렇게 설명해요.",
            f"Your note explains it under **{heading}**:",
        )
        paragraphs += [translate(introduction, language), "\n".join(f"- {s}" for s in related)]
    title = sentences[0].heading if sentences else message[:MAX_TITLE_LENGTH]
    default_title = translate(("사진 질문", "Photo question"), language)
    return title or default_title, "\n\n".join(paragraphs) or translate(NO_SOURCE_TEXTS, language)


def explain_miss(question: MissedQuestion, language: str) -> str:
    texts = (
        f"내가 쓴 답은 ‘{question.student_response}’, 정답은 **{question.answer}**.",
        f"You answered “{question.student_response}”, and the answer is **{question.answer}**.",
    )
    return f"{translate(texts, language)} {question.explanation}"
