"""Temporary tables that receive a file's rows, and the SQL that merges them into stored data.

Each merge removes the imported rows that the file corrects and then inserts the missing ones, so
that a repeated import writes nothing. No statement touches a row whose source is 'staff'.
"""

from typing import NamedTuple

from bellnote.school_import.columns import FileKind


class StagingPlan(NamedTuple):
    columns: str
    """The columns of `staged_rows` after the school's codes, in the parser's order."""
    select_rows: str
    """Deduplicates `staged_rows` into `incoming_rows`."""
    index_columns: str
    """Indexed on `incoming_rows`. PostgreSQL underestimates these many-column joins and picks a
    nested loop, which is quadratic without the index."""
    delete_outdated_rows: str
    insert_missing_rows: str


LESSON_PLAN = StagingPlan(
    columns="""
        date date, grade smallint, class_name text, department text, period smallint, room text,
        subject text, kind text, exam_name text, is_make_up boolean
    """,
    select_rows="""
        SELECT schools.id AS school_id, grade, class_name, date, department, period, subject,
               min(room) AS room, min(kind) AS kind, min(exam_name) AS exam_name,
               bool_or(is_make_up) AS is_make_up
        FROM staged_rows JOIN schools USING (office_code, school_code)
        GROUP BY schools.id, grade, class_name, date, department, period, subject
    """,
    index_columns="school_id, grade, class_name, date, period",
    # The unit of replacement is one date of one class.
    delete_outdated_rows="""
        DELETE FROM class_lessons AS stored
        USING (
            SELECT DISTINCT school_id, grade, class_name, date, department FROM incoming_rows
        ) AS class_day
        WHERE stored.source = 'import'
          AND (stored.school_id, stored.grade, stored.class_name, stored.date, stored.department)
            = (class_day.school_id, class_day.grade, class_day.class_name, class_day.date,
               class_day.department)
          AND NOT EXISTS (
            SELECT FROM incoming_rows AS incoming
            WHERE (incoming.school_id, incoming.grade, incoming.class_name, incoming.date,
                   incoming.department, incoming.period, incoming.subject)
                = (stored.school_id, stored.grade, stored.class_name, stored.date,
                   stored.department, stored.period, stored.subject)
              AND (incoming.room, incoming.kind, incoming.exam_name, incoming.is_make_up)
                IS NOT DISTINCT FROM (stored.room, stored.kind, stored.exam_name, stored.is_make_up)
          )
    """,
    insert_missing_rows="""
        INSERT INTO class_lessons (school_id, grade, class_name, date, department, period, subject,
                                   room, kind, exam_name, is_make_up, source)
        SELECT *, 'import' FROM incoming_rows AS incoming
        WHERE :is_complete OR NOT EXISTS (
            SELECT FROM class_lessons AS stored
            WHERE stored.source = 'import'
              AND (stored.school_id, stored.grade, stored.class_name, stored.date,
                   stored.department, stored.period)
                = (incoming.school_id, incoming.grade, incoming.class_name, incoming.date,
                   incoming.department, incoming.period)
        )
        ON CONFLICT DO NOTHING
    """,
)

MEAL_PLAN = StagingPlan(
    columns="date date, type text, kcal double precision, items jsonb, row_number integer",
    select_rows="""
        SELECT DISTINCT ON (schools.id, date, type) schools.id AS school_id, date, type, kcal, items
        FROM staged_rows JOIN schools USING (office_code, school_code)
        ORDER BY schools.id, date, type, row_number DESC
    """,
    index_columns="school_id, date",
    delete_outdated_rows="""
        DELETE FROM meals AS stored USING incoming_rows AS incoming
        WHERE stored.source = 'import'
          AND (stored.school_id, stored.date, stored.type)
            = (incoming.school_id, incoming.date, incoming.type)
          AND (stored.kcal, stored.items) IS DISTINCT FROM (incoming.kcal, incoming.items)
    """,
    insert_missing_rows="""
        INSERT INTO meals (school_id, date, type, kcal, items, source)
        SELECT *, 'import' FROM incoming_rows
        ON CONFLICT DO NOTHING
    """,
)

CALENDAR_PLAN = StagingPlan(
    columns="date date, grade smallint, name text, kind text",
    select_rows="""
        SELECT DISTINCT schools.id AS school_id, date, grade, staged_rows.name, kind
        FROM staged_rows JOIN schools USING (office_code, school_code)
    """,
    index_columns="school_id, date",
    # The unit of replacement is the file's date range, since a moved event leaves no row behind.
    delete_outdated_rows="""
        DELETE FROM calendar_events AS stored
        USING (
            SELECT school_id, min(date) AS first_date, max(date) AS last_date
            FROM incoming_rows GROUP BY school_id
        ) AS date_range
        WHERE stored.school_id = date_range.school_id
          AND stored.date BETWEEN date_range.first_date AND date_range.last_date
          AND NOT EXISTS (
            SELECT FROM incoming_rows AS incoming
            WHERE (incoming.school_id, incoming.date, incoming.grade, incoming.name, incoming.kind)
                = (stored.school_id, stored.date, stored.grade, stored.name, stored.kind)
          )
    """,
    insert_missing_rows="""
        INSERT INTO calendar_events (school_id, date, grade, name, kind)
        SELECT * FROM incoming_rows AS incoming
        WHERE :is_complete OR NOT EXISTS (
            SELECT FROM calendar_events AS stored
            WHERE (stored.school_id, stored.date) = (incoming.school_id, incoming.date)
        )
        ON CONFLICT DO NOTHING
    """,
)

STAGING_PLANS: dict[FileKind, StagingPlan] = {
    "timetable": LESSON_PLAN,
    "meals": MEAL_PLAN,
    "calendar": CALENDAR_PLAN,
}
