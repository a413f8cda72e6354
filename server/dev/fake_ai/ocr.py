"""Text recognition with the Tesseract command."""

import csv
import os
import subprocess
import threading
from functools import lru_cache
from io import BytesIO
from itertools import groupby, pairwise
from statistics import mean, pvariance

from PIL import Image, ImageChops, ImageFilter, ImageOps

from bellnote.ai.schemas import JpegImage
from dev.fake_ai.text import is_korean

# Stands for a line that was not recognised, so that no sentence is joined across it.
UNREAD_LINE = "\ufffd"
MIN_LINE_CONFIDENCE = 65
TIMEOUT_SECONDS = 120
BAND_COUNT = 8
SLOPES = [step / 200 for step in range(-24, 25)]
process_slots = threading.Semaphore(2)


class OcrUnavailableError(Exception):
    """Tesseract or its language data is not installed."""


@lru_cache(maxsize=32)
def recognize_text(image: JpegImage) -> str:
    with process_slots, Image.open(BytesIO(image.data)) as photo:
        page = straighten_lines(remove_shading(photo.convert("L")))
        text = run_tesseract(page, "kor+eng")
        # With Korean loaded, Tesseract reads smudged English words as Hangul.
        return text if is_korean(text) else run_tesseract(page, "eng")


def remove_shading(page: Image.Image) -> Image.Image:
    background = page.reduce(8).filter(ImageFilter.MaxFilter(5)).resize(page.size)
    return ImageOps.autocontrast(ImageOps.invert(ImageChops.subtract(background, page)))


def straighten_lines(page: Image.Image) -> Image.Image:
    """Undo the curve of a photographed book page by shearing each horizontal band."""
    width, height = page.size
    edges = [height * index // BAND_COUNT for index in range(BAND_COUNT + 1)]
    shifts = [measure_slope(page, edge) * width / 2 for edge in edges]
    mesh = [
        (
            (0, top, width, bottom),
            (0, top - upper, 0, bottom - lower, width, bottom + lower, width, top + upper),
        )
        for (top, upper), (bottom, lower) in pairwise(zip(edges, shifts, strict=True))
        if bottom > top
    ]
    return page.transform(
        page.size, Image.Transform.MESH, mesh, Image.Resampling.BICUBIC, fillcolor=255
    )


def measure_slope(page: Image.Image, center_y: int) -> float:
    """Return the slope at which rows near `center_y` separate best into ink and paper."""
    width, height = max(page.width // 2, 1), max(page.height // BAND_COUNT, 2)

    def measure_contrast(slope: float) -> float:
        top = center_y - height / 2 - slope * width / 2
        band = page.transform(
            (width, height), Image.Transform.AFFINE, (1, 0, width / 2, slope, 1, top), fillcolor=255
        )
        return pvariance(band.resize((1, height), Image.Resampling.BOX).tobytes())

    return max(sorted(SLOPES, key=abs), key=measure_contrast)


def run_tesseract(page: Image.Image, languages: str) -> str:
    source = BytesIO()
    page.save(source, "PPM")
    try:
        result = subprocess.run(
            # Korean needs segmentation mode 4: the default mode misreads most of it.
            ["tesseract", "stdin", "stdout", "-l", languages, "--psm", "4", "tsv"],
            input=source.getvalue(),
            capture_output=True,
            check=True,
            timeout=TIMEOUT_SECONDS,
            env=os.environ | {"OMP_THREAD_LIMIT": "1"},
        )
    except (FileNotFoundError, subprocess.CalledProcessError) as error:
        raise OcrUnavailableError(f"tesseract -l {languages} did not run") from error
    rows = csv.DictReader(
        result.stdout.decode().splitlines(), delimiter="\t", quoting=csv.QUOTE_NONE
    )
    words = [row for row in rows if row["text"].strip()]
    lines = groupby(words, key=lambda word: (word["block_num"], word["par_num"], word["line_num"]))
    return "\n".join(join_words(list(line_words)) for _, line_words in lines)


def join_words(words: list[dict[str, str]]) -> str:
    """Rebuild a line from word boxes: Tesseract reports many Hangul syllables as words."""
    if mean(float(word["conf"]) for word in words) < MIN_LINE_CONFIDENCE:
        return UNREAD_LINE
    line_height = max(int(word["height"]) for word in words)
    line = words[0]["text"]
    for previous, word in pairwise(words):
        gap = int(word["left"]) - int(previous["left"]) - int(previous["width"])
        if gap > 2 * line_height:
            line += "\t"
        elif gap > 0.3 * line_height or not is_korean(previous["text"] + word["text"]):
            line += " "
        line += word["text"]
    return line
