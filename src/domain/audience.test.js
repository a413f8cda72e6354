import { countAudienceStudents, isTargetSelected, toggleTarget } from "./audience";

const createTarget = (grade, className = null, department = null) => ({
  grade,
  className,
  department,
});

test("choosing a grade replaces its classes and keeps other grades", () => {
  const audience = [createTarget(1, "1"), createTarget(2, "3")];

  expect(toggleTarget(audience, createTarget(2))).toEqual([createTarget(1, "1"), createTarget(2)]);
});

test("choosing a class replaces its grade", () => {
  expect(toggleTarget([createTarget(2)], createTarget(2, "3"))).toEqual([createTarget(2, "3")]);
});

test("clearing the last target gives no audience, not the whole school", () => {
  expect(toggleTarget([createTarget(2, "3")], createTarget(2, "3"))).toBeNull();
});

test("orders class 2 before class 10", () => {
  const audience = toggleTarget([createTarget(1, "10")], createTarget(1, "2"));

  expect(audience.map(({ className }) => className)).toEqual(["2", "10"]);
});

test("tells classes of one name apart by department", () => {
  const audience = [createTarget(1, "1", "Cooking")];

  expect(isTargetSelected(audience, createTarget(1, "1", "Baking"))).toBe(false);
});

test.each([
  [[], 60],
  [[createTarget(2)], 50],
  [[createTarget(1, "1"), createTarget(2, "2")], 40],
])("counts the students of %j", (audience, expectedCount) => {
  const classes = [
    { ...createTarget(1, "1"), studentCount: 10 },
    { ...createTarget(2, "1"), studentCount: 20 },
    { ...createTarget(2, "2"), studentCount: 30 },
  ];

  expect(countAudienceStudents(audience, classes)).toBe(expectedCount);
});
