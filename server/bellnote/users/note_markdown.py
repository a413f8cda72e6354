from collections.abc import Iterator, Sequence

from bellnote.notes.models import Note, Section
from bellnote.users.models import Language

EXAM_POINT_LABELS = {Language.KOREAN: "시험 포인트", Language.ENGLISH: "Exam point"}


def render_note(note: Note, language: Language) -> str:
    blocks = [f"# {note.title}", f"{note.subject} · {note.unit}"]
    for section in note.sections:
        blocks.extend(render_section_blocks(section, language))
    return "\n\n".join(filter(None, blocks)) + "\n"


def render_section_blocks(section: Section, language: Language) -> Iterator[str]:
    yield f"## {section.heading}"
    yield section.body
    for table in section.tables:
        rows = [table["headers"], ["---"] * len(table["headers"]), *table["rows"]]
        yield "\n".join(render_table_row(row) for row in rows)
    yield "\n".join(f"{number}. {step}" for number, step in enumerate(section.flow, start=1))
    for exam_point in section.exam_points:
        yield f"> **{EXAM_POINT_LABELS[language]}:** {exam_point}"


def render_table_row(cells: Sequence[str]) -> str:
    escaped_cells = [" ".join(cell.split()).replace("|", r"\|") for cell in cells]
    return f"| {' | '.join(escaped_cells)} |"
