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
import threading
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from bellnote.jobs.concurrency import split_into_chunks
from bellnote.request_limits import MEGABYTE
from bellnote.uploads.process_limits import MemoryLimitError, run_limited_process

logger = logging.getLogger(__name__)

CONVERTER_COMMAND = (sys.executable, "-m", "bellnote.uploads.converter_process")
PAGES_PER_PROCESS = 5
PROCESS_TIMEOUT_SECONDS = 60
MAX_PROCESS_COUNT = min(os.cpu_count() or 1, 3)
# An ordinary page takes 60 to 90 MB. One process at a time may take more than this.
ORDINARY_MEMORY_BYTES = 128 * MEGABYTE
# The worker renders PDFs, so its converters take at most 2 * 128 + 256 MB together.
MAX_PDF_MEMORY_BYTES = 256 * MEGABYTE
# The API converts photos. A WebP of `MAX_FULLY_DECODED_PIXELS` takes about 630 MB.
MAX_PHOTO_MEMORY_BYTES = 768 * MEGABYTE

process_runner = ThreadPoolExecutor(MAX_PROCESS_COUNT, thread_name_prefix="page-conversion")
large_process_lock = threading.Lock()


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


class PageTooLargeError(ConversionError):
    """Converting the page takes more memory than the process may use."""


async def convert_pages(sources: Sequence[PageSource]) -> list[ConvertedPage]:
    loop = asyncio.get_running_loop()
    chunks = await asyncio.gather(
        *(
            loop.run_in_executor(process_runner, convert_chunk, chunk)
            for chunk in split_into_chunks(sources, PAGES_PER_PROCESS)
        )
    )
    return [page for chunk in chunks for page in chunk]


def convert_chunk(sources: Sequence[PageSource]) -> list[ConvertedPage]:
    try:
        return run_converter(sources, ORDINARY_MEMORY_BYTES)
    except PageTooLargeError as error:
        is_photo = error.source.pdf_page_index is None
    with large_process_lock:
        return run_converter(sources, MAX_PHOTO_MEMORY_BYTES if is_photo else MAX_PDF_MEMORY_BYTES)


def run_converter(sources: Sequence[PageSource], max_memory_bytes: int) -> list[ConvertedPage]:
    with TemporaryDirectory(prefix="bellnote-pages-") as directory_name:
        directory = Path(directory_name)
        sources_json = json.dumps([(str(item.path), item.pdf_page_index) for item in sources])
        try:
            run_limited_process(
                [*CONVERTER_COMMAND, directory_name, sources_json],
                max_memory_bytes=max_memory_bytes,
                timeout_seconds=PROCESS_TIMEOUT_SECONDS,
            )
        except subprocess.SubprocessError as error:
            converted_count = len(list(directory.glob("*.txt")))
            source = sources[min(converted_count, len(sources) - 1)]
            if isinstance(error, MemoryLimitError):
                raise PageTooLargeError(source) from error
            logger.warning("Page conversion failed: %s", error)
            raise ConversionError(source) from error
        return [
            ConvertedPage(
                image=(directory / f"{index}.jpg").read_bytes(),
                text=(directory / f"{index}.txt").read_text(encoding="utf-8"),
            )
            for index in range(len(sources))
        ]
