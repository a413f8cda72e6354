"""Runs a child process under a memory limit and a timeout."""

import mmap
import subprocess
import time
from collections.abc import Sequence
from contextlib import suppress
from pathlib import Path

POLL_INTERVAL_SECONDS = 0.01


class MemoryLimitError(subprocess.SubprocessError):
    """The process was killed because its resident memory exceeded the limit."""


def get_resident_bytes(process_id: int) -> int:
    """Return 0 on a system without /proc, where memory is therefore not limited."""
    try:
        resident_page_count = Path(f"/proc/{process_id}/statm").read_text().split()[1]
    except FileNotFoundError:
        return 0
    return int(resident_page_count) * mmap.PAGESIZE


def run_limited_process(
    command: Sequence[str], *, max_memory_bytes: int, timeout_seconds: float
) -> None:
    """Run `command` to success, or raise a `subprocess.SubprocessError`.

    The memory is polled because `setrlimit` would only make an allocation fail, after which
    PDFium renders the page without the image and reports no error.
    """
    deadline = time.monotonic() + timeout_seconds
    with subprocess.Popen(command, stderr=subprocess.PIPE, text=True) as process:
        try:
            while time.monotonic() < deadline:
                if get_resident_bytes(process.pid) > max_memory_bytes:
                    raise MemoryLimitError(f"Resident memory exceeded {max_memory_bytes} bytes")
                with suppress(subprocess.TimeoutExpired):
                    _, stderr = process.communicate(timeout=POLL_INTERVAL_SECONDS)
                    if process.returncode != 0:
                        raise subprocess.SubprocessError(
                            f"Exit code {process.returncode}: {stderr}"
                        )
                    return
            raise subprocess.TimeoutExpired(command, timeout_seconds)
        finally:
            process.kill()
