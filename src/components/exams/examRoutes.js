import { router } from "expo-router";

export function openExam(exam) {
  router.push({ pathname: "/student/exams/[id]", params: { id: exam.id } });
}

export function openExamList() {
  router.push("/student/exams");
}
