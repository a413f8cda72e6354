from pathlib import Path
from typing import Annotated

import typer

from bellnote.command_support import exit_with_error, run_in_transaction
from bellnote.standards.catalogue import CatalogueError, read_catalogue
from bellnote.standards.importer import import_standards
from bellnote.tabular.errors import TabularError

commands = typer.Typer()


@commands.command("import-standards")
def import_catalogue(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    edition: Annotated[
        str | None, typer.Option(help="The curriculum edition, if the rows do not state it.")
    ] = None,
) -> None:
    """Add or update achievement standards from a JSON Lines, CSV or XLSX file."""
    try:
        entries = read_catalogue(file, edition)
    except (CatalogueError, TabularError) as error:
        exit_with_error(f"{file}: {error}. Nothing was imported.")
    run_in_transaction(lambda session: import_standards(session, entries))
    course_count = len({(entry.course, entry.grade) for entry in entries})
    editions = ", ".join(sorted({entry.edition for entry in entries}))
    typer.echo(f"Imported {len(entries)} standards of {course_count} courses (edition {editions}).")
