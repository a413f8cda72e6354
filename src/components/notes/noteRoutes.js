import { router } from "expo-router";

export function openNote(id, sectionId) {
  router.push({ pathname: "/student/notes/[id]", params: { id, ...(sectionId && { sectionId }) } });
}

/** The name is free text such as "..", which cannot be a path segment. */
export function openSubject(subject) {
  router.push({ pathname: "/student/subject", params: { subject } });
}

export function openUpload(subject) {
  router.push({ pathname: "/student/upload", params: subject ? { subject } : {} });
}

export function openSectionEditor(id, sectionId) {
  router.push({ pathname: "/student/notes/[id]/edit", params: { id, sectionId } });
}

export function openSourcePages(id, pageNumber) {
  router.push({ pathname: "/student/notes/[id]/pages", params: { id, pageNumber } });
}

export function openTutor(noteId, quote) {
  router.push({ pathname: "/student/tutor/new", params: { noteId, ...(quote && { quote }) } });
}

export function openQuizSetup(noteId) {
  router.push({ pathname: "/student/quiz-setup", params: { noteId } });
}
