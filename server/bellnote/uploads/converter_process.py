"""The child process of `conversion`: writes `<index>.jpg` and `<index>.txt` for each source."""

import json
import os
import sys
from pathlib import Path

from bellnote.uploads.images import convert_photo
from bellnote.uploads.pdf_pages import convert_pdf_page

# The API converts photos too, and its requests must get the processor first.
NICE_INCREMENT = 15


def convert_sources(output_directory: Path, sources: list[tuple[str, int | None]]) -> None:
    for index, (path, pdf_page_index) in enumerate(sources):
        if pdf_page_index is None:
            image, text = convert_photo(Path(path)), ""
        else:
            image, text = convert_pdf_page(Path(path), pdf_page_index)
        (output_directory / f"{index}.jpg").write_bytes(image)
        (output_directory / f"{index}.txt").write_text(text, encoding="utf-8")


if __name__ == "__main__":
    if sys.platform != "win32":
        os.nice(NICE_INCREMENT)
    convert_sources(Path(sys.argv[1]), json.loads(sys.argv[2]))
