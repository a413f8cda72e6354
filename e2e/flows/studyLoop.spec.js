import { addDays } from "date-fns/addDays";

import { toDateKey } from "../../src/domain/schoolCalendar";
import { expect, test } from "../support/fixtures";
import { answerAllQuestions } from "../support/quizSteps";
import { CLASS_STUDENT, isOrdinaryDay, setClockToSeededDay } from "../support/schoolDaySteps";
import { submitFirstUpload } from "../support/uploadSteps";

const PROCESSING_TIMEOUT = { timeout: 60_000 };

test("a finished lesson leads to a note, a graded quiz and the next day's review", async ({
  app,
  page,
}) => {
  test.slow();
  await app.signIn(CLASS_STUDENT);
  const day = await setClockToSeededDay(app, isOrdinaryDay, "10:05");
  const { subject } = day.lessons[0];
  await app.open("/student/home");

  await app.getButton("home:capture.title", { period: "Period 1", subject }).click();
  await app.getButton("uploads:camera.shutter").click();
  await page.getByText("1 / 30").waitFor();
  await app.getButton("common:done").click();
  await submitFirstUpload(app);
  await app.getButton("uploads:result.open").click(PROCESSING_TIMEOUT);
  await expect(page.getByText(/Evaporation/).first()).toBeVisible();

  await app.getButton("notes:reader.takeQuiz").click();
  await page.getByRole("radio", { name: "5", exact: true }).click();
  await app.getButton("quizzes:setup.start").click();
  // A skipped question is wrong, so at least one is due the next day.
  await answerAllQuestions(app, { skipsFirst: true });
  await expect(app.getText("quizzes:results.byStandard")).toBeVisible();
  const { items: wrongItems } = await app.api.get("/wrong-items");

  // The server dates the quiz by its own clock, not by the preview's.
  const tomorrow = addDays(new Date(wrongItems[0].lastMissedAt), 1);
  await app.setClock(tomorrow);
  await app.open("/student/home");
  await app.getButton("reviews:review.title").click();
  await expect(page.getByText(subject, { exact: true }).last()).toBeVisible();
  await answerAllQuestions(app);

  await expect(app.getText("reviews:review.allDone")).toBeVisible();
  const review = await app.api.get(`/reviews/results?date=${toDateKey(tomorrow)}`);
  const listIds = (items) => items.map((item) => item.questionId).sort();
  expect(listIds(review.items)).toEqual(listIds(wrongItems));
});
