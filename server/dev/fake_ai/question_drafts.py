"""The wording of the questions, and the form in which each kind is drafted."""

from dataclasses import dataclass

from dev.fake_ai.text import is_korean

MIN_DISTRACTOR_COUNT = 2
MAX_DISTRACTOR_COUNT = 4
MAX_CHOICE_LENGTH = 140

# Each entry is (English, Korean).
TEMPLATES = {
    "choose": ("Which of these fills the blank?", "빈칸에 들어갈 말로 알맞은 것은?"),
    "write": ("Write the term that fills the blank.", "빈칸에 들어갈 말을 쓰세요."),
    "choose_term": ("Which term does this describe?", "다음에서 설명하는 것은?"),
    "write_term": ("Write the term that this describes.", "다음에서 설명하는 것을 쓰세요."),
    "describe": ("Which of these describes ‘{0}’?", "‘{0}’에 대한 설명으로 알맞은 것은?"),
    "point": ("Which of these is a point under ‘{0}’?", "‘{0}’에 해당하는 내용은?"),
    "point_source": (
        "The other choices are from other sections.",
        "나머지는 다른 항목의 내용이에요.",
    ),
    "contrast": ("Don't mix it up with this: {0}", "헷갈리기 쉬운 내용도 함께 봐요. {0}"),
    "cell": ("For ‘{0}’, what belongs under ‘{1}’?", "‘{0}’의 ‘{1}’에 해당하는 것은?"),
    "pair": ("Which ‘{1}’ pair is correct? ({0})", "‘{1}’의 짝으로 알맞은 것은? ({0})"),
    "column": ("Compare them by {0}.\n\n{1}", "‘{0}’ 기준으로 비교해 봐요.\n\n{1}"),
    "order": ("Which order is correct? ({0})", "‘{0}’의 순서로 알맞은 것은?"),
    "next": ("What comes right after ‘{1}’? ({0})", "‘{1}’ 바로 다음 단계는? ({0})"),
    "flow": ("The order is {0}.", "{0} 순서로 진행돼요."),
}


@dataclass(frozen=True)
class Draft:
    stem: str
    answer: str
    # Empty for a short-answer question.
    distractors: list[str]
    quote: str
    explanation: str


def format_template(name: str, language_sample: str, *values: str) -> str:
    return TEMPLATES[name][is_korean(language_sample)].format(*values)
