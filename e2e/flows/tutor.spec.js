import { expect, test } from "../support/fixtures";
import { sendTutorMessage } from "../support/tutorSteps";

test("acceptance 8: a problem gets two hints, then the answer", async ({ app }) => {
  await app.signIn({ kind: "personal" });
  await app.open("/student/tutor");
  await app.getButton("tutor:newThread").click();

  await sendTutorMessage(app, "2x + 3 = 11");
  await expect(app.getText("tutor:reply.hint", { number: 1, total: 2 })).toBeVisible();
  await app.getButton("tutor:suggestions.nextHint").click();
  await expect(app.getText("tutor:reply.hint", { number: 2, total: 2 })).toBeVisible();
  await app.getButton("tutor:suggestions.showAnswer").click();

  await expect(app.page.getByText(app.t("tutor:reply.answer"), { exact: true })).toBeInViewport();
});
