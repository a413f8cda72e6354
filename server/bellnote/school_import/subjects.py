"""Recognises make-up lessons, exams and holidays in NEIS subject and event names."""

import re
from functools import lru_cache
from typing import NamedTuple

from bellnote.timetable.models import EntryKind

MAKE_UP_PREFIX = "[보강]"
PREFIXES = re.compile(r"(?:[-*\s]|\[보강\])*")

EXAM_NAME = re.compile(
    r"(?:[12]\s*학기(?!말)\s*|[12](?=학기말))?"
    r"(?:(?:제?\s*[1-4]\s*[차회]\s*)?(?:중간|기말|학기말|지필|정기)\s*(?:고사|평가|시험)"
    r"|제?[1-4]\s*[차회]\s*(?:고사|지필))"
)
EXAM_QUALIFIER = re.compile(r"\s*(?:\([^()]*(?:학년|일차)[^()]*\))?[\s:_-]*")
# "기말고사 성적 확인" names an exam but is paperwork about it.
EXAM_PAPERWORK = re.compile(r"성적|이의|출제|대비|준비|채점|원안|연수|확인|마감|안내|풀이")

PARENTHESIZED_TEXT = re.compile(r"\([^()]*\)")
HOLIDAY_NAME = re.compile(
    r".*(?:방학|휴업일?|휴일|연휴)"
    r"|신정|새해첫날|1월1일|설날?|삼일절|31절|노동절|근로자의날|어린이날|부처님오신날|석가탄신일"
    r"|현충일|제헌절|광복절|추석|개천절|한글날|성탄절|기독탄신일|크리스마스|개교기념일"
    r"|선거일|.*(?:대통령|국회의원|지방)선거일?"
)


class Subject(NamedTuple):
    name: str
    kind: EntryKind
    exam_name: str | None
    is_make_up: bool


def is_holiday_name(name: str) -> bool:
    compact_name = re.sub(r"[\W_ㆍ]+", "", PARENTHESIZED_TEXT.sub("", name))
    return HOLIDAY_NAME.fullmatch(compact_name) is not None


def is_exam_name(name: str) -> bool:
    return EXAM_NAME.search(name) is not None and EXAM_PAPERWORK.search(name) is None


def remove_leading_match(pattern: re.Pattern[str], text: str) -> str:
    match = pattern.match(text)
    return text[match.end() :] if match else text


@lru_cache(maxsize=4096)
def parse_subject(raw_subject: str) -> Subject:
    is_make_up = MAKE_UP_PREFIX in raw_subject
    name = remove_leading_match(PREFIXES, raw_subject).strip()
    exam_match = EXAM_NAME.match(name)
    if exam_match and is_exam_name(name):
        remainder = remove_leading_match(EXAM_QUALIFIER, name[exam_match.end() :])
        exam_subject = remove_leading_match(PREFIXES, remainder)
        return Subject(exam_subject or exam_match[0], "exam", exam_match[0], is_make_up)
    return Subject(name, "holiday" if is_holiday_name(name) else "regular", None, is_make_up)
