import re
import unicodedata
from datetime import date

ACADEMIC_YEAR_START_MONTH = 3


def normalize_class_name(class_name: str) -> str:
    """Return the stored form of a class name: "03" and "3반" are "3", "가반" is "가"."""
    name = unicodedata.normalize("NFKC", class_name).strip()
    match = re.fullmatch(r"0*([0-9]+|[가-힣A-Za-z])\s*반?", name)
    return match[1] if match else name


def get_academic_year(day: date) -> int:
    return day.year if day.month >= ACADEMIC_YEAR_START_MONTH else day.year - 1
