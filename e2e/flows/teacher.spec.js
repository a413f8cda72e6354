import { format } from "date-fns/format";

import { getSchoolDayTime } from "../../dev/schoolDayTime";
import { createApi } from "../support/api";
import { expect, test } from "../support/fixtures";
import { buildRosterCsv, chooseRosterFile } from "../support/rosters";

const STUDENT_COUNT = 900;
// The server hashes 900 passwords, which takes most of the test's time.
const IMPORT_TIMEOUT_MS = 240_000;

const getExactButton = (page, name) => page.getByRole("button", { name, exact: true });
const openTab = (page, name) => page.getByRole("tab", { name, exact: true }).click();
const goBack = (page) => getExactButton(page, "Back").filter({ visible: true }).click();

async function importRoster(app, page) {
  await app.open("/staff/accounts");
  await app.getButton("accounts:import.title").click();
  await chooseRosterFile(app, buildRosterCsv(STUDENT_COUNT));
  await app.getButton("accounts:preview.submit", { count: STUDENT_COUNT }).click();
  await expect(page.getByRole("progressbar", { name: "Progress" })).toBeVisible();
  await expect(page.getByText("900 slips ready")).toBeVisible({ timeout: IMPORT_TIMEOUT_MS });
}

/** Returns the login ID and password on the first slip. */
async function handOutSlips(app, page) {
  const download = page.waitForEvent("download");
  await app.getButton("accounts:slips.spreadsheet").click();
  expect((await download).suggestedFilename()).toBe("Bellnote accounts.xlsx");

  const popup = page.waitForEvent("popup");
  await app.getButton("accounts:slips.print").click();
  const slips = (await popup).locator("article");
  await expect(slips).toHaveCount(STUDENT_COUNT);
  const [loginId, password] = await slips.first().locator("td").allTextContents();
  await slips.page().close();

  await getExactButton(page, "Close").click();
  await getExactButton(page, "Leave").click();
  await expect(page.getByText("0 of 900 signed in")).toBeVisible();
  return { loginId, password };
}

async function signInWithSlip(request, { loginId, password }) {
  const temporary = await createApi(request).post("/auth/school", { loginId, password });
  const { token } = await createApi(request, temporary.token).post("/auth/password", {
    currentPassword: password,
    newPassword: "green window seat",
  });
  return createApi(request, token);
}

async function cancelPeriod(app, page) {
  await openTab(page, "Calendar");
  await app.getButton("calendar:status.add").click();
  await page.getByRole("radio", { name: "Cancelled", exact: true }).last().click();
  await page.getByRole("radio", { name: "School", exact: true }).last().click();
  await page.getByRole("checkbox", { name: app.t("timetable:period", { period: 6 }) }).click();
  await getExactButton(page, "Save").click();
  await expect(app.getText("calendar:applied")).toBeVisible();
}

/** Creates a notice, assessment or club for class 1-1. `fields` maps editor keys to text. */
async function createRecord(app, page, resource, fields) {
  await openTab(page, app.t(`common:tabs.${resource}`));
  await app.getButton(`${resource}:editor.createTitle`).last().click();
  for (const [key, text] of Object.entries(fields)) {
    await app.getField(`${resource}:editor.${key}`).fill(text);
  }
  await app.getButton("notices:audience.label").click();
  await page.getByRole("checkbox", { name: "Class 1-1", exact: true }).click();
  await getExactButton(page, "Done").click();
  await getExactButton(page, app.t(`${resource}:editor.create`)).click();
  await expect(app.getText(`${resource}:editor.created`)).toBeVisible();
}

async function collectAssessment(app, page, student) {
  await createRecord(app, page, "assessments", { title: "Lab report" });
  const [{ id }] = (await student.get("/assessments")).items;
  const files = {
    name: "report.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from("%PDF-1.7"),
  };
  await student.post(`/assessments/${id}/submission`, undefined, { multipart: { files } });
  await page.getByRole("button", { name: /Lab report/ }).click();

  const download = page.waitForEvent("download");
  await app.getButton("assessments:downloadAll").click();
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
  await goBack(page);
}

async function fillClub(app, page, student) {
  await createRecord(app, page, "clubs", { name: "Astronomy", capacity: "1" });
  const [{ id }] = (await student.get("/clubs")).items;
  await student.post(`/clubs/${id}/application`, { note: "I have a telescope." });
  await page.getByRole("button", { name: /Astronomy/ }).click();
  await app.getButton("clubs:decide.accepted").click();
  await expect(app.getText("clubs:seats", { acceptedCount: 1, capacity: 1 }).first()).toBeVisible();
}

test("a teacher takes a new school from its roster to a full club", async ({
  app,
  page,
  request,
}) => {
  test.setTimeout(IMPORT_TIMEOUT_MS + 120_000);
  await app.signIn({ kind: "staff", hasNewSchool: true });
  await app.setClock("10:05");

  await test.step("import 900 students", () => importRoster(app, page));
  const slip = await test.step("hand out slips", () => handOutSlips(app, page));
  const student = await signInWithSlip(request, slip);

  await test.step("cancel a period", async () => {
    await cancelPeriod(app, page);
    const day = await student.get(`/day?date=${format(getSchoolDayTime("10:05"), "yyyy-MM-dd")}`);
    expect(day.status.cancelled).toEqual([6]);
  });
  await test.step("post a notice", async () => {
    await createRecord(app, page, "notices", { title: "Welcome", body: "Bring your slip." });
    expect((await student.get("/notices")).items).toMatchObject([{ title: "Welcome" }]);
  });
  await test.step("collect an assessment", () => collectAssessment(app, page, student));
  await test.step("fill a club", () => fillClub(app, page, student));
});
