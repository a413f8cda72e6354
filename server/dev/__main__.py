"""`python -m dev [--reset]` prepares the database, then runs the API and the worker."""

import argparse
import asyncio
import signal
import subprocess
import sys

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from bellnote.adapters import Adapters
from bellnote.config import ConfigurationError
from bellnote.main import create_app
from bellnote.migrate import upgrade_database
from dev.adapters import SERVER_DIRECTORY, build_dev_log_config, create_dev_adapters
from dev.databases import create_database_if_missing, drop_database
from dev.router import router
from dev.seed import seed_database_once

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"
SHUTDOWN_TIMEOUT_SECONDS = 5


def allow_browser_preview(app: FastAPI) -> ASGIApp:
    """Wrap the whole app, so that 500 responses carry CORS headers too."""
    return CORSMiddleware(
        app,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After"],
    )


def prepare_database(adapters: Adapters, *, reset: bool) -> None:
    database_url = adapters.settings.database_url
    if reset:
        drop_database(database_url)
    create_database_if_missing(database_url)
    upgrade_database(database_url)
    asyncio.run(seed_database_once(adapters))


def stop_worker(worker: subprocess.Popen[bytes]) -> None:
    worker.terminate()
    try:
        worker.wait(SHUTDOWN_TIMEOUT_SECONDS)
    except subprocess.TimeoutExpired:
        worker.kill()


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database and seed it again")
    arguments = parser.parse_args()
    try:
        adapters = create_dev_adapters()
        prepare_database(adapters, reset=arguments.reset)
    except ConfigurationError as error:
        sys.exit(str(error))

    app = create_app(adapters)
    app.include_router(router)
    # Uvicorn raises SIGTERM again after its shutdown; the default action would orphan the worker.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    worker = subprocess.Popen([sys.executable, "-m", "dev.worker"], cwd=SERVER_DIRECTORY)
    try:
        uvicorn.run(
            allow_browser_preview(app),
            host=adapters.settings.host,
            port=adapters.settings.port,
            log_config=build_dev_log_config(adapters.settings),
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
    finally:
        stop_worker(worker)


if __name__ == "__main__":
    main()
