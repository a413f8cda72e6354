import { i18n } from "../../i18n";

const MAX_NAMED_TARGET_COUNT = 2;

export function formatTarget({ grade, className, department }) {
  if (!className) return i18n.t("notices:audience.grade", { grade });
  const label = i18n.t("notices:audience.class", { grade, className });
  return department ? `${label} (${department})` : label;
}

/** Names the first targets of `audience` and counts the rest. */
export function formatAudience(audience) {
  if (audience.length === 0) return i18n.t("notices:audience.school");
  const names = audience.slice(0, MAX_NAMED_TARGET_COUNT).map(formatTarget).join(", ");
  const count = audience.length - MAX_NAMED_TARGET_COUNT;
  return count > 0 ? i18n.t("notices:audience.more", { names, count }) : names;
}

export function formatStudentClass({ grade, className, studentNumber }) {
  return joinLabels(
    grade && formatTarget({ grade, className }),
    studentNumber && i18n.t("notices:audience.studentNumber", { studentNumber }),
  );
}

export function joinLabels(...labels) {
  return labels.filter(Boolean).join(" · ");
}
