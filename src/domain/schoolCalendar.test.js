import { getAcademicYear, getSchoolWeekStart, toDateKey } from "./schoolCalendar";

test("the last day of February belongs to the previous academic year", () => {
  expect(getAcademicYear(new Date(2028, 1, 29, 23, 59))).toBe(2027);
});

test("1 March starts a new academic year", () => {
  expect(getAcademicYear(new Date(2027, 2, 1))).toBe(2027);
});

test("a Friday shows its own week", () => {
  expect(toDateKey(getSchoolWeekStart(new Date(2027, 2, 19)))).toBe("2027-03-15");
});

test.each([20, 21])("the weekend date %i March shows the coming week", (dayOfMonth) => {
  expect(toDateKey(getSchoolWeekStart(new Date(2027, 2, dayOfMonth)))).toBe("2027-03-22");
});
