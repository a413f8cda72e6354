import io
from collections.abc import Iterator
from contextlib import contextmanager
from typing import BinaryIO, TextIO

import charset_normalizer

from bellnote.tabular.errors import TabularError

# In order of preference: accented UTF-8 text is often valid CP949 too, but rarely the reverse.
SUPPORTED_ENCODINGS = ["utf_8", "utf_16", "cp949"]
ENCODING_SAMPLE_SIZE = 256 * 1024
UNSUPPORTED_ENCODING_MESSAGE = "the file is not UTF-8, UTF-16 or CP949 text"


def read_encoding_sample(stream: BinaryIO) -> bytes:
    sample = stream.read(ENCODING_SAMPLE_SIZE)
    stream.seek(0)
    if len(sample) < ENCODING_SAMPLE_SIZE:
        return sample
    # An even offset beside an ASCII separator is a character boundary in all three encodings.
    offset = max(sample.rfind(b"\n"), sample.rfind(b","), 0)
    return sample[: offset + offset % 2]


@contextmanager
def open_text(stream: BinaryIO) -> Iterator[TextIO]:
    """Decode a seekable `stream` incrementally, without its BOM. `stream` stays open."""
    matches = charset_normalizer.from_bytes(
        read_encoding_sample(stream), cp_isolation=SUPPORTED_ENCODINGS, threshold=1.0
    )
    if not matches:
        raise TabularError("unreadable_file", UNSUPPORTED_ENCODING_MESSAGE)
    match = min(matches, key=lambda candidate: SUPPORTED_ENCODINGS.index(candidate.encoding))
    encoding = "utf_8_sig" if match.encoding == "utf_8" else match.encoding
    text = io.TextIOWrapper(stream, encoding=encoding, newline="")
    try:
        yield text
    except UnicodeError as error:
        raise TabularError("unreadable_file", UNSUPPORTED_ENCODING_MESSAGE) from error
    finally:
        if not stream.closed:
            text.detach()
