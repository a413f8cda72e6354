"""Text recognition with the Tesseract command."""

import csv
import os
import subprocess
import threading
from functools import lru_cache
from io import BytesIO
from itertools import groupby, pairwise
from pathlib import Path
from statistics import mean
from tempfile import TemporaryDirectory

from PIL import Image, ImageStat

from bellnote.ai.schemas import JpegImage
from dev.fake_ai.page_cleanup import remove_shading, straighten_lines
from dev.fake_ai.text import is_korean

# A row of Tesseract's TSV output.
Word = dict[str, str]

# Stands for a line that was not recognised, so that no sentence is joined across it.
UNREAD_LINE = "\ufffd"
MIN_LINE_CONFIDENCE = 65
CONFIDENT_WORD_SCORE = 85
MIN_CONFIDENT_SHARE = 0.9
SHORT_WORDS = {"a", "I", ";", ",", ".", "O", "ㅇ", "ㅁ"}
MAX_BLANK_DEVIATION = 2
TIMEOUT_SECONDS = 120
process_slots = threading.Semaphore(2)


class OcrUnavailableError(Exception):
    """Tesseract or its language data is not installed."""


def is_blank(image: JpegImage) -> bool:
    with Image.open(BytesIO(image.data)) as page:
        return ImageStat.Stat(page.convert("L")).stddev[0] < MAX_BLANK_DEVIATION


@lru_cache(maxsize=32)
def recognize_text(image: JpegImage) -> str:
    with process_slots, Image.open(BytesIO(image.data)) as photo:
        page = remove_shading(photo.convert("L"))
        # Korean needs segmentation mode 4: the automatic mode 3 misreads most of it.
        words = run_tesseract(page, "kor+eng", segmentation_mode=4)
        # With Korean loaded, Tesseract reads smudged English words as Hangul.
        options = ("kor+eng", 4) if is_korean(join_lines(words)) else ("eng", 3)
        if options[0] == "eng":
            words = run_tesseract(page, *options)
        # Straightening helps a curved page but can distort a flat one; the better reading wins.
        if count_confident_letters(words) < MIN_CONFIDENT_SHARE * sum(
            len(w["text"]) for w in words
        ):
            straightened_words = run_tesseract(straighten_lines(page), *options)
            words = max(words, straightened_words, key=count_confident_letters)
    return join_lines(words)


def count_confident_letters(words: list[Word]) -> int:
    return sum(len(word["text"]) for word in words if float(word["conf"]) >= CONFIDENT_WORD_SCORE)


def run_tesseract(page: Image.Image, languages: str, segmentation_mode: int) -> list[Word]:
    with TemporaryDirectory() as directory:
        page.save(Path(directory, "page.ppm"))
        options = ["-l", languages, "--psm", str(segmentation_mode)]
        try:
            subprocess.run(
                [
                    "tesseract",
                    "page.ppm",
                    "page",
                    *options,
                    "-c",
                    "preserve_interword_spaces=1",
                    "tsv",
                    "txt",
                ],
                cwd=directory,
                capture_output=True,
                check=True,
                timeout=TIMEOUT_SECONDS,
                env=os.environ | {"OMP_THREAD_LIMIT": "1"},
            )
        except (FileNotFoundError, subprocess.CalledProcessError) as error:
            raise OcrUnavailableError(f"tesseract -l {languages} did not run") from error
        table = Path(directory, "page.tsv").read_text(encoding="utf-8")
        text = Path(directory, "page.txt").read_text(encoding="utf-8")

    rows = csv.DictReader(table.splitlines(), delimiter="\t", quoting=csv.QUOTE_NONE)
    words = [row for row in rows if row["text"].strip()]
    # The table lists many Hangul syllables as words; only the text has the real spaces.
    offset = 0
    for word in words:
        start = text.find(word["text"], offset)
        word["separator"] = " " if start > offset else ""
        offset = start + len(word["text"])
    return [word for word in words if not is_speck(word)]


def join_lines(words: list[Word]) -> str:
    lines = groupby(words, key=lambda word: (word["block_num"], word["par_num"], word["line_num"]))
    return "\n".join(join_words(list(line_words)) for _, line_words in lines)


def is_speck(word: Word) -> bool:
    """Page edges and drawings are recognised as stray short words."""
    text = word["text"]
    is_doubtful = len(text) <= 2 and float(word["conf"]) < MIN_LINE_CONFIDENCE
    return text in {"|", "i"} or (is_doubtful and not is_korean(text) and text not in SHORT_WORDS)


def join_words(words: list[Word]) -> str:
    if mean(float(word["conf"]) for word in words) < MIN_LINE_CONFIDENCE:
        return UNREAD_LINE
    line_height = max(int(word["height"]) for word in words)
    line = words[0]["text"]
    for previous, word in pairwise(words):
        gap = int(word["left"]) - int(previous["left"]) - int(previous["width"])
        line += ("\t" if gap > 2 * line_height else word["separator"]) + word["text"]
    return line
