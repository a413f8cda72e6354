import { router } from "expo-router";

export function openExam(exam) {
  router.push({ pathname: "/student/exams/[id]", params: { id: exam.id } });
}

export function openExamList() {
  router.push("/student/exams");
}

/** Leaves an exam for the list, without stacking a second list on one that opened the exam. */
export function returnToExamList() {
  router.dismissTo("/student/exams");
}
