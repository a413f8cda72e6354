import re
import unicodedata

MAX_GRADE = 6


def normalize_class_name(class_name: str) -> str:
    """Return the stored form of a class name: "03", "3.0" and "3반" are "3", "가반" is "가"."""
    name = unicodedata.normalize("NFKC", class_name).strip()
    match = re.fullmatch(r"0*([0-9]+|[가-힣A-Za-z])(?:\.0+)?\s*반?", name)
    return match[1] if match else name
