import { apiClient } from "./apiClient";
import { STUDY_PROGRESS_KEYS } from "./quizzes.service";
import { enqueueWrite } from "./writeQueue";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["DailyReview"]>} */
export async function fetchDailyReview({ date, tomorrowSubjects, signal }) {
  const { data } = await apiClient.get("/reviews/today", {
    params: { date, tomorrowSubject: tomorrowSubjects },
    // Repeats the parameter's name without the default "[]" suffix.
    paramsSerializer: { indexes: null },
    signal,
  });
  return data;
}

/** @returns {Promise<Schemas["Results"]>} */
export async function fetchReviewResults({ date, signal }) {
  return (await apiClient.get("/reviews/results", { params: { date }, signal })).data;
}

/** @returns {Promise<Schemas["ExamItem"][]>} */
export async function fetchExams({ date, signal }) {
  return (await apiClient.get("/exams", { params: { date }, signal })).data.items;
}

/** @returns {Promise<Schemas["UnitReadiness"][]>} */
export async function fetchExamUnits({ examId, signal }) {
  return (await apiClient.get(`/exams/${examId}/units`, { signal })).data.items;
}

/** @returns {Promise<Schemas["QuizDetail"]>} */
export async function createExamQuiz({ examId, date, ...input }) {
  return (await apiClient.post(`/exams/${examId}/quizzes`, input, { params: { date } })).data;
}

/** @param {Schemas["ExamItem"]} exam */
export function saveExam(exam) {
  const { id, name, startDate, subjects } = exam;
  return enqueueWrite({
    kind: "exams.save",
    payload: exam,
    request: { method: "put", url: `/exams/${id}`, data: { name, startDate, subjects } },
    description: { key: "reviews:writes.saveExam", values: { name } },
    invalidates: STUDY_PROGRESS_KEYS,
    replaceKey: id,
  });
}

/** @param {Schemas["ExamItem"]} exam */
export function deleteExam({ id, name }) {
  return enqueueWrite({
    kind: "exams.delete",
    payload: { id },
    request: { method: "delete", url: `/exams/${id}` },
    description: { key: "reviews:writes.deleteExam", values: { name } },
    invalidates: STUDY_PROGRESS_KEYS,
  });
}
