"""The `bellnote` operator CLI."""

from typing import Annotated

import typer
import uvicorn

import bellnote.models  # noqa: F401 (foreign keys resolve only once every table is registered)
from bellnote.accounts.commands import commands as account_commands
from bellnote.command_support import exit_on_expected_error
from bellnote.config import DatabaseSettings, ProductionSettings, load_settings
from bellnote.logs import build_log_config
from bellnote.migrate import upgrade_database
from bellnote.schools.commands import commands as school_commands
from bellnote.standards.commands import commands as standard_commands

# Uvicorn's default of 5 s kills API processes that are still importing on a busy machine.
PROCESS_START_TIMEOUT_SECONDS = 60

app = typer.Typer(
    help="Run and administer a Bellnote server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(school_commands)
app.add_typer(standard_commands)
app.add_typer(account_commands)


@app.command("migrate")
def migrate_database() -> None:
    """Apply all pending database migrations."""
    with exit_on_expected_error():
        upgrade_database(load_settings(DatabaseSettings).database_url)


@app.command("serve")
def serve_api(
    process_count: Annotated[int, typer.Option("--processes", min=1, help="API processes.")] = 1,
) -> None:
    """Run the production API."""
    with exit_on_expected_error():
        settings = load_settings(ProductionSettings)
    uvicorn.run(
        "bellnote.production:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=process_count,
        timeout_worker_healthcheck=PROCESS_START_TIMEOUT_SECONDS,
        log_config=build_log_config(settings.log_level),
    )


@app.command("worker")
def start_worker(
    with_beat: Annotated[
        bool, typer.Option("--beat/--no-beat", help="Also schedule the periodic tasks.")
    ] = True,
) -> None:
    """Run the production job worker. Exactly one worker of a deployment uses --beat."""
    # Imported here because the AI SDKs add seconds to the start of every other command.
    from bellnote.production import create_production_worker
    from bellnote.worker import run_worker

    with exit_on_expected_error():
        settings = load_settings(ProductionSettings)
    run_worker(
        create_production_worker(), build_log_config(settings.log_level), with_beat=with_beat
    )
