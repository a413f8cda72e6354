import { createPlan } from "../../testing/schoolDayFactories";
import {
  buildCellOverride,
  createOverride,
  hasTimetable,
  toggleElectiveCell,
  withElective,
  withoutElective,
  withOverrides,
} from "./timetablePlan";

const CHEMISTRY = { id: "chemistry", name: "Chemistry", room: null };
const MONDAY_FIRST = { weekday: 1, period: 1 };
const FRIDAY_SECOND = { weekday: 5, period: 2 };

test("saving one cell keeps the other cells", () => {
  const existing = createOverride(MONDAY_FIRST, { subject: "Art" });
  const added = createOverride(FRIDAY_SECOND, { memo: "Quiz" });

  const plan = withOverrides(createPlan({ overrides: [existing] }), [added]);

  expect(plan.overrides).toEqual([existing, added]);
});

test("an override without fields restores the class's lesson", () => {
  const plan = createPlan({ overrides: [createOverride(MONDAY_FIRST, { subject: "Art" })] });

  expect(withOverrides(plan, [createOverride(MONDAY_FIRST)]).overrides).toEqual([]);
});

test("saving an elective twice stores it once", () => {
  const plan = withElective(withElective(createPlan(), CHEMISTRY), CHEMISTRY);

  expect(plan.electives).toEqual([CHEMISTRY]);
});

test("placing an elective replaces the cell's subject and room but keeps its memo", () => {
  const overrides = [createOverride(MONDAY_FIRST, { subject: "Art", room: "3-1", memo: "Apron" })];

  const override = toggleElectiveCell(createPlan({ overrides }), CHEMISTRY.id, MONDAY_FIRST);

  expect(override).toEqual(
    createOverride(MONDAY_FIRST, { electiveId: CHEMISTRY.id, memo: "Apron" }),
  );
});

test("deleting an elective clears its cells and keeps their memos", () => {
  const overrides = [
    createOverride(MONDAY_FIRST, { electiveId: CHEMISTRY.id }),
    createOverride(FRIDAY_SECOND, { electiveId: CHEMISTRY.id, memo: "Quiz" }),
  ];

  const plan = withoutElective(createPlan({ electives: [CHEMISTRY], overrides }), CHEMISTRY.id);

  expect(plan.overrides).toEqual([createOverride(FRIDAY_SECOND, { memo: "Quiz" })]);
});

test("a memo alone is not a timetable", () => {
  const overrides = [createOverride(MONDAY_FIRST, { memo: "Quiz" })];

  expect(hasTimetable(createPlan({ hasClassTimetable: false, overrides }))).toBe(false);
});

test("typing an elective's name links the cell to the elective and its room", () => {
  const plan = createPlan({ electives: [{ ...CHEMISTRY, room: "Lab 1" }] });
  const fields = { subject: " Chemistry ", room: "Lab 1", memo: "" };

  const override = buildCellOverride(plan, MONDAY_FIRST, fields);

  expect(override).toEqual(createOverride(MONDAY_FIRST, { electiveId: CHEMISTRY.id }));
});
