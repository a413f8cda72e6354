import { expect, test } from "../support/fixtures";
import { isOrdinaryDay, setClockToSeededDay } from "../support/schoolDaySteps";

// No other test reads this class, so its days can be changed.
const STUDENT = { kind: "personal", joinsSchool: true, grade: 1, className: "4" };

test("a period that a teacher cancels shows on the student's timetable", async ({ app, page }) => {
  await app.signIn(STUDENT);
  await setClockToSeededDay(app, isOrdinaryDay, "10:05");
  await app.signIn({ kind: "staff" });
  await app.open("/staff/calendar");

  await app.getButton("calendar:status.add").click();
  for (const name of ["Class", "Grade 1", "Class 4"]) {
    await page.getByRole("radio", { name, exact: true }).click();
  }
  await page.getByRole("checkbox", { name: "Period 3" }).check();
  await app.getButton("common:save").click();
  await expect(app.getText("calendar:applied")).toBeVisible();

  await app.signIn(STUDENT);
  await app.open("/student/timetable");
  await expect(page.getByRole("button", { name: /Period 3, Cancelled/ })).toBeVisible();
});

test("a teacher's NEIS file reaches the class", async ({ app }) => {
  const student = await app.createSession(STUDENT);
  await app.signIn({ kind: "staff" });
  await app.open("/staff/calendar/import");
  const [school] = (await app.api.get(`/schools?q=${app.user.schoolName}`)).items;
  const csv = [
    "시도교육청코드,행정표준코드,학교명,시간표일자,학년,학급명,교시,수업내용",
    `${school.officeCode},${school.schoolCode},${school.name},20250514,1,4,1,* Astronomy`,
  ].join("\n");

  await app.chooseFiles(app.getButton("calendar:import.choose"), {
    name: "timetable.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(csv),
  });

  await expect
    .poll(async () => (await student.api.get("/day?date=2025-05-14")).lessons)
    .toMatchObject([{ period: 1, subject: "Astronomy" }]);
});
