import * as fc from "fast-check";

import {
  createDay,
  createDayStatus,
  createLessons,
  createPlan,
  WEDNESDAY,
} from "../../testing/schoolDayFactories";
import { SCHOOL_WEEKDAYS, shiftDate } from "./schoolCalendar";
import { buildTypicalWeek, mergeClassDay, mergeSchoolDay } from "./timetableMerge";
import { createOverride } from "./timetablePlan";

const CHEMISTRY = { id: "chemistry", name: "Chemistry", room: "Lab 1" };
const EXAM_PERIODS = [{ no: 1, start: "09:00", end: "10:00" }];

function createPlanWithOverride(period, fields) {
  const overrides = [createOverride({ weekday: 3, period }, fields)];
  return createPlan({ electives: [CHEMISTRY], overrides });
}

describe("overrides", () => {
  test("acceptance 2: an elective replaces the lesson in my view only", () => {
    const plan = createPlanWithOverride(5, { electiveId: CHEMISTRY.id });

    expect(mergeSchoolDay(createDay(), plan).slots[4].subject).toBe("Chemistry");
    expect(mergeClassDay(createDay(), plan).slots[4].subject).toBe("Music");
  });

  test("a cell's room replaces its elective's room", () => {
    const plan = createPlanWithOverride(1, { electiveId: CHEMISTRY.id, room: "Lab 2" });

    expect(mergeSchoolDay(createDay(), plan).slots[0].room).toBe("Lab 2");
  });

  test("a replaced lesson's room is not shown for the student's subject", () => {
    const lessons = [{ period: 1, subject: "Music", room: "Music room", isMakeUp: false }];
    const plan = createPlanWithOverride(1, { subject: "Art" });

    expect(mergeSchoolDay(createDay({ lessons }), plan).slots[0].room).toBeNull();
  });

  test("a memo alone keeps the class's subject", () => {
    const plan = createPlanWithOverride(1, { memo: "Bring the novel" });

    expect(mergeSchoolDay(createDay(), plan).slots[0]).toMatchObject({
      subject: "Literature",
      memo: "Bring the novel",
      isOverridden: false,
    });
  });

  test("an overridden cell also has the class's subject on an exam day", () => {
    const day = createDay({ status: createDayStatus({ kind: "exam" }) });
    const plan = createPlanWithOverride(2, { electiveId: CHEMISTRY.id });

    expect(mergeSchoolDay(day, plan).slots[1]).toMatchObject({
      subject: "Chemistry",
      examSubject: "Algebra",
    });
  });

  describe("on an exam day", () => {
    function mergeFifthPeriod(dayFields) {
      const status = createDayStatus({ kind: "exam" });
      const day = createDay({ status, lessons: createLessons(["Algebra"]), ...dayFields });
      return mergeSchoolDay(day, createPlanWithOverride(5, { electiveId: CHEMISTRY.id })).slots[4];
    }

    test("an elective after the class's last period appears without times", () => {
      expect(mergeFifthPeriod()).toMatchObject({ subject: "Chemistry", start: null, end: null });
    });

    test("an elective has the times of the date's own bells", () => {
      const slot = mergeFifthPeriod({ bellSource: "dayStatus" });

      expect(slot).toMatchObject({ subject: "Chemistry", start: "13:30" });
    });

    test("an elective has the regular times when the class has no lessons", () => {
      const slot = mergeFifthPeriod({ lessons: [] });

      expect(slot).toMatchObject({ subject: "Chemistry", start: "13:30" });
    });
  });

  test("an override after the last bell appears without times", () => {
    const plan = createPlanWithOverride(8, { subject: "Debate" });

    expect(mergeSchoolDay(createDay(), plan).slots.at(-1)).toMatchObject({
      period: 8,
      start: null,
    });
  });
});

describe("bells", () => {
  const ownBells = [{ no: 1, start: "08:00", end: "08:45" }];

  test("the student's bells replace the school's regular bells", () => {
    const schoolDay = mergeSchoolDay(createDay(), createPlan({ bellSchedule: ownBells }));

    expect(schoolDay.slots[0].start).toBe("08:00");
  });

  test("the school's exam bells replace the student's regular bells", () => {
    const day = createDay({ periods: EXAM_PERIODS, bellSource: "dayStatus" });

    const schoolDay = mergeSchoolDay(day, createPlan({ bellSchedule: ownBells }));

    expect(schoolDay.slots.map((slot) => slot.start)).toEqual(["09:00"]);
  });

  test("a school's exam keeps its name when the student enters its bells", () => {
    const day = createDay({ status: createDayStatus({ kind: "exam", label: "Midterms" }) });
    const dayStatuses = [{ date: WEDNESDAY, kind: "exam", label: null, periods: EXAM_PERIODS }];

    expect(mergeSchoolDay(day, createPlan({ dayStatuses })).label).toBe("Midterms");
  });

  test("a personal exam day has only its own periods", () => {
    const dayStatuses = [{ date: WEDNESDAY, kind: "exam", label: null, periods: EXAM_PERIODS }];

    const schoolDay = mergeSchoolDay(createDay(), createPlan({ dayStatuses }));

    expect(schoolDay).toMatchObject({ kind: "exam", slots: [{ period: 1, start: "09:00" }] });
  });
});

