"""Checks of an uploaded file that need only its headers. The content decides, not the name."""

import logging
import os
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass
from typing import Any, BinaryIO

from PIL import Image, UnidentifiedImageError
from pypdf import PageObject, PasswordType, PdfReader
from pypdf.generic import StreamObject

from bellnote.uploads.errors import (
    FileDamagedError,
    FileTypeUnsupportedError,
    HwpUnsupportedError,
    ImageTooLargeError,
    ImageTooManyPixelsError,
    PdfPasswordProtectedError,
)
from bellnote.uploads.images import IMAGE_FORMATS, get_pixel_limit
from bellnote.uploads.limits import (
    MAX_FULLY_DECODED_PIXELS,
    MAX_IMAGE_BYTES,
    MAX_PAGE_COUNT,
)
from bellnote.uploads.schemas import UploadKind

logger = logging.getLogger(__name__)

# PDF readers accept a signature anywhere in the first kilobyte.
HEADER_SIZE = 1024
PDF_SIGNATURE = b"%PDF-"
IMAGE_SIGNATURES = (b"\xff\xd8\xff", b"\x89PNG")
HWP_SIGNATURES = (b"HWP Document File", b"application/hwp+zip")
HWP_SUFFIXES = (".hwp", ".hwpx")


@dataclass(frozen=True)
class FileInfo:
    kind: UploadKind
    page_count: int


def inspect_file(stream: BinaryIO, file_name: str) -> FileInfo:
    header = stream.read(HEADER_SIZE)
    stream.seek(0)
    if not header:
        raise FileDamagedError
    if PDF_SIGNATURE in header and not header.startswith(IMAGE_SIGNATURES):
        return FileInfo(UploadKind.PDF, inspect_pdf(stream))
    if file_name.lower().endswith(HWP_SUFFIXES) or any(item in header for item in HWP_SIGNATURES):
        raise HwpUnsupportedError
    check_image(stream, has_image_signature=header.startswith(IMAGE_SIGNATURES))
    return FileInfo(UploadKind.IMAGE, 1)


def inspect_pdf(stream: BinaryIO) -> int:
    """Return the page count of a usable PDF."""
    try:
        reader = PdfReader(stream)
        # A PDF with only an owner password opens with the empty user password.
        is_locked = reader.is_encrypted and reader.decrypt("") == PasswordType.NOT_DECRYPTED
        pages = [] if is_locked else reader.pages
        page_count = len(pages)
        has_too_many_pixels = has_oversized_image(pages[:MAX_PAGE_COUNT])
    except Exception as error:
        # pypdf raises arbitrary built-in exceptions for malformed input.
        logger.info("Refused a PDF after %s", type(error).__name__)
        raise FileDamagedError from error
    if is_locked:
        raise PdfPasswordProtectedError
    if page_count < 1:
        raise FileDamagedError
    if has_too_many_pixels:
        raise ImageTooManyPixelsError
    return page_count


def list_xobjects(pages: Iterable[PageObject]) -> list[Any]:
    """Return the images and forms of `pages`, and those inside the forms at any depth."""
    # Keyed by identity, because forms can be shared or refer to each other.
    xobjects_by_id: dict[int, Any] = {}
    containers: list[Any] = list(pages)
    while containers:
        with suppress(KeyError, TypeError):
            xobjects = containers.pop()["/Resources"]["/XObject"]
            for xobject in (xobjects[name] for name in xobjects):
                if isinstance(xobject, StreamObject) and id(xobject) not in xobjects_by_id:
                    xobjects_by_id[id(xobject)] = xobject
                    containers.append(xobject)
    return list(xobjects_by_id.values())


def has_oversized_image(pages: Iterable[PageObject]) -> bool:
    """Bilevel scans are exempt. An image that this misses meets the limits of `conversion`."""
    return any(
        "/BitsPerComponent" in xobject
        and xobject["/BitsPerComponent"] > 1
        and xobject["/Width"] * xobject["/Height"] > MAX_FULLY_DECODED_PIXELS
        for xobject in list_xobjects(pages)
    )


def check_image(stream: BinaryIO, *, has_image_signature: bool) -> None:
    byte_count = stream.seek(0, os.SEEK_END)
    stream.seek(0)
    try:
        with Image.open(stream, formats=IMAGE_FORMATS) as image:
            has_too_many_pixels = image.width * image.height > get_pixel_limit(image)
    except Image.DecompressionBombError as error:
        raise ImageTooManyPixelsError from error
    except UnidentifiedImageError as error:
        raise (FileDamagedError if has_image_signature else FileTypeUnsupportedError) from error
    except (OSError, ValueError) as error:
        raise FileDamagedError from error
    if byte_count > MAX_IMAGE_BYTES:
        raise ImageTooLargeError
    if has_too_many_pixels:
        raise ImageTooManyPixelsError
