"""Drafts questions about a section's tables, flows and heading."""

from collections.abc import Iterator
from itertools import islice, permutations

from dev.fake_ai.distractors import rank_statements
from dev.fake_ai.note_facts import FLOW_SEPARATOR, SectionFacts, Table, remove_bold
from dev.fake_ai.question_drafts import (
    MAX_CHOICE_LENGTH,
    MAX_DISTRACTOR_COUNT,
    MIN_DISTRACTOR_COUNT,
    Draft,
    format_template,
)

PAIR_SEPARATOR = " – "
MAX_ORDERED_FLOW_LENGTH = 100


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
        if len(values) > MIN_DISTRACTOR_COUNT:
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


def list_points(section: SectionFacts) -> list[str]:
    return [remove_bold(text) for text in section.sentences if len(text) <= MAX_CHOICE_LENGTH]


def draft_heading_questions(section: SectionFacts, sections: list[SectionFacts]) -> Iterator[Draft]:
    """For a section without key terms, ask which of the note's points belongs to it."""
    points = list_points(section)
    if not points or any("**" in sentence for sentence in section.sentences):
        return
    other_sections = [other for other in sections if other.heading != section.heading]
    other_points = [point for other in other_sections for point in list_points(other)]
    answer = points[0]
    distractors = rank_statements(answer, [point for point in other_points if point not in points])
    if len(distractors) >= MIN_DISTRACTOR_COUNT:
        explanation = f"{answer}\n\n{format_template('point_source', answer)}"
        stem = format_template("point", answer, section.heading)
        yield Draft(stem, answer, distractors, answer, explanation)
