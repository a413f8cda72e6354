import * as fc from "fast-check";

import {
  appendPeriod,
  buildBellSchedule,
  buildExamBellSchedule,
  findLunchBreak,
  inferBellPattern,
  movePeriod,
  validateBellSchedule,
} from "./bellSchedule";
import { parseTime, toTimeString } from "./timeOfDay";

const HIGH_SCHOOL_PATTERN = {
  firstBell: "08:40",
  periodCount: 7,
  periodMinutes: 50,
  breakMinutes: 10,
  lunchAfterPeriod: 4,
  lunchMinutes: 60,
};

const patternArbitrary = fc.record({
  firstBell: fc.integer({ min: parseTime("08:20"), max: parseTime("09:10") }).map(toTimeString),
  periodCount: fc.integer({ min: 5, max: 12 }),
  periodMinutes: fc.integer({ min: 40, max: 50 }),
  breakMinutes: fc.integer({ min: 0, max: 15 }),
  lunchAfterPeriod: fc.constant(4),
  lunchMinutes: fc.integer({ min: 40, max: 90 }),
});

describe("buildBellSchedule", () => {
  test("separates periods by the break and puts lunch after its period", () => {
    expect(buildBellSchedule(HIGH_SCHOOL_PATTERN).slice(2, 5)).toEqual([
      { no: 3, start: "10:40", end: "11:30" },
      { no: 4, start: "11:40", end: "12:30" },
      { no: 5, start: "13:30", end: "14:20" },
    ]);
  });

  test("builds a valid schedule from any school-like pattern", () => {
    const property = fc.property(patternArbitrary, (pattern) => {
      expect(validateBellSchedule(buildBellSchedule(pattern))).toEqual([]);
    });

    fc.assert(property, { seed: 31 });
  });

  test("is reversed by inferBellPattern", () => {
    const property = fc.property(patternArbitrary, (pattern) => {
      expect(inferBellPattern(buildBellSchedule(pattern))).toEqual({ ...pattern });
    });

    fc.assert(property, { seed: 32 });
  });

  test("builds an invalid schedule when the periods run past midnight", () => {
    const periods = buildBellSchedule({ ...HIGH_SCHOOL_PATTERN, firstBell: "21:00" });

    expect(validateBellSchedule(periods)).not.toEqual([]);
  });
});

describe("validateBellSchedule", () => {
  const firstPeriod = { no: 1, start: "09:00", end: "09:50" };

  test("names the period that an overlapping one runs into", () => {
    const errors = validateBellSchedule([firstPeriod, { no: 2, start: "09:49", end: "10:40" }]);

    expect(errors).toEqual([{ no: 2, reason: "overlap", previous: firstPeriod }]);
  });

  test("accepts a period that starts when the previous one ends", () => {
    const errors = validateBellSchedule([firstPeriod, { no: 2, start: "09:50", end: "10:40" }]);

    expect(errors).toEqual([]);
  });

  test("refuses a period of zero minutes", () => {
    const errors = validateBellSchedule([{ no: 1, start: "09:00", end: "09:00" }]);

    expect(errors).toEqual([{ no: 1, reason: "endNotAfterStart" }]);
  });
});

test("a long morning break is not a lunch break", () => {
  const periods = [
    { no: 1, start: "09:00", end: "09:50" },
    { no: 2, start: "10:40", end: "11:30" },
  ];

  expect(findLunchBreak(periods)).toBeNull();
});

test("appendPeriod continues with the usual break and length", () => {
  const periods = appendPeriod(buildBellSchedule(HIGH_SCHOOL_PATTERN));

  expect(periods.at(-1)).toEqual({ no: 8, start: "16:30", end: "17:20" });
});

test("movePeriod keeps the length of the period", () => {
  const period = movePeriod({ no: 1, start: "09:00", end: "09:45" }, "08:50");

  expect(period).toEqual({ no: 1, start: "08:50", end: "09:35" });
});

test("an exam schedule starts at the regular first bell with longer breaks", () => {
  const periods = buildExamBellSchedule(buildBellSchedule(HIGH_SCHOOL_PATTERN));

  expect(periods.map((period) => period.start)).toEqual(["08:40", "09:50", "11:00"]);
});
