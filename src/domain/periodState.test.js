import * as fc from "fast-check";

import { getPeriodState } from "./periodState";
import { MINUTES_PER_DAY, parseTime, toTimeString } from "./timeOfDay";

const PERIODS = [
  { no: 1, start: "08:40", end: "09:30" },
  { no: 2, start: "09:40", end: "10:30" },
  { no: 3, start: "10:40", end: "11:30" },
  { no: 4, start: "11:40", end: "12:30" },
  { no: 5, start: "13:30", end: "14:20" },
];

const periodsArbitrary = fc
  .array(
    fc.record({
      gapMinutes: fc.integer({ min: 0, max: 60 }),
      periodMinutes: fc.integer({ min: 1, max: 55 }),
    }),
    { maxLength: 12 },
  )
  .map((durations) => {
    let endMinute = 0;
    return durations.map(({ gapMinutes, periodMinutes }, index) => {
      const startMinute = endMinute + gapMinutes;
      endMinute = startMinute + periodMinutes;
      return { no: index + 1, start: toTimeString(startMinute), end: toTimeString(endMinute) };
    });
  });
const minuteArbitrary = fc.integer({ min: 0, max: MINUTES_PER_DAY - 1 });

test.each([
  ["08:39", "beforeSchool", "08:40"],
  ["08:40", "period", "09:30"],
  ["10:29", "period", "10:30"],
  ["10:30", "break", "10:40"],
  ["12:30", "lunch", "13:30"],
  ["14:20", "afterSchool", null],
])("at %s the state is %s until %s", (time, kind, end) => {
  expect(getPeriodState(PERIODS, parseTime(time))).toMatchObject({ kind, end });
});

test("the current period is the one where start <= now < end", () => {
  const property = fc.property(periodsArbitrary, minuteArbitrary, (periods, minute) => {
    const expectedPeriod = periods.find(
      (period) => parseTime(period.start) <= minute && minute < parseTime(period.end),
    );

    expect(getPeriodState(periods, minute).period).toBe(expectedPeriod ?? null);
  });

  fc.assert(property, { seed: 11, numRuns: 500 });
});

test("a state lasts until its next bell and changes there", () => {
  const property = fc.property(periodsArbitrary, minuteArbitrary, (periods, minute) => {
    const state = getPeriodState(periods, minute);
    fc.pre(state.end !== null);
    const bellMinute = parseTime(state.end);

    expect(getPeriodState(periods, bellMinute - 1)).toEqual(state);
    expect(getPeriodState(periods, bellMinute)).not.toEqual(state);
  });

  fc.assert(property, { seed: 12 });
});