describe("day kinds", () => {
  test("a date without lesson rows is unpublished and not a holiday", () => {
    const schoolDay = mergeSchoolDay(createDay({ isPublished: false, lessons: [] }), createPlan());

    expect(schoolDay).toMatchObject({ kind: "normal", isUnpublished: true });
  });

  test("a manual timetable is never unpublished", () => {
    const day = createDay({ isPublished: false, lessons: [] });

    expect(mergeSchoolDay(day, createPlan({ hasClassTimetable: false })).isUnpublished).toBe(false);
  });

  test("the regular Saturday closure is a weekend", () => {
    const status = createDayStatus({ kind: "holiday", label: "토요휴업일" });

    expect(mergeSchoolDay(createDay({ date: "2027-03-20", status }), createPlan()).kind).toBe(
      "weekend",
    );
  });

  test("a Saturday with lessons is a school day", () => {
    expect(mergeSchoolDay(createDay({ date: "2027-03-20" }), createPlan()).kind).toBe("normal");
  });

  test("the class view ignores a personal holiday", () => {
    const plan = createPlan({ dayStatuses: [{ date: WEDNESDAY, kind: "holiday" }] });

    expect(mergeClassDay(createDay(), plan).kind).toBe("normal");
  });
});

test("the typical week takes an exam day's lessons from the following week", () => {
  const status = createDayStatus({ kind: "exam" });
  const examWeek = SCHOOL_WEEKDAYS.map((weekday) =>
    createDay({ date: shiftDate("2027-03-14", weekday), status, lessons: createLessons(["Exam"]) }),
  );

  const typicalWeek = buildTypicalWeek(
    [...examWeek, createDay({ date: "2027-03-22" })],
    createPlan(),
  );

  expect(typicalWeek[0].slots[0].subject).toBe("Literature");
});

describe("properties", () => {
  const periodArbitrary = fc.integer({ min: 1, max: 6 });
  const dayArbitrary = fc
    .array(fc.constantFrom("Algebra", "English", null), { maxLength: 6 })
    .map((subjects) => createDay({ lessons: createLessons(subjects) }));
  const planArbitrary = fc
    .uniqueArray(
      fc.record({
        weekday: fc.integer({ min: 2, max: 4 }),
        period: periodArbitrary,
        subject: fc.constantFrom("Art", "Debate", null),
        memo: fc.constantFrom("Homework", null),
      }),
      { selector: ({ weekday, period }) => `${weekday}/${period}` },
    )
    .map((cells) => createPlan({ overrides: cells.map((cell) => createOverride(cell, cell)) }));

  test("each cell shows its override's subject, and otherwise the class's", () => {
    const property = fc.property(
      dayArbitrary,
      planArbitrary,
      periodArbitrary,
      (day, plan, period) => {
        const override = plan.overrides.find(
          (cell) => cell.weekday === 3 && cell.period === period,
        );
        const lesson = day.lessons.find((candidate) => candidate.period === period);

        const slot = mergeSchoolDay(day, plan).slots[period - 1];

        expect(slot.subject).toBe(override?.subject ?? lesson?.subject ?? null);
      },
    );

    fc.assert(property, { seed: 21, numRuns: 300 });
  });

  test("overrides never change the class view", () => {
    const property = fc.property(dayArbitrary, planArbitrary, (day, plan) => {
      expect(mergeClassDay(day, plan)).toEqual(mergeSchoolDay(day, createPlan()));
    });

    fc.assert(property, { seed: 22 });
  });

  test("a holiday hides every lesson and override", () => {
    const property = fc.property(dayArbitrary, planArbitrary, (day, plan) => {
      const holiday = { ...day, status: createDayStatus({ kind: "holiday" }) };

      expect(mergeSchoolDay(holiday, plan).slots).toEqual([]);
    });

    fc.assert(property, { seed: 23 });
  });

  test("exactly the periods that the school or the student cancels are cancelled", () => {
    const arbitraries = [dayArbitrary, planArbitrary, periodArbitrary, periodArbitrary];
    const property = fc.property(...arbitraries, (day, plan, schoolPeriod, studentPeriod) => {
      const { slots } = mergeSchoolDay(
        { ...day, status: createDayStatus({ cancelled: [schoolPeriod] }) },
        { ...plan, cancellations: [{ date: WEDNESDAY, period: studentPeriod }] },
      );

      const cancelledSlots = slots.filter((slot) => slot.kind === "cancelled");
      expect(new Set(cancelledSlots.map((slot) => slot.period))).toEqual(
        new Set([schoolPeriod, studentPeriod]),
      );
    });

    fc.assert(property, { seed: 24 });
  });
});
