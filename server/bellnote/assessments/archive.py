"""Writes a ZIP as a stream of chunks."""

import io
import zipfile
from collections.abc import AsyncIterable, AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import IO, Any

from fastapi.concurrency import run_in_threadpool

CHUNK_BYTE_COUNT = 256 * 1024


@dataclass(frozen=True)
class ArchiveEntry:
    name: str
    content: IO[bytes]
    modified_at: datetime


class ChunkBuffer(io.RawIOBase):
    """An unseekable output stream that buffers its content until `take_bytes`."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def writable(self) -> bool:
        return True

    def write(self, data: Any) -> int:  # noqa: ANN401 (the buffer protocol has no type in 3.11)
        self._chunks.append(bytes(data))
        return len(data)

    def take_bytes(self) -> bytes:
        content = b"".join(self._chunks)
        self._chunks.clear()
        return content


async def stream_archive(entries: AsyncIterable[ArchiveEntry]) -> AsyncIterator[bytes]:
    """Yield a ZIP of `entries` while holding about one chunk in memory."""
    buffer = ChunkBuffer()
    with zipfile.ZipFile(buffer, "w") as archive:
        async for entry in entries:
            member = zipfile.ZipInfo(entry.name, entry.modified_at.timetuple()[:6])
            # Streaming readers cannot find the end of a stored member that has no leading size.
            member.compress_type = zipfile.ZIP_DEFLATED
            with archive.open(member, "w") as destination:
                is_copied = False
                while not is_copied:
                    is_copied = await run_in_threadpool(_copy_chunk, entry.content, destination)
                    yield buffer.take_bytes()
    yield buffer.take_bytes()


def _copy_chunk(source: IO[bytes], destination: IO[bytes]) -> bool:
    """Return whether the end of `source`, a buffered file, was reached."""
    return destination.write(source.read(CHUNK_BYTE_COUNT)) < CHUNK_BYTE_COUNT
