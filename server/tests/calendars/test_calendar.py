from datetime import timedelta

import psycopg
import pytest
from httpx import AsyncClient, Response
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.events.service import CHANNEL_NAME, Event
from bellnote.schools.models import School
from tests.factories import create_school, create_school_student, create_staff
from tests.fixture_types import SignIn
from tests.school_import.factories import (
    NeisRow,
    build_event_row,
    build_lesson_row,
    build_meal_row,
    encode_csv,
)
from tests.timetable.factories import (
    SHORT_PERIODS,
    WEDNESDAY,
    confirm_bell_estimate,
    create_lesson,
    create_status,
    fetch_day,
    fetch_plan,
    fetch_subjects,
)

ONE_DAY = {"from": "2026-05-13", "to": "2026-05-13"}
CLASS_SCOPE = {"grade": 2, "className": "3"}
FIRST_PERIOD = {**ONE_DAY, **CLASS_SCOPE, "period": 1}
LUNCH_PATH = "/calendar/meals/2026-05-13/lunch"


async def upload_rows(client: AsyncClient, *rows: NeisRow) -> Response:
    return await client.post("/calendar/imports", files={"file": ("neis.csv", encode_csv(rows))})


async def test_staff_bell_times_replace_the_estimate(
    staff_client: AsyncClient, school_student_client: AsyncClient
) -> None:
    await staff_client.put("/calendar/bell-schedule", json={"periods": SHORT_PERIODS})

    day = await fetch_day(school_student_client)
    assert (day["periods"], day["bellSource"]) == (SHORT_PERIODS, "staff")


async def test_staff_bell_times_replace_an_estimate_that_a_student_confirmed(
    staff_client: AsyncClient, school_student_client: AsyncClient
) -> None:
    await confirm_bell_estimate(school_student_client)

    await staff_client.put("/calendar/bell-schedule", json={"periods": SHORT_PERIODS})

    assert (await fetch_plan(school_student_client))["bellSchedule"] is None


async def test_staff_bell_times_keep_a_students_correction(
    staff_client: AsyncClient, school_student_client: AsyncClient
) -> None:
    await school_student_client.put("/bell-schedule", json={"periods": SHORT_PERIODS[:1]})

    await staff_client.put("/calendar/bell-schedule", json={"periods": SHORT_PERIODS})

    assert (await fetch_plan(school_student_client))["bellSchedule"] == SHORT_PERIODS[:1]


async def test_cancelled_period_reaches_the_class(
    staff_client: AsyncClient, school_student_client: AsyncClient
) -> None:
    status = {**ONE_DAY, **CLASS_SCOPE, "kind": "cancelledPeriods", "cancelled": [6]}

    await staff_client.put("/calendar/statuses", json=status)

    assert (await fetch_day(school_student_client))["status"]["cancelled"] == [6]


async def test_status_range_skips_the_weekend(staff_client: AsyncClient) -> None:
    date_range = {"from": "2026-05-15", "to": "2026-05-18"}

    await staff_client.put("/calendar/statuses", json={**date_range, "kind": "exam"})

    statuses = (await staff_client.get("/calendar/days", params=date_range)).json()["statuses"]
    assert [status["date"] for status in statuses] == ["2026-05-15", "2026-05-18"]


@pytest.mark.parametrize(
    "values",
    [
        {"kind": "cancelledPeriods"},
        {"kind": "holiday", "cancelled": [1]},
        {"kind": "holiday", "className": "3"},
        {"kind": "holiday", "to": "2026-05-12"},
        {"kind": "holiday", "from": "2026-05-16", "to": "2026-05-17"},
    ],
)
async def test_inconsistent_status_is_refused(
    staff_client: AsyncClient, values: dict[str, object]
) -> None:
    assert (await staff_client.put("/calendar/statuses", json=ONE_DAY | values)).status_code == 422


