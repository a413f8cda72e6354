import { i18n } from "../../i18n";

const t = i18n.getFixedT(null, "uploads");

export const UPLOAD_STATUS_MARKS = {
  waiting: { icon: "time", tone: "neutral" },
  running: { icon: "sync", tone: "notes" },
  failed: { icon: "alert", tone: "danger" },
  done: { icon: "checkmark", tone: "success" },
};

/** For example "handout.pdf · 12 pages" or "Biology · 3 photos". */
export function formatUploadName({ fileName, subject, pageCount }) {
  const countText = pageCount && t(fileName ? "pageCount" : "photoCount", { count: pageCount });
  return [fileName ?? subject, countText].filter(Boolean).join(" · ");
}

export function formatUploadStatus({ status, step, finishedPageCount, pageCount }) {
  if (status !== "running") return t(`status.${status}`);
  if (!finishedPageCount) return t(`status.${step}`);
  return t(`status.${step}Progress`, { finishedPageCount, count: pageCount });
}
