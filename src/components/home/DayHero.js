import { useTheme } from "../../theme";
import { Row } from "../Layout";
import { DAY_KIND_ICONS, getDayKindText, joinParts } from "../timetable/slotText";
import { HeroBadge } from "./HeroCard";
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

/** Today's state, with the exam status and the school's events. */
export function DayHero({ schoolDay, progress, nextSchoolDay }) {
  const gradient = getGradient(schoolDay, progress, useTheme());
  const isExamDay = schoolDay.kind === "exam";
  const dayBadges = (isExamDay || schoolDay.events.length > 0) && (
    <Row wrap gap="xs">
      {isExamDay && (
        <HeroBadge
          icon={DAY_KIND_ICONS.exam}
          label={joinParts([getDayKindText(schoolDay), schoolDay.label])}
        />
      )}
      {schoolDay.events.map((event) => (
        <HeroBadge key={event} icon="megaphone" label={event} />
      ))}
    </Row>
  );
  const heroProps = { schoolDay, gradient, dayBadges };

  if (progress.end === null) {
    return <RestHero {...heroProps} kind={progress.kind} nextSchoolDay={nextSchoolDay} />;
  }
  return <SessionHero {...heroProps} progress={progress} />;
}
