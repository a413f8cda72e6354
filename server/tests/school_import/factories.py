"""Builds small NEIS files for an invented school."""

import csv
import io
import json
from collections.abc import Mapping, Sequence

import openpyxl
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.school_import.columns import COLUMN_ALIASES
from bellnote.school_import.service import ImportResult, import_file
from bellnote.schools.models import School
from bellnote.schools.service import list_school_classes
from bellnote.timetable.day_rows import ClassScope
from bellnote.timetable.days import list_days
from bellnote.timetable.schemas import Day
from tests.timetable.factories import WEDNESDAY

NeisRow = Mapping[str, str]

SCHOOL_VALUES = {"office_code": "Z10", "school_code": "9900100", "school_name": "물마루고등학교"}
NEIS_DATE = WEDNESDAY.strftime("%Y%m%d")


def build_school_row(**overrides: str) -> NeisRow:
    return SCHOOL_VALUES | {"school_kind": "고등학교", "address": "등대길 7"} | overrides


def build_lesson_row(**overrides: str) -> NeisRow:
    values = {"lesson_date": NEIS_DATE, "department": "일반학과", "grade": "2", "class_name": "3"}
    return SCHOOL_VALUES | values | {"room": "3", "period": "1", "subject": "문학"} | overrides


def build_meal_row(**overrides: str) -> NeisRow:
    values = {"meal_code": "2", "meal_date": NEIS_DATE, "dishes": "보리밥 <br/>순두부국 (5.6)"}
    return SCHOOL_VALUES | values | {"calories": "701.5 Kcal"} | overrides


def build_event_row(**overrides: str) -> NeisRow:
    values = {"event_date": NEIS_DATE, "event_name": "독서 축제", "day_off_kind": "해당없음"}
    flags = {"grade_1_flag": "Y", "grade_2_flag": "Y", "grade_3_flag": "Y", "grade_4_flag": "*"}
    return SCHOOL_VALUES | values | flags | overrides


def build_table(rows: Sequence[NeisRow]) -> list[list[str]]:
    header = [COLUMN_ALIASES[field][1] for field in rows[0]]
    return [header, *(list(row.values()) for row in rows)]


def build_api_rows(rows: Sequence[NeisRow]) -> list[NeisRow]:
    return [{COLUMN_ALIASES[field][0]: value for field, value in row.items()} for row in rows]


def encode_csv(rows: Sequence[NeisRow], encoding: str = "utf-8-sig") -> bytes:
    text = io.StringIO()
    csv.writer(text).writerows(build_table(rows))
    return text.getvalue().encode(encoding)


def encode_xlsx(rows: Sequence[NeisRow]) -> bytes:
    workbook = openpyxl.Workbook(write_only=True)
    sheet = workbook.create_sheet()
    for cells in build_table(rows):
        sheet.append([int(cell) if cell.isdigit() else cell for cell in cells])
    stream = io.BytesIO()
    workbook.save(stream)
    return stream.getvalue()


def encode_json_array(rows: Sequence[NeisRow]) -> bytes:
    labels = {field: COLUMN_ALIASES[field][1] for field in rows[0]}
    return json.dumps(build_api_rows([labels, *rows]), ensure_ascii=False).encode()


def encode_response(rows: Sequence[NeisRow], total_count: int | None = None) -> bytes:
    head = [{"list_total_count": total_count or len(rows)}, {"RESULT": {"CODE": "INFO-000"}}]
    return json.dumps({"service": [{"head": head}, {"row": build_api_rows(rows)}]}).encode()


async def import_content(session: AsyncSession, content: bytes) -> ImportResult:
    async with session.begin_nested():
        result = await import_file(session, io.BytesIO(content))
    await session.commit()
    return result


async def import_rows(session: AsyncSession, *rows: NeisRow) -> ImportResult:
    return await import_content(session, encode_csv(rows))


async def get_imported_school(session: AsyncSession) -> School:
    statement = select(School).filter_by(school_code=SCHOOL_VALUES["school_code"])
    return (await session.scalars(statement.execution_options(populate_existing=True))).one()


async def list_imported_departments(session: AsyncSession) -> set[str | None]:
    school = await get_imported_school(session)
    return {item.department for item in await list_school_classes(session, school.id, WEDNESDAY)}


async def get_imported_day(session: AsyncSession, grade: int = 2, department: str = "") -> Day:
    school = await get_imported_school(session)
    scope = ClassScope(school.id, grade, "3", department)
    [day] = await list_days(session, scope, WEDNESDAY, WEDNESDAY)
    return day


async def get_imported_subjects(session: AsyncSession, department: str = "") -> list[str]:
    day = await get_imported_day(session, department=department)
    return [lesson.subject for lesson in day.lessons]
