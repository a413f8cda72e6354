import { getAcademicYear, getSchoolWeekStart, needsClassSelection } from "./schoolCalendar";

test("the last day of February belongs to the previous academic year", () => {
  expect(getAcademicYear(new Date(2028, 1, 29, 23, 59))).toBe(2027);
});

test("1 March starts a new academic year", () => {
  expect(getAcademicYear(new Date(2027, 2, 1))).toBe(2027);
});

test("a Friday shows its own week", () => {
  expect(getSchoolWeekStart("2027-03-19")).toBe("2027-03-15");
});

test.each(["2027-03-20", "2027-03-21"])("the weekend date %s shows the coming week", (date) => {
  expect(getSchoolWeekStart(date)).toBe("2027-03-22");
});

describe("needsClassSelection", () => {
  const user = { accountType: "personal", schoolId: "school-1", academicYear: 2026 };
  const plan = { needsDepartment: false };

  test("is false until the end of February", () => {
    expect(needsClassSelection(user, plan, "2027-02-28")).toBe(false);
  });

  test("is true from March", () => {
    expect(needsClassSelection(user, plan, "2027-03-01")).toBe(true);
  });

  test("is true when the class name is shared by several departments", () => {
    expect(needsClassSelection(user, { needsDepartment: true }, "2027-02-28")).toBe(true);
  });

  test("is false for a school account", () => {
    expect(needsClassSelection({ ...user, accountType: "school" }, plan, "2027-03-01")).toBe(false);
  });
});
