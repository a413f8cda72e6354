"""Turns the files of a request into checked PDFs and converted photos, or refuses them."""

import asyncio
import shutil
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO

from fastapi import UploadFile

from bellnote.errors import AppError
from bellnote.file_names import decode_file_name
from bellnote.uploads.conversion import (
    ConversionError,
    PageSource,
    PageTooLargeError,
    convert_pages,
)
from bellnote.uploads.errors import FileDamagedError, ImageTooManyPixelsError, TooManyPagesError
from bellnote.uploads.inspection import inspect_file
from bellnote.uploads.limits import MAX_PAGE_COUNT
from bellnote.uploads.schemas import UploadKind


@dataclass(frozen=True)
class ReceivedFile:
    index: int
    name: str
    kind: UploadKind
    page_count: int
    stream: BinaryIO


def describe_file(index: int, name: str) -> dict[str, object]:
    return {"fileIndex": index, "fileName": name}


async def inspect_files(files: Sequence[UploadFile]) -> list[ReceivedFile]:
    if len(files) > MAX_PAGE_COUNT:
        raise TooManyPagesError(details={"pageCount": len(files)})
    received_files = []
    for index, file in enumerate(files):
        name = decode_file_name(file.filename or "")
        try:
            info = await asyncio.to_thread(inspect_file, file.file, name)
        except AppError as error:
            error.details = describe_file(index, name)
            raise
        await file.seek(0)
        received_files.append(ReceivedFile(index, name, info.kind, info.page_count, file.file))

    page_count = sum(file.page_count for file in received_files)
    if page_count > MAX_PAGE_COUNT:
        # Naming the longest file lets the student send the others without choosing them again.
        longest_file = max(received_files, key=lambda file: file.page_count)
        details = describe_file(longest_file.index, longest_file.name)
        raise TooManyPagesError(details={"pageCount": page_count, **details})
    return received_files


async def convert_photos(files: Sequence[ReceivedFile]) -> dict[int, bytes]:
    """Return the page image of each photo by file index. The originals are never stored."""
    with TemporaryDirectory(prefix="bellnote-photos-") as directory:
        photos = {
            PageSource(Path(directory, str(file.index))): file
            for file in files
            if file.kind == UploadKind.IMAGE
        }
        for source, photo in photos.items():
            await asyncio.to_thread(copy_stream, photo.stream, source.path)
        try:
            pages = await convert_pages(list(photos))
        except ConversionError as error:
            photo = photos[error.source]
            is_too_large = isinstance(error, PageTooLargeError)
            error_class = ImageTooManyPixelsError if is_too_large else FileDamagedError
            raise error_class(details=describe_file(photo.index, photo.name)) from error
    return {photo.index: page.image for photo, page in zip(photos.values(), pages, strict=True)}


def copy_stream(stream: BinaryIO, path: Path) -> None:
    with path.open("wb") as destination:
        shutil.copyfileobj(stream, destination)
