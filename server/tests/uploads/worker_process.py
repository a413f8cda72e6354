import os
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from bellnote.ai.provider import AiProvider
from bellnote.config import Settings

SERVER_DIRECTORY = Path(__file__).parents[2]


@contextmanager
def run_worker_process(settings: Settings, provider: AiProvider) -> Iterator[int]:
    """Run a real Celery worker against `provider`, yield its PID, and end it with SIGKILL."""
    environment = os.environ | {
        "BELLNOTE_DATABASE_URL": settings.database_url,
        "BELLNOTE_BROKER_URL": "",
        "BELLNOTE_MEDIA_DIRECTORY": str(settings.media_directory),
        "BELLNOTE_JOB_LEASE_SECONDS": str(settings.job_lease_seconds),
        "BELLNOTE_JOB_SWEEP_INTERVAL_SECONDS": str(settings.job_sweep_interval_seconds),
        "BELLNOTE_AI_PROVIDER": provider.protocol,
        "BELLNOTE_AI_MODEL": provider.model_name,
        "BELLNOTE_AI_API_KEY": provider.api_key,
        "BELLNOTE_AI_BASE_URL": str(provider.base_url),
    }
    command = [sys.executable, "-m", "dev.worker"]
    with subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env=environment, start_new_session=True
    ) as process:
        try:
            yield process.pid
        finally:
            os.killpg(process.pid, signal.SIGKILL)
