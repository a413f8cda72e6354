"""File storage in the media directory. A key is a relative POSIX path."""

import asyncio
import io
import logging
import os
import shutil
from collections.abc import Sequence
from pathlib import Path
from typing import IO
from uuid import UUID, uuid4

from bellnote.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

USERS_DIRECTORY_NAME = "users"


class StorageUnavailableError(ServiceUnavailableError):
    code = "storage_unavailable"
    message = "The server cannot save files right now. Please try again later."


def build_user_key(user_id: UUID, *parts: str | UUID | int) -> str:
    """Return a key under `users/<user_id>/`, the directory that account deletion removes."""
    return "/".join([USERS_DIRECTORY_NAME, str(user_id), *(str(part) for part in parts)])


class MediaStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory.resolve()

    def get_path(self, key: str) -> Path:
        path = (self.directory / key).resolve()
        if self.directory not in path.parents:
            raise ValueError(f"Media key {key!r} is outside the media directory")
        return path

    async def write(self, key: str, content: bytes | IO[bytes]) -> None:
        """Store `content` atomically. A file object is copied from its current position."""
        source = io.BytesIO(content) if isinstance(content, bytes) else content
        try:
            await asyncio.to_thread(_write_atomically, self.get_path(key), source)
        except OSError as error:
            logger.exception("Cannot write to BELLNOTE_MEDIA_DIRECTORY %s", self.directory)
            raise StorageUnavailableError from error

    async def read(self, key: str) -> bytes:
        return await asyncio.to_thread(self.get_path(key).read_bytes)

    async def delete(self, key: str) -> None:
        """Remove the file or directory tree at `key`, if it exists."""
        await asyncio.to_thread(_remove_path, self.get_path(key))

    async def delete_all(self, keys: Sequence[str]) -> None:
        """Like `delete`, in one thread call. A failed key is logged and the rest are removed."""
        await asyncio.to_thread(self._remove_keys, keys)

    def _remove_keys(self, keys: Sequence[str]) -> None:
        for key in keys:
            try:
                _remove_path(self.get_path(key))
            except OSError:
                logger.exception("Cannot delete media key %s", key)


def _write_atomically(path: Path, source: IO[bytes]) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f".{uuid4().hex}.tmp")
    try:
        with temporary_path.open("wb") as destination:
            shutil.copyfileobj(source, destination)
            # The row that names this file is committed next, and would outlive a power failure.
            destination.flush()
            os.fsync(destination.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def _remove_path(path: Path) -> None:
    if path.is_dir():
        shutil.rmtree(path)
    else:
        path.unlink(missing_ok=True)
