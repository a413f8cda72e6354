import { i18n } from "../../i18n";
import { formatAudience, formatTarget } from "../school/labels";
import { DAY_KIND_ICONS, joinParts } from "../timetable/slotText";

export const ENTRY_STYLES = {
  holiday: { icon: DAY_KIND_ICONS.holiday, tone: "neutral" },
  exam: { icon: DAY_KIND_ICONS.exam, tone: "exam" },
  cancelledPeriods: { icon: "close-circle", tone: "timetable" },
  normal: { icon: "school", tone: "brand" },
  regular: { icon: "megaphone", tone: "school" },
};

export function formatScope(scope) {
  return scope.grade === null ? formatAudience([]) : formatTarget(scope);
}

export function getEntryShortTitle({ kind, label }) {
  const kindText = i18n.t(`calendar:kinds.${kind}`);
  return kind === "cancelledPeriods" ? kindText : (label ?? kindText);
}

export function getEntryTitle(entry) {
  if (entry.kind !== "cancelledPeriods") {
    return getEntryShortTitle(entry);
  }
  const { cancelled } = entry.status;
  return i18n.t("calendar:cancelledTitle", {
    count: cancelled.length,
    periods: cancelled.join(", "),
  });
}

export function getEntrySubtitle({ kind, label, status, event }) {
  if (event) {
    const grades = event.grades.map((grade) => ({ grade }));
    return joinParts([formatAudience(grades), i18n.t("calendar:fromFile")]);
  }
  const kindText = label && i18n.t(`calendar:kinds.${kind}`);
  const bellText = status.periods && `${status.periods[0].start}–${status.periods.at(-1).end}`;
  return joinParts([formatScope(status), kind === "cancelledPeriods" ? label : kindText, bellText]);
}
