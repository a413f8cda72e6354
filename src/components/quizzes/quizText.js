import { i18n } from "../../i18n";

export const RESULT_APPEARANCES = {
  correct: { icon: "checkmark-circle", mark: "checkmark", tone: "success" },
  wrong: { icon: "close-circle", mark: "close", tone: "danger" },
  pending: { icon: "hourglass", mark: "hourglass", tone: "neutral" },
};

export function formatQuizTitle({ kind, title }) {
  if (kind === "note") return title;
  return [i18n.t(`quizzes:kinds.${kind}`), title].filter(Boolean).join(" · ");
}

export function formatPercent(fraction) {
  // Rounded down, so that a weak standard never shows the threshold's own figure.
  return `${Math.floor(fraction * 100 + 1e-9)}%`;
}
