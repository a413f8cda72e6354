import { isPhoto } from "./uploadDraft";

export const UPLOAD_STEPS = ["sending", "reading", "writing", "questions"];

// Each step's range on the progress bar, roughly in proportion to its duration.
const STEP_RANGES = { sending: [0, 0.15], reading: [0.15, 0.3], writing: [0.3, 0.95] };

/**
 * One shape for an upload that is still in the file queue and one that the server has.
 * @typedef {object} UploadProgress
 * @property {"waiting" | "running" | "failed" | "done"} status
 * @property {string | null} step The current or failed entry of UPLOAD_STEPS; null after the last.
 * @property {number} fraction Overall progress, from 0 to 1.
 */

function getOverallFraction(step, stepFraction) {
  const [start, end] = STEP_RANGES[step];
  return start + (end - start) * stepFraction;
}

/** @returns {UploadProgress} */
export function getQueuedUploadProgress(write) {
  const sentFraction = { sending: write.progress ?? 0, sent: 1 }[write.status] ?? 0;
  return {
    id: write.payload.id,
    subject: write.payload.subject,
    fileName: write.files.find((file) => !isPhoto(file))?.name ?? null,
    // Only the server counts the pages of a PDF.
    pageCount: write.files.every(isPhoto) ? write.files.length : null,
    status: { queued: "waiting", failed: "failed" }[write.status] ?? "running",
    step: "sending",
    sentFraction,
    fraction: getOverallFraction("sending", sentFraction),
    error: write.error ?? null,
  };
}

/** @returns {UploadProgress} */
export function getServerUploadProgress(upload) {
  const { id, subject, fileName, pages: pageCount } = upload;
  const summary = { id, subject, fileName, pageCount };
  if (upload.status === "done") {
    const step = upload.isPreparingQuestions ? "questions" : null;
    return { ...summary, status: "done", step, fraction: 1, error: null };
  }
  const step = upload.stage === "reading" ? "reading" : "writing";
  const finishedPageCount = step === "reading" ? upload.readPageCount : upload.writtenPageCount;
  return {
    ...summary,
    status: upload.status === "failed" ? "failed" : "running",
    step,
    finishedPageCount,
    fraction: getOverallFraction(step, finishedPageCount / pageCount),
    error: upload.error && { code: upload.error },
  };
}

/** Returns "done" before the current step, "pending" after it, and its own status for it. */
export function getStepStatus(progress, step) {
  if (step === progress.step) return progress.status === "done" ? "running" : progress.status;
  const isAfterCurrent =
    progress.step !== null && UPLOAD_STEPS.indexOf(step) > UPLOAD_STEPS.indexOf(progress.step);
  return isAfterCurrent ? "pending" : "done";
}
