import { listCancelledSlots } from "../../domain/timetableMerge";
import { useTheme } from "../../theme";
import {
  DAY_KIND_ICONS,
  formatCancellations,
  getDayKindText,
  joinParts,
} from "../timetable/slotText";
import { RestHero } from "./RestHero";
import { SessionHero } from "./SessionHero";

function getGradient(schoolDay, progress, { tones, hues }) {
  if (progress.kind === "afterSchool") {
    return [tones.notes.solid, tones.tutor.solid];
  }
  if (schoolDay.kind === "holiday" || schoolDay.kind === "weekend") {
    return [tones.timetable.solid, tones.school.solid];
  }
  return schoolDay.kind === "exam" ? [tones.exam.solid, hues.orange.solid] : undefined;
}

function listNotices(schoolDay, progress) {
  const examText =
    schoolDay.kind === "exam" && joinParts([getDayKindText(schoolDay), schoolDay.label]);
  const upcomingCancelledSlots = listCancelledSlots(schoolDay).filter(
    (slot) => progress.end !== null && slot.start >= progress.end,
  );
  return [
    { icon: DAY_KIND_ICONS.exam, text: examText },
    { icon: "close-circle", text: formatCancellations(upcomingCancelledSlots) },
    ...schoolDay.events.map((text) => ({ icon: "megaphone", text })),
  ].filter((notice) => notice.text);
}

/** Today's state, with the exam status, the cancellations ahead and the school's events. */
export function DayHero({ schoolDay, progress, nextSchoolDay }) {
  const gradient = getGradient(schoolDay, progress, useTheme());
  const heroProps = { schoolDay, gradient, notices: listNotices(schoolDay, progress) };

  if (progress.end === null) {
    return <RestHero {...heroProps} kind={progress.kind} nextSchoolDay={nextSchoolDay} />;
  }
  return <SessionHero {...heroProps} progress={progress} />;
}
