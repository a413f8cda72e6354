"""The columns of NEIS files, by API field name and Korean header."""

from collections.abc import Set
from typing import Literal

from bellnote.tabular.records import ColumnAliases

FileKind = Literal["schools", "timetable", "meals", "calendar"]

GRADE_FLAG_PREFIXES = {1: "ONE", 2: "TW", 3: "THREE", 4: "FR", 5: "FIV", 6: "SIX"}

COLUMN_ALIASES: ColumnAliases = {
    "office_code": ["ATPT_OFCDC_SC_CODE", "시도교육청코드"],
    "school_code": ["SD_SCHUL_CODE", "행정표준코드", "표준학교코드"],
    "school_name": ["SCHUL_NM", "학교명"],
    "school_kind": ["SCHUL_KND_SC_NM", "학교종류명"],
    "address": ["ORG_RDNMA", "도로명주소"],
    "english_name": ["ENG_SCHUL_NM", "영문학교명"],
    "lesson_date": ["ALL_TI_YMD", "시간표일자"],
    "grade": ["GRADE", "학년"],
    "class_name": ["CLASS_NM", "학급명", "반명"],
    "period": ["PERIO", "교시"],
    "subject": ["ITRT_CNTNT", "수업내용"],
    "department": ["DDDEP_NM", "학과명"],
    "room": ["CLRM_NM", "강의실명"],
    "meal_date": ["MLSV_YMD", "급식일자"],
    "meal_code": ["MMEAL_SC_CODE", "식사코드"],
    "dishes": ["DDISH_NM", "요리명"],
    "calories": ["CAL_INFO", "칼로리정보"],
    "event_date": ["AA_YMD", "학사일자"],
    "event_name": ["EVENT_NM", "행사명"],
    "day_off_kind": ["SBTR_DD_SC_NM", "수업공제일명"],
    **{
        f"grade_{grade}_flag": [f"{prefix}_GRADE_EVENT_YN", f"{grade}학년행사여부"]
        for grade, prefix in GRADE_FLAG_PREFIXES.items()
    },
}

SCHOOL_FIELDS = ["office_code", "school_code", "school_name"]
# In order of recognition: a directory's columns are the least distinctive.
REQUIRED_FIELDS: dict[FileKind, list[str]] = {
    "timetable": ["lesson_date", "grade", "class_name", "period", "subject"],
    "meals": ["meal_date", "meal_code", "dishes"],
    "calendar": ["event_date", "event_name", "day_off_kind"],
    "schools": ["school_kind", "address"],
}


def detect_file_kind(fields: Set[str]) -> FileKind | None:
    """Return the kind that has a majority of its columns, so that a missing one can be named."""
    for kind, required_fields in REQUIRED_FIELDS.items():
        if 2 * len(fields & set(required_fields)) > len(required_fields):
            return kind
    return None


def list_missing_columns(kind: FileKind, fields: Set[str]) -> list[str]:
    return [
        f"{COLUMN_ALIASES[field][1]} ({COLUMN_ALIASES[field][0]})"
        for field in SCHOOL_FIELDS + REQUIRED_FIELDS[kind]
        if field not in fields
    ]
