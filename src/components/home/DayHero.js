import { useTheme } from "../../theme";
import { DAY_KIND_ICONS, getDayKindText, joinParts } from "../timetable/slotText";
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

function listNotices(schoolDay) {
  const eventNotices = schoolDay.events.map((text) => ({ icon: "megaphone", text }));
  const examText = joinParts([getDayKindText(schoolDay), schoolDay.label]);
  return schoolDay.kind === "exam"
    ? [{ icon: DAY_KIND_ICONS.exam, text: examText }, ...eventNotices]
    : eventNotices;
}

/** Today's state, with the exam status and the school's events. */
export function DayHero({ schoolDay, progress, nextSchoolDay }) {
  const gradient = getGradient(schoolDay, progress, useTheme());
  const heroProps = { schoolDay, gradient, notices: listNotices(schoolDay) };

  if (progress.end === null) {
    return <RestHero {...heroProps} kind={progress.kind} nextSchoolDay={nextSchoolDay} />;
  }
  return <SessionHero {...heroProps} progress={progress} />;
}
