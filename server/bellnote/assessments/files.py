"""Checks of submitted files. They are stored unchanged and never parsed."""

import re
from dataclasses import dataclass
from pathlib import PurePosixPath
from typing import IO

from fastapi import UploadFile

from bellnote.assessments.errors import (
    DamagedSubmissionFileError,
    SubmissionFileTooLargeError,
    TooManySubmissionFilesError,
    UnsupportedSubmissionFileError,
)
from bellnote.file_names import decode_file_name
from bellnote.request_limits import MEGABYTE

MAX_FILE_COUNT = 10
MAX_FILE_BYTE_COUNT = 50 * MEGABYTE
MAX_BODY_SIZE = MAX_FILE_COUNT * MAX_FILE_BYTE_COUNT + MEGABYTE
HEADER_BYTE_COUNT = 1024

PDF_SIGNATURE = re.compile(rb"%PDF-")
# One pattern per family, because phones and messengers often convert a file and keep its name.
IMAGE_SIGNATURE = re.compile(rb"\A(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftyp)", re.DOTALL)
# ZIP (HWPX, current Office), OLE (HWP 5, older or encrypted Office), HWP 3 and RTF.
DOCUMENT_SIGNATURE = re.compile(rb"\A(PK\x03\x04|\xd0\xcf\x11\xe0|HWP Document File|\{\\rtf)")

OFFICE_XML_PREFIX = "application/vnd.openxmlformats-officedocument"
FILE_TYPES_BY_SUFFIX = {
    ".pdf": ("application/pdf", PDF_SIGNATURE),
    ".jpg": ("image/jpeg", IMAGE_SIGNATURE),
    ".jpeg": ("image/jpeg", IMAGE_SIGNATURE),
    ".png": ("image/png", IMAGE_SIGNATURE),
    ".gif": ("image/gif", IMAGE_SIGNATURE),
    ".webp": ("image/webp", IMAGE_SIGNATURE),
    ".heic": ("image/heic", IMAGE_SIGNATURE),
    ".heif": ("image/heif", IMAGE_SIGNATURE),
    ".hwp": ("application/x-hwp", DOCUMENT_SIGNATURE),
    ".hwpx": ("application/hwp+zip", DOCUMENT_SIGNATURE),
    ".doc": ("application/msword", DOCUMENT_SIGNATURE),
    ".xls": ("application/vnd.ms-excel", DOCUMENT_SIGNATURE),
    ".ppt": ("application/vnd.ms-powerpoint", DOCUMENT_SIGNATURE),
    ".docx": (f"{OFFICE_XML_PREFIX}.wordprocessingml.document", DOCUMENT_SIGNATURE),
    ".xlsx": (f"{OFFICE_XML_PREFIX}.spreadsheetml.sheet", DOCUMENT_SIGNATURE),
    ".pptx": (f"{OFFICE_XML_PREFIX}.presentationml.presentation", DOCUMENT_SIGNATURE),
}


@dataclass(frozen=True)
class ValidatedFile:
    name: str
    media_type: str
    byte_count: int
    content: IO[bytes]


async def validate_files(uploads: list[UploadFile]) -> list[ValidatedFile]:
    if len(uploads) > MAX_FILE_COUNT:
        raise TooManySubmissionFilesError
    return [await _validate_file(upload) for upload in uploads]


async def _validate_file(upload: UploadFile) -> ValidatedFile:
    name = decode_file_name(upload.filename or "")
    details = {"fileName": name}
    file_type = FILE_TYPES_BY_SUFFIX.get(PurePosixPath(name).suffix.lower())
    if file_type is None:
        raise UnsupportedSubmissionFileError(details=details)
    byte_count = upload.size or 0
    if byte_count > MAX_FILE_BYTE_COUNT:
        raise SubmissionFileTooLargeError(details=details)
    media_type, signature = file_type
    if not signature.search(await upload.read(HEADER_BYTE_COUNT)):
        raise DamagedSubmissionFileError(details=details)
    await upload.seek(0)
    return ValidatedFile(name, media_type, byte_count, upload.file)
