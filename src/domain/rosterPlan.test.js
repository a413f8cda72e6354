import * as fc from "fast-check";

import {
  buildBatchRows,
  buildRosterPlan,
  getAvailableCandidateIds,
  NEW_STUDENT,
  SKIP_ROW,
  splitIntoBatches,
} from "./rosterPlan";

const UNDECIDED_ROW = {
  displayName: "김민준",
  grade: 2,
  className: "3",
  action: "choose",
  accountId: null,
  candidateIds: ["a", "b"],
};
const PREVIEW = { rows: [UNDECIDED_ROW, UNDECIDED_ROW], leaverIds: ["a", "b", "graduate"] };

test("an account chosen for one row is not offered for another", () => {
  const plan = buildRosterPlan(PREVIEW, { 0: "a" });

  expect(getAvailableCandidateIds(plan, plan.rows[1])).toEqual(["b"]);
});

test("a candidate that no row chose is a leaver", () => {
  expect(buildRosterPlan(PREVIEW, { 0: "a", 1: NEW_STUDENT }).leaverIds).toEqual(["b", "graduate"]);
});

test("the candidates of a skipped row are not leavers", () => {
  expect(buildRosterPlan(PREVIEW, { 0: "a", 1: SKIP_ROW }).leaverIds).toEqual(["graduate"]);
});

test("skipped and unchanged rows are not sent", () => {
  const preview = {
    rows: [UNDECIDED_ROW, { ...UNDECIDED_ROW, action: "unchanged" }],
    leaverIds: [],
  };

  expect(buildBatchRows(buildRosterPlan(preview, { 0: SKIP_ROW }))).toEqual([]);
});

test("an unconfirmed suggestion is neither sent nor a leaver", () => {
  const row = { ...UNDECIDED_ROW, candidateIds: ["a"], suggestedAccountId: "a" };

  const plan = buildRosterPlan({ rows: [row], leaverIds: ["a"] }, {});

  expect([buildBatchRows(plan), plan.leaverIds]).toEqual([[], []]);
});

test("a new student is numbered after an identical existing one", () => {
  const rows = buildBatchRows(buildRosterPlan(PREVIEW, { 0: NEW_STUDENT, 1: "a" }));

  expect(rows).toMatchObject([
    { accountId: "a", occurrence: 1 },
    { accountId: null, occurrence: 2 },
  ]);
});

test("batches keep every item in order and within the size", () => {
  const property = fc.property(
    fc.array(fc.nat()),
    fc.integer({ min: 1, max: 5 }),
    (items, size) => {
      const batches = splitIntoBatches(items, size);

      expect(batches.flat()).toEqual(items);
      expect(batches.every((batch) => batch.length > 0 && batch.length <= size)).toBe(true);
    },
  );

  fc.assert(property, { seed: 1 });
});
