"""File names that come from users and leave in downloads and archives."""

import re
import unicodedata
from pathlib import PurePosixPath
from urllib.parse import unquote

# Path separators, characters that Windows forbids, controls and bidirectional overrides.
UNSAFE_CHARACTER_PATTERN = re.compile('[\\\\/:*?"<>|\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]')
# File systems allow 255 bytes; the rest is for the suffix and a copy number.
MAX_STEM_BYTE_COUNT = 200
MAX_SUFFIX_LENGTH = 8


def decode_file_name(multipart_file_name: str) -> str:
    """React Native percent-encodes the name of a multipart file."""
    return sanitize_file_name(unquote(multipart_file_name))


def sanitize_file_name(name: str) -> str:
    """Return one path segment. NFC joins the Hangul letters that iOS sends decomposed."""
    segment = UNSAFE_CHARACTER_PATTERN.sub("_", unicodedata.normalize("NFC", name)).strip(" .")
    path = PurePosixPath(segment)
    stem = path.stem.encode()[:MAX_STEM_BYTE_COUNT].decode(errors="ignore")
    return stem + path.suffix[:MAX_SUFFIX_LENGTH]


def reserve_file_name(stem: str, suffix: str, reserved_names: set[str]) -> str:
    """Number a repeated name. Case is ignored, as on the file systems of Windows and macOS."""
    name = stem + suffix
    copy_number = 1
    while name.casefold() in reserved_names:
        copy_number += 1
        name = f"{stem} ({copy_number}){suffix}"
    reserved_names.add(name.casefold())
    return name