async def test_cancellation_keeps_the_exam_of_the_same_scope(
    session: AsyncSession,
    school: School,
    staff_client: AsyncClient,
    school_student_client: AsyncClient,
) -> None:
    await create_status(session, school, kind="exam")

    await staff_client.put(
        "/calendar/statuses", json={**ONE_DAY, "kind": "cancelledPeriods", "cancelled": [2]}
    )

    status = (await fetch_day(school_student_client))["status"]
    assert (status["kind"], status["cancelled"]) == ("exam", [2])


async def test_holiday_replaces_the_exam_of_the_same_scope(
    session: AsyncSession, school: School, staff_client: AsyncClient
) -> None:
    await create_status(session, school, kind="exam")

    await staff_client.put("/calendar/statuses", json={**ONE_DAY, "kind": "holiday"})

    statuses = (await staff_client.get("/calendar/days", params=ONE_DAY)).json()["statuses"]
    assert [status["kind"] for status in statuses] == ["holiday"]


async def test_imported_event_is_listed_once_with_its_grades(
    school: School, staff_client: AsyncClient
) -> None:
    await upload_rows(
        staff_client, build_event_row(school_code=school.school_code, grade_2_flag="N")
    )

    events = (await staff_client.get("/calendar/days", params=ONE_DAY)).json()["events"]

    assert [(event["name"], event["grades"]) for event in events] == [("독서 축제", [1, 3])]


async def test_deleting_a_status_keeps_other_scopes(
    session: AsyncSession, school: School, staff_client: AsyncClient
) -> None:
    await create_status(session, school)
    await create_status(session, school, grade=2)

    await staff_client.delete("/calendar/statuses", params={**ONE_DAY, "kind": "holiday"})

    statuses = (await staff_client.get("/calendar/days", params=ONE_DAY)).json()["statuses"]
    assert [status["grade"] for status in statuses] == [2]


async def test_another_schools_staff_change_only_their_school(
    session: AsyncSession, sign_in: SignIn, school_student_client: AsyncClient
) -> None:
    other_client = await sign_in(await create_staff(session, await create_school(session)))

    await other_client.put("/calendar/statuses", json={**ONE_DAY, "kind": "holiday"})

    assert (await fetch_day(school_student_client))["status"]["kind"] == "normal"


async def test_student_cannot_edit_the_calendar(school_student_client: AsyncClient) -> None:
    status = {**ONE_DAY, "kind": "holiday"}

    assert (await school_student_client.put("/calendar/statuses", json=status)).status_code == 403


async def test_change_is_published_to_its_scope(
    database_url: str, staff_client: AsyncClient
) -> None:
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:
        await connection.execute(f"LISTEN {CHANNEL_NAME}")

        await staff_client.put("/calendar/statuses", json={**ONE_DAY, "grade": 2, "kind": "exam"})

        [notification] = [item async for item in connection.notifies(timeout=5, stop_after=1)]
    event = Event.model_validate_json(notification.payload)
    assert (event.type, event.audience.grade) == ("calendar.changed", 2)
    assert event.audience.includes_personal_accounts


@pytest.mark.parametrize(("subject", "expected"), [("특강", ["특강"]), (None, [])])
async def test_staff_lesson_replaces_the_imported_one(
    session: AsyncSession,
    school: School,
    staff_client: AsyncClient,
    school_student_client: AsyncClient,
    subject: str | None,
    expected: list[str],
) -> None:
    await create_lesson(session, school)

    await staff_client.put("/calendar/lessons", json={**FIRST_PERIOD, "subject": subject})

    assert await fetch_subjects(school_student_client) == expected


async def test_deleting_a_staff_lesson_reveals_the_imported_one(
    session: AsyncSession,
    school: School,
    staff_client: AsyncClient,
    school_student_client: AsyncClient,
) -> None:
    await create_lesson(session, school)
    await staff_client.put("/calendar/lessons", json={**FIRST_PERIOD, "subject": "특강"})

    await staff_client.delete("/calendar/lessons", params=FIRST_PERIOD)

    assert await fetch_subjects(school_student_client) == ["문학"]


