import io
import zipfile
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Any

CHUNK_BYTE_COUNT = 256 * 1024


@dataclass(frozen=True)
class ArchiveEntry:
    name: str
    path: Path
    modified_at: datetime


class ChunkBuffer(io.RawIOBase):
    """An unseekable output stream whose content is handed over piece by piece."""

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


def stream_archive(entries: Iterable[ArchiveEntry]) -> Iterator[bytes]:
    """Yield a ZIP of `entries` while holding about one chunk in memory."""
    buffer = ChunkBuffer()
    with zipfile.ZipFile(buffer, "w") as archive:
        for entry in entries:
            member = zipfile.ZipInfo(entry.name, entry.modified_at.timetuple()[:6])
            # Streaming readers cannot find the end of a stored member that has no leading size.
            member.compress_type = zipfile.ZIP_DEFLATED
            with entry.path.open("rb") as source, archive.open(member, "w") as destination:
                while chunk := source.read(CHUNK_BYTE_COUNT):
                    destination.write(chunk)
                    yield buffer.take_bytes()
    yield buffer.take_bytes()
