import {
  createDay,
  createDayStatus,
  createLessons,
  createPlan,
} from "../../testing/schoolDayFactories";
import { MAX_REMINDER_COUNT, planReminders } from "./reminderSchedule";
import { mergeSchoolDay } from "./timetableMerge";
import { createOverride } from "./timetablePlan";

const createSchoolDay = (fields) => mergeSchoolDay(createDay(fields), createPlan());
const createTime = (hour, minute, day = 17) => new Date(2027, 2, day, hour, minute);

function createSources(sources) {
  return {
    now: createTime(6, 0),
    schoolDays: [createSchoolDay()],
    allergenCodes: [],
    assessments: [],
    ...sources,
  };
}

test("nothing is planned with every switch off", () => {
  expect(planReminders([], createSources())).toEqual([]);
});

test("a holiday has no morning summary and no class reminder", () => {
  const schoolDays = [createSchoolDay({ status: createDayStatus({ kind: "holiday" }) })];

  expect(planReminders(["morningSummary", "nextClass"], createSources({ schoolDays }))).toEqual([]);
});

test("cancelled and free periods have no class reminder", () => {
  const lessons = createLessons(["Algebra", null, "Music", "History"]);
  const schoolDays = [createSchoolDay({ lessons, status: createDayStatus({ cancelled: [3] }) })];

  const reminders = planReminders(["nextClass"], createSources({ schoolDays }));

  expect(reminders.map(({ slot }) => slot.subject)).toEqual(["Algebra", "History"]);
});

test("the first class reminder is 5 minutes before the next lesson", () => {
  const [reminder] = planReminders(["nextClass"], createSources({ now: createTime(10, 5) }));

  expect(reminder.date).toEqual(createTime(10, 35));
});

test("the morning summary keeps its time when period 1 is cancelled", () => {
  const schoolDays = [createSchoolDay({ status: createDayStatus({ cancelled: [1] }) })];

  const [summary] = planReminders(["morningSummary"], createSources({ schoolDays }));

  expect(summary).toMatchObject({
    date: createTime(7, 40),
    slot: { period: 2 },
    cancelledPeriods: [1],
  });
});

test("the morning summary lists the dishes that match an allergy", () => {
  const items = [
    { name: "Rice", allergens: [] },
    { name: "Gratin", allergens: [2, 6] },
  ];
  const schoolDays = [createSchoolDay({ meals: [{ type: "lunch", items }] })];

  const [summary] = planReminders(
    ["morningSummary"],
    createSources({ schoolDays, allergenCodes: [2] }),
  );

  expect(summary.flaggedDishNames).toEqual(["Gratin"]);
});

test("an allergy match has a morning summary on a day without known lessons", () => {
  const meals = [{ type: "lunch", items: [{ name: "Gratin", allergens: [2] }] }];
  const schoolDays = [createSchoolDay({ lessons: [], isPublished: false, meals })];

  const [summary] = planReminders(
    ["morningSummary"],
    createSources({ schoolDays, allergenCodes: [2] }),
  );

  expect(summary).toMatchObject({ date: createTime(7, 40), flaggedDishNames: ["Gratin"] });
});

test("an elective on an unpublished day is not reported as the first class", () => {
  const plan = createPlan({
    overrides: [createOverride({ weekday: 3, period: 6 }, { subject: "Physics" })],
  });
  const schoolDays = [mergeSchoolDay(createDay({ lessons: [], isPublished: false }), plan)];

  expect(planReminders(["morningSummary"], createSources({ schoolDays }))).toEqual([]);
});

test("the morning summary reports make-up lessons and the day's own bell times", () => {
  const lessons = [{ period: 2, subject: "Algebra", room: null, isMakeUp: true }];
  const schoolDays = [createSchoolDay({ lessons, bellSource: "dayStatus" })];

  const [summary] = planReminders(["morningSummary"], createSources({ schoolDays }));

  expect(summary).toMatchObject({ hasChangedBells: true, makeUpPeriods: [2] });
});

test("review reminders start on the next day with due questions", () => {
  const [reminder] = planReminders(
    ["review"],
    createSources({ nextReviewDate: createTime(0, 0, 18) }),
  );

  expect(reminder.date).toEqual(createTime(20, 0, 18));
});

describe("with more class reminders than the limit", () => {
  const schoolDays = Array.from({ length: 14 }, (_, index) =>
    createSchoolDay({ date: `2027-03-${17 + index}` }),
  );
  const assessments = [{ id: "essay", dueAt: createTime(18, 0, 31).toISOString() }];
  const reminders = planReminders(
    ["nextClass", "deadline"],
    createSources({ schoolDays, assessments }),
  );

  test("the plan stays within the limit", () => {
    expect(reminders).toHaveLength(MAX_REMINDER_COUNT);
  });

  test("a later deadline keeps its reminders", () => {
    const dates = reminders.filter(({ kind }) => kind === "deadline").map(({ date }) => date);

    expect(dates).toEqual([createTime(18, 0, 30), createTime(15, 0, 31)]);
  });
});
