import {
  createDay,
  createDayStatus,
  createLessons,
  createPlan,
  WEDNESDAY,
} from "../../testing/schoolDayFactories";
import { findNextSchoolDay, getDayProgress, listFinishedLessons } from "./dayProgress";
import { parseTime } from "./timeOfDay";
import { mergeSchoolDay } from "./timetableMerge";

function createSchoolDay(dayFields) {
  return mergeSchoolDay(createDay(dayFields), createPlan());
}

describe("getDayProgress", () => {
  test("acceptance 1: at 10:05 the second period runs and the third is next", () => {
    expect(getDayProgress(createSchoolDay(), parseTime("10:05"))).toMatchObject({
      kind: "period",
      end: "10:30",
      currentSlot: { period: 2, subject: "Algebra" },
      nextSlot: { period: 3, subject: "English" },
    });
  });

  test("acceptance 3: a holiday has no period and no countdown", () => {
    const holiday = createSchoolDay({ status: createDayStatus({ kind: "holiday" }) });

    expect(getDayProgress(holiday, parseTime("10:05"))).toMatchObject({
      kind: "holiday",
      currentSlot: null,
      end: null,
    });
  });

  test("the next class skips cancelled and free periods", () => {
    const schoolDay = createSchoolDay({
      lessons: createLessons(["Literature", "Algebra", null, "History"]),
      status: createDayStatus({ cancelled: [2] }),
    });

    expect(getDayProgress(schoolDay, parseTime("09:00")).nextSlot.subject).toBe("History");
  });

  test("school is over after the last lesson although the bell schedule continues", () => {
    expect(getDayProgress(createSchoolDay(), parseTime("14:20")).kind).toBe("afterSchool");
  });

  test("an unpublished day follows the bell schedule", () => {
    const schoolDay = createSchoolDay({ isPublished: false, lessons: [] });

    expect(getDayProgress(schoolDay, parseTime("14:40")).currentSlot.period).toBe(6);
  });

  test("an empty weekday of a manual timetable has no classes", () => {
    const day = createDay({ isPublished: false, lessons: [] });
    const schoolDay = mergeSchoolDay(day, createPlan({ hasClassTimetable: false }));

    expect(getDayProgress(schoolDay, parseTime("10:05")).kind).toBe("noClasses");
  });
});

test("finished lessons are latest first, without repeats or cancelled periods", () => {
  const schoolDay = createSchoolDay({
    lessons: createLessons(["Art", "Algebra", "English", "Art", "Music"]),
    status: createDayStatus({ cancelled: [3] }),
  });

  const lessons = listFinishedLessons(schoolDay, parseTime("12:30"));

  expect(lessons.map((slot) => slot.period)).toEqual([4, 2]);
});

test("homeroom and club periods are not finished lessons", () => {
  const schoolDay = createSchoolDay({ lessons: createLessons(["자율", "동아리"]) });

  expect(listFinishedLessons(schoolDay, parseTime("12:30"))).toEqual([]);
});

test("the next school day skips holidays and weekends", () => {
  const holidayStatus = createDayStatus({ kind: "holiday" });
  const schoolDays = [
    createSchoolDay(),
    createSchoolDay({ date: "2027-03-19", status: holidayStatus }),
    createSchoolDay({ date: "2027-03-20", lessons: [] }),
    createSchoolDay({ date: "2027-03-22" }),
  ];

  expect(findNextSchoolDay(schoolDays, WEDNESDAY).date).toBe("2027-03-22");
});
