"""Drafts questions about the definitions, terms and quantities in sentences."""

import zlib
from collections.abc import Iterator
from dataclasses import dataclass

from dev.fake_ai import note_facts
from dev.fake_ai.distractors import match_case, rank_statements, rank_terms, vary_quantity
from dev.fake_ai.note_facts import Definition, SectionFacts, remove_bold
from dev.fake_ai.question_drafts import (
    MAX_CHOICE_LENGTH,
    MIN_DISTRACTOR_COUNT,
    Draft,
    format_template,
)

BLANK = "_____"
# The definitions of a note are asked about in these ways in turn.
DEFINITION_TEMPLATE_NAMES = ["choose_term", "write_term", "describe"]
SHORT_ANSWER_INTERVAL = 3
# Three Hangul syllables or nine letters. A shorter noun has too many synonyms to be typed.
MIN_KEY_NOUN_BYTES = 9
MAX_SHORT_ANSWER_WORD_COUNT = 2
MIN_CONTEXT_LENGTH = 12
MAX_NOUN_FREQUENCY = 5


@dataclass(frozen=True)
class Vocabulary:
    """What the whole note offers as distractors."""

    sentences_by_bold_term: dict[str, str]
    definitions_by_sentence: dict[str, Definition]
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
        if not note_facts.find_bold_terms(sentence) and (noun := next(candidates, None)):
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
    definitions_by_sentence = {
        sentence: definition
        for sentence in sentences
        if (definition := note_facts.find_definition(sentence))
    }
    return Vocabulary(
        sentences_by_bold_term, definitions_by_sentence, nouns, assign_nouns(sentences, nouns)
    )


def can_type(term: str) -> bool:
    return len(term.split()) <= MAX_SHORT_ANSWER_WORD_COUNT and "(" not in term


def draft_definition_question(sentence: str, vocabulary: Vocabulary, section_text: str) -> Draft:
    definitions = list(vocabulary.definitions_by_sentence.values())
    definition = vocabulary.definitions_by_sentence[sentence]
    term, description = definition.term, definition.description
    name = DEFINITION_TEMPLATE_NAMES[definitions.index(definition) % len(DEFINITION_TEMPLATE_NAMES)]

    if name == "describe" and len(description) <= MAX_CHOICE_LENGTH:
        descriptions = [
            other.description
            for other in definitions
            if other.term != term and len(other.description) <= MAX_CHOICE_LENGTH
        ]
        distractors = rank_statements(description, descriptions)
        if len(distractors) >= MIN_DISTRACTOR_COUNT:
            stem = format_template(name, sentence, term)
            return Draft(stem, description, distractors, sentence, sentence)

    terms = rank_terms(
        term, vocabulary.sentences_by_bold_term, sentence, section_text, fills_blank=False
    )
    if len(terms) < MIN_DISTRACTOR_COUNT or (name == "write_term" and can_type(term)):
        stem = f"{format_template('write_term', sentence)}\n\n{description}"
        return Draft(stem, term, [], sentence, sentence)
    stem = f"{format_template('choose_term', sentence)}\n\n{description}"
    contrast = format_template("contrast", sentence, vocabulary.sentences_by_bold_term[terms[0]])
    distractors = [match_case(other, term) for other in terms]
    return Draft(stem, term, distractors, sentence, f"{sentence}\n\n{contrast}")


def draft_cloze(sentence: str, answer: str, distractors: list[str], contrast: str) -> Draft:
    is_key_term = f"**{answer}**" in sentence or len(answer.encode()) >= MIN_KEY_NOUN_BYTES
    is_selected = zlib.crc32(f"{sentence}{answer}".encode()) % SHORT_ANSWER_INTERVAL == 0
    is_short = len(distractors) < MIN_DISTRACTOR_COUNT or (
        is_selected and is_key_term and can_type(answer)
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


def draft_sentence_questions(
    sentence: str, vocabulary: Vocabulary, section_text: str
) -> Iterator[Draft]:
    """Ask about the sentence's definition, bold terms and quantities, or else one of its nouns."""
    bold_terms = note_facts.find_bold_terms(sentence)
    if definition := vocabulary.definitions_by_sentence.get(sentence):
        yield draft_definition_question(sentence, vocabulary, section_text)
    for term in bold_terms:
        if can_blank(sentence, term) and not (definition and definition.term == term):
            terms = vocabulary.sentences_by_bold_term
            distractors = rank_terms(term, terms, sentence, section_text, fills_blank=True)
            contrast = terms[distractors[0]] if distractors else ""
            yield draft_cloze(sentence, term, distractors, contrast)
    for quantity in note_facts.find_quantities(sentence)[:1]:
        if can_blank(sentence, quantity) and not any(quantity in term for term in bold_terms):
            yield draft_cloze(sentence, quantity, vary_quantity(quantity), "")
    if noun := vocabulary.nouns_by_sentence.get(sentence):
        distractors = rank_terms(noun, vocabulary.nouns, sentence, section_text, fills_blank=True)
        yield draft_cloze(sentence, noun, distractors, "")
