import { buildQuiz, buildResults, QUIZ_ID } from "../support/quizSamples";
import { answerAllQuestions } from "../support/quizSteps";

const QUIZ_PATH = `/student/quizzes/${QUIZ_ID}`;

function describeQuiz(name, changes, steps) {
  return {
    name,
    login: "personal",
    arrange: (app) => app.stubApi(`/quizzes/${QUIZ_ID}`, buildQuiz(app.language, changes)),
    path: QUIZ_PATH,
    steps,
  };
}

function describeResults(name, secondResult, steps) {
  const screen = describeQuiz(name, { isCompleted: true }, steps);
  return {
    ...screen,
    async arrange(app) {
      await screen.arrange(app);
      await app.stubApi(`/quizzes/${QUIZ_ID}/results`, buildResults(app.language, secondResult));
    },
  };
}

async function getSetupPath(app) {
  const { lastReadNote } = await app.api.get("/library");
  return `/student/quiz-setup?noteId=${lastReadNote.id}`;
}

function openRetry(app, page) {
  const name = app.t("quizzes:notebook.retry");
  return page.getByRole("button", { name, exact: true }).first().click();
}

export const screens = [
  { name: "setup", login: "personal", path: getSetupPath },
  {
    name: "setup-note-picker",
    login: "personal",
    path: getSetupPath,
    steps: (app) => app.getButton("quizzes:setup.changeNote").click(),
  },
  { name: "setup-no-weak", login: { kind: "personal" }, path: "/student/quiz-setup?weakOnly=1" },
  describeQuiz("preparing", { status: "preparing", questions: [] }),
  describeQuiz("failed", { status: "failed", error: "ai_unavailable", questions: [] }),
  describeQuiz("multiple-choice", {}, (app, page) => page.getByRole("radio").nth(1).click()),
  describeQuiz("fewer-questions", { error: "note_too_short" }),
  describeQuiz("short-answer", {}, (app) => app.getButton("common:next").click()),
  describeQuiz("report", {}, (app) => app.getButton("quizzes:report.title").click()),
  describeQuiz("saved-offline", {}, async (app, page) => {
    await page.getByRole("radio").first().waitFor();
    await app.setOffline(true);
    await answerAllQuestions(app);
  }),
  describeQuiz("grading-failed", {}, async (app) => {
    await app.stubApi("/attempts", { code: "quiz_not_found" }, 404);
    await answerAllQuestions(app);
    await app.getText("quizzes:grading.failedTitle").waitFor();
  }),
  {
    name: "unfinished",
    login: "personal",
    arrange: (app) => app.stubApi("/quizzes/unfinished", { items: [buildQuiz(app.language)] }),
    path: "/student/study",
  },
  describeResults("results", "wrong"),
  describeResults("results-explanation", "wrong", async (app) => {
    await app.getButton("quizzes:results.showExplanation").first().click();
    await app.getButton("quizzes:explanation.askTutor").scrollIntoViewIfNeeded();
  }),
  describeResults("results-pending", "pending", (app) =>
    app.getButton("quizzes:explanation.openSection").scrollIntoViewIfNeeded(),
  ),
  { name: "notebook", login: "personal", path: "/student/wrong-answers" },
  { name: "notebook-retry", login: "personal", path: "/student/wrong-answers", steps: openRetry },
  {
    name: "notebook-retry-mastered",
    login: "personal",
    async arrange(app) {
      const [item] = (await app.api.get("/wrong-items?status=open")).items;
      const attempt = { response: item.answer, result: "correct", notebookStatus: "mastered" };
      await app.stubApi("/attempts", { items: [{ ...item, ...attempt }] });
    },
    path: "/student/wrong-answers",
    async steps(app, page) {
      await openRetry(app, page);
      await page.getByRole("dialog").getByRole("radio").first().click();
      await app.getButton("quizzes:retry.check").click();
      await app.getText("quizzes:retry.mastered.message").waitFor();
    },
  },
  { name: "notebook-empty", login: { kind: "personal" }, path: "/student/wrong-answers" },
  { name: "weak-standards", login: "personal", path: "/student/weak-standards" },
  {
    name: "weak-standards-two",
    login: "personal",
    async arrange(app) {
      const { items } = await app.api.get("/standard-stats");
      await app.stubApi("/standard-stats*", { items: items.slice(0, 2), nextCursor: null });
    },
    path: "/student/weak-standards",
  },
  { name: "weak-standards-empty", login: { kind: "personal" }, path: "/student/weak-standards" },
];
