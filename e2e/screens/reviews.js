import { buildResults } from "../support/quizSamples";
import { CLASS_STUDENT, MANUAL_STUDENT } from "../support/schoolDaySteps";

async function getNextExamPath(app) {
  const { items } = await app.api.get("/exams");
  return `/student/exams/${items[0].id}`;
}

function describeExam(name, steps) {
  return { name, login: "personal", path: getNextExamPath, steps };
}

export const screens = [
  { name: "question", login: "personal", path: "/student/review" },
  {
    name: "all-done",
    login: "personal",
    async arrange(app) {
      const review = await app.api.get("/reviews/today");
      await app.stubApi("/reviews/today*", { ...review, items: [], answeredCount: 5 });
      await app.stubApi("/reviews/results*", buildResults(app.language, "wrong"));
    },
    path: "/student/review",
  },
  { name: "nothing-due", login: MANUAL_STUDENT, path: "/student/review" },
  describeExam("exam"),
  describeExam("exam-subject", (app) => app.getButton("reviews:plan.add").click()),
  describeExam("exam-practice", (app) => app.getButton("reviews:exam.practice").click()),
  { name: "exam-no-scope", login: CLASS_STUDENT, path: getNextExamPath },
  { name: "exams", login: "personal", path: "/student/exams" },
  { name: "exams-empty", login: MANUAL_STUDENT, path: "/student/exams" },
  {
    name: "exam-add",
    login: MANUAL_STUDENT,
    path: "/student/exams",
    steps: (app) => app.getButton("reviews:exam.add").click(),
  },
];
