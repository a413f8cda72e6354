import { expect, test } from "../support/fixtures";
import { SUBMISSION_FILES } from "../support/submissionFiles";

const getTab = (page, name) => page.getByRole("tab", { name, exact: true });

test("acceptance 10: a personal account that joined a school has no School tab", async ({
  app,
  page,
}) => {
  await app.signIn({ kind: "personal", joinsSchool: true });

  await app.open("/student/school");

  await expect(getTab(page, "Home")).toBeVisible();
  await expect(getTab(page, "School")).toHaveCount(0);
  await expect(app.getField("notices:search")).toHaveCount(0);
});

test("a notice for the student's class arrives live on the School tab", async ({ app, page }) => {
  const audience = [{ grade: 1, className: "live" }];
  const teacher = await app.createSession({ kind: "staff" });
  await app.signIn({ kind: "school", ...audience[0] });
  const streamOpened = page.waitForResponse("**/events");
  await app.open("/student/school");
  await streamOpened;

  await teacher.api.post("/staff/notices", { title: "Room change", body: "Go to 204.", audience });

  await expect(page.getByText("New notice: Room change")).toBeVisible();
  await expect(page.getByRole("button", { name: /Unread.*Room change/ })).toBeVisible();
});

test("the dev panel's scripted notice reaches the student", async ({ app, page }) => {
  await app.signIn("student");
  await app.setDevSettings({ isPanelHidden: false });
  await app.open("/student/school");

  await page.getByRole("button", { name: "Dev panel" }).click();
  await page.getByRole("button", { name: "Send a scripted notice" }).click();

  await expect(page.getByText("New notice: Period 6 is in the hall")).toBeVisible();
});

test("a submission queued offline survives a restart and is then received", async ({
  app,
  page,
}) => {
  const audience = [{ grade: 1, className: "offline" }];
  const teacher = await app.createSession({ kind: "staff" });
  const dueAt = "2090-01-01T00:00:00Z";
  const { id } = await teacher.api.post("/staff/assessments", { title: "Poster", dueAt, audience });
  await app.signIn({ kind: "school", ...audience[0] });
  await app.open(`/student/assessments/${id}`);
  await app.chooseFiles(app.getButton("assessments:draft.addFiles"), SUBMISSION_FILES);
  await app.setOffline(true);
  await app.getButton("assessments:submit").click();
  await expect(page.getByText("Not submitted yet")).toBeVisible();

  await app.open(`/student/assessments/${id}`);
  await expect(page.getByText("Not submitted yet")).toBeVisible();
  await app.setOffline(false);

  await expect(page.getByText("Submitted", { exact: true })).toBeVisible();
  const { submission } = await app.api.get(`/assessments/${id}`);
  expect(submission.files.map(({ name }) => name)).toEqual(["탐구 보고서.hwpx", "graph.pdf"]);
});

test("a teacher edits, pins and deletes a notice", async ({ app, page }) => {
  const pressButton = (name) => page.getByRole("button", { name, exact: true }).click();
  const chooseAction = (name) => pressButton("More").then(() => pressButton(name));
  await app.signIn({ kind: "staff", hasNewSchool: true });
  await app.api.post("/staff/notices", { title: "Trip", body: "Meet at 8.", audience: [] });
  await app.open("/staff/notices");
  await page.getByRole("button", { name: /Trip/ }).click();

  await chooseAction("Edit");
  await app.getField("notices:editor.body").fill("Meet at 9.");
  await pressButton("Save");
  await expect(app.getText("notices:edited")).toBeVisible();

  await chooseAction("Pin to top");
  await expect(app.getText("notices:pin.pinned")).toBeVisible();
  expect((await app.api.get("/notices")).items).toMatchObject([
    { body: "Meet at 9.", isPinned: true },
  ]);

  await chooseAction("Delete");
  await expect(app.getText("notices:deletion.title")).toBeVisible();
  await pressButton("Delete");
  await expect(app.getText("notices:empty.title")).toBeVisible();
});
