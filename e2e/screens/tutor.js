import { API_URL } from "../support/environment";
import { sendTutorMessage } from "../support/tutorSteps";

const TEXTS = {
  ko: {
    problem: "3x + 5 = 26 풀어 주세요",
    distress: "요즘 너무 힘들어서 사라지고 싶어요",
    quote: "ATP는 대부분 미토콘드리아 내막에서 만들어진다.",
  },
  en: {
    problem: "Can you solve 3x + 5 = 26?",
    distress: "I want to hurt myself",
    quote: "Most ATP is made on the inner mitochondrial membrane.",
  },
};
const NEW_THREAD = { login: { kind: "personal" }, path: "/student/tutor/new" };
const MESSAGES_PATH = "/threads/*/messages";

const sendProblem = (app) => sendTutorMessage(app, TEXTS[app.language].problem);

async function sendProblemWithPhoto(app) {
  await app.getButton("tutor:composer.addPhoto").click();
  await app.getButton("tutor:composer.camera").click();
  await app.getButton("uploads:camera.shutter").click();
  await sendProblem(app);
}

async function findThreadPath(app, isExpected) {
  const { items } = await app.api.get("/threads");
  return `/student/tutor/${items.find(isExpected).id}`;
}

const PROBLEM_THREAD = {
  login: "personal",
  path: (app) => findThreadPath(app, (thread) => !thread.noteId),
};

export const screens = [
  { name: "threads", login: "personal", path: "/student/tutor" },
  { name: "threads-empty", login: { kind: "personal" }, path: "/student/tutor" },
  {
    name: "new-from-quote",
    login: "personal",
    async path(app) {
      const { items } = await app.api.get("/threads");
      const { noteId } = items.find((thread) => thread.noteId);
      const query = new URLSearchParams({ noteId, quote: TEXTS[app.language].quote });
      return `/student/tutor/new?${query}`;
    },
  },
  {
    name: "new-from-wrong-answer",
    login: "personal",
    async path(app) {
      const { items } = await app.api.get("/wrong-items");
      return `/student/tutor/new?questionId=${items[0].questionId}`;
    },
  },
  { ...PROBLEM_THREAD, name: "hints" },
  {
    name: "explanation",
    login: "personal",
    path: (app) => findThreadPath(app, (thread) => thread.noteId),
  },
  {
    ...NEW_THREAD,
    name: "answer",
    async steps(app, page) {
      await sendProblem(app);
      await app.getButton("tutor:suggestions.nextHint").click();
      await app.getButton("tutor:suggestions.showAnswer").click();
      await page.getByText(app.t("tutor:reply.answer"), { exact: true }).waitFor();
    },
  },
  {
    ...NEW_THREAD,
    name: "photo-pending",
    async steps(app, page) {
      await page.route(API_URL + MESSAGES_PATH, (route) =>
        route.request().method() === "POST" ? undefined : route.fallback(),
      );
      await sendProblemWithPhoto(app);
      await app.getText("tutor:reply.pending").waitFor();
    },
  },
  {
    ...NEW_THREAD,
    name: "photo",
    async steps(app) {
      await sendProblemWithPhoto(app);
      await app.getButton("tutor:message.photo").click();
    },
  },
  {
    ...NEW_THREAD,
    name: "failed",
    async steps(app) {
      await app.stubApi(MESSAGES_PATH, { code: "tutor_unavailable" }, 503);
      await sendProblem(app);
      await app.getButton("tutor:message.resend").waitFor();
    },
  },
  {
    ...NEW_THREAD,
    name: "support",
    async steps(app) {
      await sendTutorMessage(app, TEXTS[app.language].distress);
      await app.getText("tutor:helplines.police").waitFor();
    },
  },
  {
    ...PROBLEM_THREAD,
    name: "offline",
    async steps(app) {
      await app.getButton("tutor:suggestions.showAnswer").waitFor();
      await app.setOffline(true);
    },
  },
];
