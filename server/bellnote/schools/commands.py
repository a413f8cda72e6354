from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.markup import escape
from rich.progress import Progress

from bellnote.command_support import run_in_transaction
from bellnote.school_import.errors import SchoolImportError
from bellnote.school_import.service import ImportResult, import_file

commands = typer.Typer()


def format_result(result: ImportResult) -> str:
    if result.kind is None:
        return "no data; nothing changed"
    summary = (
        f"{result.kind}: {result.row_count:,} rows read, {result.saved_count:,} saved, "
        f"{result.removed_count:,} outdated removed, {result.skipped_count:,} skipped, "
        f"{result.new_school_count:,} new schools"
    )
    if result.expected_row_count is None:
        return summary
    return (
        f"{summary}. Warning: incomplete response ({result.row_count:,} of "
        f"{result.expected_row_count:,} rows), so no stored data was replaced"
    )


def import_path(path: Path) -> ImportResult:
    with (
        path.open("rb") as stream,
        Progress(console=Console(stderr=True), redirect_stdout=False) as progress,
    ):
        task_id = progress.add_task(escape(path.name), total=path.stat().st_size)

        def report_progress() -> None:
            progress.update(task_id, completed=stream.tell())

        result = run_in_transaction(
            lambda session: import_file(session, stream, report_progress=report_progress)
        )
        progress.update(task_id, total=1, completed=1)
        return result


@commands.command("import-school-data")
def import_school_data(
    paths: Annotated[list[Path], typer.Argument(metavar="FILE...", help="CSV, XLSX or JSON.")],
) -> None:
    """Import NEIS school, timetable, meal and calendar files, each in its own transaction."""
    failed_count = 0
    for path in paths:
        try:
            typer.echo(f"{path}: {format_result(import_path(path))}")
        except (SchoolImportError, OSError) as error:
            failed_count += 1
            typer.echo(f"{path}: not imported, nothing changed: {error}", err=True)
    typer.echo(f"Imported {len(paths) - failed_count} of {len(paths)} files.")
    if failed_count:
        raise typer.Exit(1)
