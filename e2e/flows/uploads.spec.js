import { expect, test } from "../support/fixtures";
import { createHandoutPdf } from "../support/handout";
import { choosePdf, submitFirstUpload } from "../support/uploadSteps";

const PROCESSING_TIMEOUT = { timeout: 60_000 };

test("acceptance 5: a 3-page PDF becomes a note with exam points under its unit", async ({
  app,
  page,
  context,
}) => {
  await app.signIn({ kind: "personal" });
  await app.open("/student/study");

  await app.getButton("notes:upload").first().click();
  await choosePdf(app, await createHandoutPdf(context));
  await app.getField("uploads:subject.label").fill("Biology");
  await submitFirstUpload(app);
  await expect(app.getButton("uploads:result.open")).toBeVisible(PROCESSING_TIMEOUT);

  const upload = await app.api.get(new URL(page.url()).pathname.replace("/student", ""));
  expect(upload).toMatchObject({ status: "done", pages: 3 });
  const [note] = upload.notes;
  await app.getButton("common:close").click();
  await page.getByRole("button", { name: /^Biology/ }).click();
  await expect(page.getByRole("heading", { name: note.unit })).toBeVisible();
  await page.getByRole("button", { name: note.title }).first().click();
  await expect(page.getByText("Exam point").first()).toBeVisible();
});

test("an offline upload survives a restart and is sent on reconnect", async ({ app, context }) => {
  await app.signIn({ kind: "personal" });
  await app.setOffline(true);
  await app.open("/student/upload");
  await choosePdf(app, await createHandoutPdf(context));
  await submitFirstUpload(app);
  await expect(app.getText("uploads:status.waiting")).toBeVisible();

  await app.open("/student/study");
  await expect(app.getText("uploads:status.waiting")).toBeVisible();
  await app.setOffline(false);

  await expect(app.getText("uploads:status.done")).toBeVisible(PROCESSING_TIMEOUT);
  expect((await app.api.get("/uploads")).items).toMatchObject([{ status: "done", pages: 3 }]);
});
