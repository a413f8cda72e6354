import {
  findLastRepeatedDate,
  findReplacedStatus,
  getSemesterEnd,
  listDayEntries,
  listMonthWeeks,
  WHOLE_SCHOOL,
} from "./staffCalendar";

function createStatus(date, fields) {
  return { ...WHOLE_SCHOOL, date, kind: "exam", label: "Midterms", ...fields };
}

test("a month that starts on a weekend begins with the following week", () => {
  const mondays = listMonthWeeks("2027-05-20").map(([monday]) => monday);

  expect(mondays).toEqual(["2027-05-03", "2027-05-10", "2027-05-17", "2027-05-24", "2027-05-31"]);
});

test.each([
  ["2027-03-02", "2027-07-31"],
  ["2027-08-16", "2028-02-29"],
  ["2027-01-11", "2027-02-28"],
])("the semester of %s ends on %s", (date, expected) => {
  expect(getSemesterEnd(date)).toBe(expected);
});

test("a status repeats across a weekend until its label changes", () => {
  const statuses = [
    createStatus("2027-03-19"),
    createStatus("2027-03-22"),
    createStatus("2027-03-23", { label: "Resits" }),
  ];

  expect(findLastRepeatedDate(statuses, statuses[0])).toBe("2027-03-22");
});

test.each([
  [{ kind: "holiday" }, true],
  [{ kind: "cancelledPeriods" }, false],
  [{ grade: 2 }, false],
])("whether a status with %j replaces the school's exam is %s", (fields, expected) => {
  const statuses = [createStatus("2027-03-19")];

  const replacedStatus = findReplacedStatus(statuses, createStatus("2027-03-19", fields));

  expect(replacedStatus !== undefined).toBe(expected);
});

test("an imported holiday is listed before a cancellation", () => {
  const range = {
    statuses: [createStatus("2027-03-19", { kind: "cancelledPeriods" })],
    events: [{ date: "2027-03-19", kind: "holiday", name: "Founders' Day", grades: [] }],
  };

  const kinds = listDayEntries(range, "2027-03-19").map(({ kind }) => kind);

  expect(kinds).toEqual(["holiday", "cancelledPeriods"]);
});
