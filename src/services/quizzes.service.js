import { apiClient } from "./apiClient";
import { enqueueWrite, submitWrite } from "./writeQueue";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** The keys of every query that depends on questions or attempts. */
export const STUDY_PROGRESS_KEYS = [["quizzes"], ["reviews"], ["exams"]];

/**
 * @param {Schemas["QuizInput"]} input
 * @returns {Promise<Schemas["QuizDetail"]>}
 */
export async function createQuiz(input) {
  return (await apiClient.post("/quizzes", input)).data;
}

/**
 * @param {Schemas["WrongItemFilter"]} filter
 * @returns {Promise<Schemas["QuizDetail"]>}
 */
export async function createRetryQuiz(filter) {
  return (await apiClient.post("/wrong-items/quizzes", filter)).data;
}

/** @returns {Promise<Schemas["QuizDetail"]>} */
export async function fetchQuiz({ quizId, signal }) {
  return (await apiClient.get(`/quizzes/${quizId}`, { signal })).data;
}

/** @returns {Promise<Schemas["QuizDetail"]>} */
export async function retryQuizPreparation(quizId) {
  return (await apiClient.post(`/quizzes/${quizId}/retry`)).data;
}

/** @returns {Promise<Schemas["QuizSummary"][]>} */
export async function fetchUnfinishedQuizzes({ signal }) {
  return (await apiClient.get("/quizzes/unfinished", { signal })).data.items;
}

/** @returns {Promise<Schemas["Results"]>} */
export async function fetchQuizResults({ quizId, signal }) {
  return (await apiClient.get(`/quizzes/${quizId}/results`, { signal })).data;
}

/** @returns {Promise<Schemas["Page_WrongItemDetail_"]>} */
export async function fetchWrongItems({ signal, ...params }) {
  return (await apiClient.get("/wrong-items", { params, signal })).data;
}

/** @returns {Promise<Schemas["SubjectWrongCounts"][]>} */
export async function fetchWrongItemSubjects({ signal }) {
  return (await apiClient.get("/wrong-items/subjects", { signal })).data.items;
}

/** @returns {Promise<Schemas["Page_StandardStatItem_"]>} */
export async function fetchStandardStats({ cursor, signal }) {
  return (await apiClient.get("/standard-stats", { params: { cursor }, signal })).data;
}

/** @returns {Promise<Schemas["ProgressSummary"]>} */
export async function fetchProgress({ signal }) {
  return (await apiClient.get("/progress", { signal })).data;
}

/** @param {Schemas["AttemptsInput"]} submission */
function buildAnswersWrite(submission) {
  return {
    kind: "quizzes.submit",
    payload: submission,
    request: { method: "post", url: "/attempts", data: submission },
    description: { key: "quizzes:writes.submit", values: { count: submission.answers.length } },
    invalidates: STUDY_PROGRESS_KEYS,
  };
}

/** @param {Schemas["AttemptsInput"]} submission */
export function submitAnswers(submission) {
  return enqueueWrite(buildAnswersWrite(submission));
}

/** @returns {Promise<{isSent: boolean, response?: Schemas["GradedAttempts"]}>} */
export function submitRetry(questionId, response) {
  return submitWrite(buildAnswersWrite({ answers: [{ questionId, response }] }));
}

export function decideAttempt(attemptId, isCorrect) {
  return enqueueWrite({
    kind: "quizzes.decide",
    payload: { attemptId, isCorrect },
    request: { method: "put", url: `/attempts/${attemptId}/decision`, data: { isCorrect } },
    description: { key: "quizzes:writes.decide" },
    invalidates: STUDY_PROGRESS_KEYS,
  });
}

/** @param {Schemas["ReportReason"]} reason */
export function reportQuestion(questionId, reason) {
  return enqueueWrite({
    kind: "quizzes.report",
    payload: { questionId },
    request: { method: "put", url: `/questions/${questionId}/report`, data: { reason } },
    description: { key: "quizzes:writes.report" },
    invalidates: STUDY_PROGRESS_KEYS,
  });
}

/** @param {Schemas["WrongItemStatus"]} status */
export function setWrongItemStatus(questionId, status) {
  return enqueueWrite({
    kind: "quizzes.setStatus",
    payload: { questionId, status },
    request: { method: "put", url: `/wrong-items/${questionId}/status`, data: { status } },
    description: { key: `quizzes:writes.${status}` },
    invalidates: STUDY_PROGRESS_KEYS,
    replaceKey: questionId,
  });
}

export function discardQuiz(quizId) {
  return enqueueWrite({
    kind: "quizzes.discard",
    payload: { quizId },
    request: { method: "delete", url: `/quizzes/${quizId}` },
    description: { key: "quizzes:writes.discard" },
    invalidates: [["quizzes", "unfinished"]],
  });
}
