import { expect, test } from "../support/fixtures";
import { createHandoutPdf } from "../support/handout";
import { answerAllQuestions } from "../support/quizSteps";
import { requestEmailCode } from "../support/signInSteps";
import { choosePdf, submitFirstUpload } from "../support/uploadSteps";

test("a new student goes from sign-in to a graded quiz on their own handout", async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await app.getField("auth:code.label").fill(await requestEmailCode(app));
  for (const stepNumber of [1, 2, 3, 4]) {
    await app.getText("onboarding:stepCount", { stepNumber, stepCount: 4 }).waitFor();
    await app.getButton("common:skip").click();
  }

  await page.getByRole("tab", { name: "Study" }).click();
  await app.getButton("notes:upload").first().click();
  await choosePdf(app, await createHandoutPdf(context));
  await submitFirstUpload(app);
  await app.getButton("uploads:result.open").click({ timeout: 60_000 });
  await app.getButton("notes:reader.takeQuiz").click();
  await app.getButton("quizzes:setup.start").click();
  await answerAllQuestions(app);

  await expect(page.getByRole("heading", { name: "Results" })).toBeVisible();
  await expect(app.getText("quizzes:results.byStandard")).toBeVisible();
});
