"""Converts photos and PDF pages to JPEGs in child processes.

PDFium crashes when two threads call it, and a hostile file can hang a decoder or exhaust memory.
In a child process, any of these fails one upload instead of the API or the worker.
"""

import asyncio
import json
import logging
import os
import subprocess
import sys
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import TypeVar

logger = logging.getLogger(__name__)

ItemT = TypeVar("ItemT")

PAGES_PER_PROCESS = 5
PROCESS_TIMEOUT_SECONDS = 60
MAX_PROCESS_COUNT = min(os.cpu_count() or 1, 3)

process_runner = ThreadPoolExecutor(MAX_PROCESS_COUNT, thread_name_prefix="page-conversion")


@dataclass(frozen=True)
class PageSource:
    path: Path
    # None for a photo.
    pdf_page_index: int | None = None


@dataclass(frozen=True)
class ConvertedPage:
    image: bytes
    text: str


class ConversionError(Exception):
    def __init__(self, source: PageSource) -> None:
        super().__init__(f"Cannot convert {source}")
        self.source = source


def split_into_chunks(items: Sequence[ItemT], size: int) -> list[Sequence[ItemT]]:
    return [items[start : start + size] for start in range(0, len(items), size)]


async def convert_pages(sources: Sequence[PageSource]) -> list[ConvertedPage]:
    loop = asyncio.get_running_loop()
    chunks = await asyncio.gather(
        *(
            loop.run_in_executor(process_runner, run_converter, chunk)
            for chunk in split_into_chunks(sources, PAGES_PER_PROCESS)
        )
    )
    return [page for chunk in chunks for page in chunk]


def run_converter(sources: Sequence[PageSource]) -> list[ConvertedPage]:
    with TemporaryDirectory(prefix="bellnote-pages-") as directory_name:
        directory = Path(directory_name)
        try:
            subprocess.run(
                [sys.executable, "-m", "bellnote.uploads.converter_process", directory_name],
                input=json.dumps([(str(item.path), item.pdf_page_index) for item in sources]),
                text=True,
                capture_output=True,
                check=True,
                timeout=PROCESS_TIMEOUT_SECONDS,
            )
        except (subprocess.CalledProcessError, subprocess.TimeoutExpired) as error:
            logger.warning("Page conversion failed: %s\n%s", error, error.stderr)
            converted_count = len(list(directory.glob("*.txt")))
            raise ConversionError(sources[min(converted_count, len(sources) - 1)]) from error
        return [
            ConvertedPage(
                image=(directory / f"{index}.jpg").read_bytes(),
                text=(directory / f"{index}.txt").read_text(encoding="utf-8"),
            )
            for index in range(len(sources))
        ]
