"""Turns a section's sentences, tables and flows into questions."""

import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from difflib import SequenceMatcher
from itertools import islice, permutations, zip_longest

from dev.fake_ai import note_facts
from dev.fake_ai.note_facts import FLOW_SEPARATOR, SectionFacts, Table, remove_bold
from dev.fake_ai.text import HANGUL, is_korean

BLANK = "_____"
PAIR_SEPARATOR = " – "
MIN_DISTRACTOR_COUNT = 2
MAX_DISTRACTOR_COUNT = 4
SHORT_ANSWER_INTERVAL = 4
MAX_SHORT_ANSWER_WORD_COUNT = 2
MAX_ORDERED_FLOW_LENGTH = 100
MAX_CHOICE_LENGTH = 140
MIN_CONTEXT_LENGTH = 12
MAX_NOUN_FREQUENCY = 5
HANGUL_FINAL_COUNT = 28

# Each entry is (English, Korean).
TEMPLATES = {
    "choose": ("Which of these fills the blank?", "빈칸에 들어갈 말로 알맞은 것은?"),
    "write": ("Write the term that fills the blank.", "빈칸에 들어갈 말을 쓰세요."),
    "contrast": ("Don't mix it up with this: {0}", "헷갈리기 쉬운 내용도 함께 봐요. {0}"),
    "cell": ("For ‘{0}’, what belongs under ‘{1}’?", "‘{0}’의 ‘{1}’에 해당하는 것은?"),
    "pair": ("Which ‘{1}’ pair is correct? ({0})", "{0}에서 ‘{1}’의 짝으로 알맞은 것은?"),
    "column": ("Compare them by {0}.\n\n{1}", "‘{0}’ 기준으로 비교해 봐요.\n\n{1}"),
    "order": ("Which order is correct? ({0})", "‘{0}’의 순서로 알맞은 것은?"),
    "next": ("What comes right after ‘{1}’? ({0})", "{0}에서 ‘{1}’ 바로 다음 단계는?"),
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


@dataclass(frozen=True)
class Vocabulary:
    """What the whole note offers as distractors."""

    sentences_by_bold_term: dict[str, str]
    # The longest first, since those tend to be the subject's own terms.
    nouns: list[str]
    # The noun to blank in each sentence that has no bold term.
    nouns_by_sentence: dict[str, str]


def assign_nouns(sentences: list[str], nouns: list[str]) -> dict[str, str]:
    """Use each noun once, skipping bold terms and nouns frequent enough to be guessed."""
    text = " ".join(sentences)
    unused_nouns = [
        noun
        for noun in nouns
        if text.count(noun) <= MAX_NOUN_FREQUENCY and f"**{noun}**" not in text
    ]
    nouns_by_sentence: dict[str, str] = {}
    for sentence in sentences:
        candidates = (
            noun
            for noun in unused_nouns
            if note_facts.contains_noun(sentence, noun) and can_blank(sentence, noun)
        )
        if not list_blankable_terms(sentence) and (noun := next(candidates, None)):
            nouns_by_sentence[sentence] = noun
            unused_nouns.remove(noun)
    return nouns_by_sentence


def build_vocabulary(sections: list[SectionFacts]) -> Vocabulary:
    sentences = [sentence for section in sections for sentence in section.sentences]
    nouns = sorted(dict.fromkeys(note_facts.find_nouns(" ".join(sentences))), key=len, reverse=True)
    sentences_by_bold_term = {
        term: sentence
        for sentence in reversed(sentences)
        for term in note_facts.find_bold_terms(sentence)
    }
    return Vocabulary(sentences_by_bold_term, nouns, assign_nouns(sentences, nouns))


def format_template(name: str, language_sample: str, *values: str) -> str:
    return TEMPLATES[name][is_korean(language_sample)].format(*values)


def get_shape(term: str) -> tuple[bool, ...]:
    """Return the traits by which the words around a blank would rule `term` out."""
    ends_in_hangul = HANGUL.match(term[-1]) is not None
    has_final_consonant = ends_in_hangul and (ord(term[-1]) - ord("가")) % HANGUL_FINAL_COUNT > 0
    return term[0].isdigit(), has_final_consonant, term.endswith("s"), term[0].lower() in "aeiou"


def match_case(term: str, answer: str) -> str:
    is_proper_name = "’" in term
    if is_proper_name or term[1:] != term[1:].lower() or answer[1:] != answer[1:].lower():
        return term
    return (term[0].upper() if answer[0].isupper() else term[0].lower()) + term[1:]


def rank_distractors(answer: str, terms: list[str], sentence: str, section_text: str) -> list[str]:
    """Prefer terms of the same section that look like `answer` and fit the blank's grammar."""

    def score_term(term: str) -> float:
        fits_grammar = get_shape(term) == get_shape(answer)
        similarity = SequenceMatcher(a=term, b=answer).ratio()
        length_difference = abs(len(term) - len(answer)) / max(len(term), len(answer))
        return 2 * fits_grammar + (term in section_text) + similarity - length_difference

    candidates = {
        term.casefold(): term
        for term in terms
        if term.casefold() not in sentence.casefold()
        and answer.casefold() not in term.casefold()
        and term[0].isdigit() == answer[0].isdigit()
    }
    return sorted(candidates.values(), key=score_term, reverse=True)[:MAX_DISTRACTOR_COUNT]


def vary_quantity(quantity: str) -> list[str]:
    value = int(quantity)
    step = 2 if value in range(1900, 2100) else max(1, value // 4)
    # The offset moves the answer away from the middle of the range.
    offset = value % 3
    values = [value + step * (index - offset) for index in range(MAX_DISTRACTOR_COUNT + 1)]
    return [str(other) for other in values if other > 0 and other != value]


def draft_cloze(sentence: str, answer: str, distractors: list[str], contrast: str) -> Draft:
    is_short = len(distractors) < MIN_DISTRACTOR_COUNT or (
        zlib.crc32(f"{sentence}{answer}".encode()) % SHORT_ANSWER_INTERVAL == 0
        and len(answer.split()) <= MAX_SHORT_ANSWER_WORD_COUNT
        and f"**{answer}**" in sentence
    )
    plain = remove_bold(sentence)
    explanation = plain.replace(answer, f"**{answer}**")
    if contrast and not is_short:
        explanation += "\n\n" + format_template("contrast", sentence, contrast)
    prompt = format_template("write" if is_short else "choose", sentence)
    return Draft(
        stem=f"{prompt}\n\n{plain.replace(answer, BLANK)}",
        answer=answer,
        distractors=[] if is_short else [match_case(term, answer) for term in distractors],
        quote=sentence,
        explanation=explanation,
    )


def can_blank(sentence: str, term: str) -> bool:
    plain = remove_bold(sentence)
    occurs_once = plain.casefold().count(term.casefold()) == 1
    return occurs_once and len(plain) - len(term) >= MIN_CONTEXT_LENGTH


def list_blankable_terms(sentence: str) -> list[str]:
    return [term for term in note_facts.find_bold_terms(sentence) if can_blank(sentence, term)]


def draft_sentence_questions(
    sentence: str, vocabulary: Vocabulary, section_text: str
) -> Iterator[Draft]:
    """Blank the sentence's bold terms and quantities, or failing those one of its nouns."""
    bold_terms = list_blankable_terms(sentence)
    for term in bold_terms:
        terms = list(vocabulary.sentences_by_bold_term)
        distractors = rank_distractors(term, terms, sentence, section_text)
        contrast = vocabulary.sentences_by_bold_term[distractors[0]] if distractors else ""
        yield draft_cloze(sentence, term, distractors, contrast)
    for quantity in note_facts.find_quantities(sentence)[:1]:
        if can_blank(sentence, quantity) and not any(quantity in term for term in bold_terms):
            yield draft_cloze(sentence, quantity, vary_quantity(quantity), "")
    if noun := vocabulary.nouns_by_sentence.get(sentence):
        distractors = rank_distractors(noun, vocabulary.nouns, sentence, section_text)
        yield draft_cloze(sentence, noun, distractors, "")


def draft_table_questions(table: Table, heading: str) -> Iterator[Draft]:
    for column, header in list(enumerate(table.headers))[1:]:
        pairs = [(row[0], row[column]) for row in table.rows]
        values = list(dict.fromkeys(value for _, value in pairs))
        if len(values) < 2 or any(len("".join(pair)) > MAX_CHOICE_LENGTH for pair in pairs):
            continue
        row = table.rows[(column - 1) % len(table.rows)]
        sample = " ".join([heading, *row])
        summary = "\n".join(f"- **{name}**: {value}" for name, value in pairs[:6])
        explanation = format_template("column", sample, header, summary)
        if column > 1 and len(values) > MIN_DISTRACTOR_COUNT:
            stem = format_template("cell", sample, row[0], header)
            answer = row[column]
            distractors = [value for value in values if value != answer]
        else:
            stem = format_template("pair", sample, heading, f"{table.headers[0]} – {header}")
            answer = PAIR_SEPARATOR.join((row[0], row[column]))
            distractors = [
                PAIR_SEPARATOR.join((name, value))
                for value in values
                for name in dict(pairs)
                if (name, value) not in pairs
            ]
        yield Draft(stem, answer, distractors[:MAX_DISTRACTOR_COUNT], " | ".join(row), explanation)


def draft_flow_questions(steps: list[str], heading: str) -> Iterator[Draft]:
    flow = FLOW_SEPARATOR.join(steps)
    explanation = format_template("flow", flow, flow)
    if len(flow) <= MAX_ORDERED_FLOW_LENGTH:
        orders = islice(permutations(steps), 1, MAX_DISTRACTOR_COUNT + 1)
        distractors = [FLOW_SEPARATOR.join(order) for order in orders]
        yield Draft(format_template("order", flow, heading), flow, distractors, flow, explanation)
    elif max(map(len, steps)) <= MAX_CHOICE_LENGTH:
        distractors = [steps[0], *steps[3:]][:MAX_DISTRACTOR_COUNT]
        stem = format_template("next", flow, heading, steps[1])
        yield Draft(stem, steps[2], distractors, FLOW_SEPARATOR.join(steps[1:3]), explanation)


def draft_questions(facts: SectionFacts, heading: str, vocabulary: Vocabulary) -> list[Draft]:
    """Return one question per fact before a second about any, which could give the first away."""
    section_text = " ".join(facts.sentences)
    sentences = sorted(facts.sentences, key=lambda sentence: "**" not in sentence)
    groups = [
        *(draft_table_questions(table, heading) for table in facts.tables),
        *(draft_flow_questions(steps, heading) for steps in facts.flows),
        *(draft_sentence_questions(sentence, vocabulary, section_text) for sentence in sentences),
    ]
    return [draft for drafts in zip_longest(*groups) for draft in drafts if draft]
