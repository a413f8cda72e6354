import { router } from "expo-router";

export const WEAK_QUIZ_SETUP_ROUTE = "/student/quiz-setup?weakOnly=1";

export const getQuizRoute = (id) => ({ pathname: "/student/quizzes/[id]", params: { id } });

export function openQuiz(quiz) {
  router.push(getQuizRoute(quiz.id));
}

export function openWrongAnswers() {
  router.push("/student/wrong-answers");
}

export function openWeakStandards() {
  router.push("/student/weak-standards");
}

export function openQuestionTutor({ questionId, source }) {
  router.push({ pathname: "/student/tutor/new", params: { noteId: source.noteId, questionId } });
}

export function openEmptyQuizSetup() {
  router.push("/student/quiz-setup");
}