async def test_weekly_lesson_skips_imported_exam_days(
    session: AsyncSession,
    school: School,
    staff_client: AsyncClient,
    school_student_client: AsyncClient,
) -> None:
    dates = [WEDNESDAY + timedelta(weeks=week) for week in range(4)]
    await create_lesson(session, school, date=dates[1], kind="exam", exam_name="중간고사")
    lesson = {**FIRST_PERIOD, "to": dates[2].isoformat(), "subject": "특강"}

    await staff_client.put("/calendar/lessons", json=lesson)

    subjects = [await fetch_subjects(school_student_client, date) for date in dates]
    assert subjects == [["특강"], ["문학"], ["특강"], []]


async def test_staff_lesson_changes_the_listing_of_its_own_class_only(
    session: AsyncSession, school: School, staff_client: AsyncClient
) -> None:
    await create_lesson(session, school, class_name="4")
    await create_lesson(session, school, grade=1)

    await staff_client.put("/calendar/lessons", json={**FIRST_PERIOD, "subject": "특강"})

    items = (await staff_client.get("/calendar/classes")).json()["items"]
    assert [f"{item['grade']}-{item['className']}" for item in items] == ["1-3", "2-3", "2-4"]


async def test_classes_include_those_with_only_accounts(
    session: AsyncSession, school: School, staff_client: AsyncClient
) -> None:
    await create_lesson(session, school)
    for class_name in ["3", "4"]:
        await create_school_student(session, school, class_name=class_name, department="일반학과")

    items = (await staff_client.get("/calendar/classes")).json()["items"]

    assert [(item["className"], item["department"]) for item in items] == [("3", None), ("4", None)]


async def test_staff_menu_reaches_students(
    staff_client: AsyncClient, school_student_client: AsyncClient
) -> None:
    meal = {"kcal": 650, "items": [{"name": "두부조림", "allergens": [5, 6]}]}

    await staff_client.put(LUNCH_PATH, json=meal)

    assert (await fetch_day(school_student_client))["meals"] == [{"type": "lunch", **meal}]


async def test_codes_pasted_into_a_dish_name_become_its_allergens(
    staff_client: AsyncClient, school_student_client: AsyncClient
) -> None:
    await staff_client.put(LUNCH_PATH, json={"items": [{"name": "국 (5.6)", "allergens": []}]})

    [meal] = (await fetch_day(school_student_client))["meals"]
    assert meal["items"] == [{"name": "국", "allergens": [5, 6]}]


async def test_empty_staff_menu_hides_the_imported_meal_until_deleted(
    school: School, staff_client: AsyncClient, school_student_client: AsyncClient
) -> None:
    await upload_rows(staff_client, build_meal_row(school_code=school.school_code))

    await staff_client.put(LUNCH_PATH, json={"items": []})
    assert (await fetch_day(school_student_client))["meals"] == []

    await staff_client.delete(LUNCH_PATH)
    assert len((await fetch_day(school_student_client))["meals"]) == 1


async def test_uploaded_timetable_reaches_students(
    school: School, staff_client: AsyncClient, school_student_client: AsyncClient
) -> None:
    response = await upload_rows(staff_client, build_lesson_row(school_code=school.school_code))

    assert (response.json()["kind"], response.json()["savedCount"]) == ("timetable", 1)
    assert await fetch_subjects(school_student_client) == ["문학"]


async def test_upload_with_another_schools_row_changes_nothing(
    school: School, staff_client: AsyncClient, school_student_client: AsyncClient
) -> None:
    own_row = build_lesson_row(school_code=school.school_code)

    response = await upload_rows(staff_client, own_row, build_lesson_row())

    details = response.json()["details"]
    assert details == {"reason": "other_school", "rowNumber": 3, "column": "행정표준코드"}
    assert await fetch_subjects(school_student_client) == []
