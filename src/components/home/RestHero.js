import { useTranslation } from "react-i18next";

import { shiftDate } from "../../domain/schoolCalendar";
import { findFirstLesson, listCancelledSlots, listLessonSlots } from "../../domain/timetableMerge";
import { formatDate } from "../../i18n/format";
import { AppText } from "../AppText";
import { Column, Row } from "../Layout";
import {
  DAY_KIND_ICONS,
  formatCancellations,
  getDayKindText,
  joinParts,
} from "../timetable/slotText";
import { HeroBadge, HeroCard, HeroDetail, HeroFooter } from "./HeroCard";

const STATE_ICONS = { ...DAY_KIND_ICONS, afterSchool: "moon", noClasses: "leaf" };

function NextDayPreview({ today, schoolDay }) {
  const { t } = useTranslation("home");
  const lessons = listLessonSlots(schoolDay);
  const firstLesson = findFirstLesson(schoolDay);
  const cancellationText = formatCancellations(listCancelledSlots(schoolDay));
  const isTomorrow = schoolDay.date === shiftDate(today, 1);
  const dayText = formatDate(schoolDay.date, "monthDayWeekday");

  return (
    <HeroFooter>
      <Row accessible wrap justify="space-between">
        <AppText weight="semibold" color="onSolid">
          {t(isTomorrow ? "preview.tomorrow" : "preview.nextDay", { day: dayText })}
        </AppText>
        <AppText variant="caption" color="onSolidMuted">
          {joinParts([
            getDayKindText(schoolDay),
            firstLesson && t("preview.startsAt", { time: firstLesson.start }),
          ])}
        </AppText>
      </Row>
      <Row wrap gap="xs">
        {lessons.map((slot) => (
          <HeroBadge
            key={slot.period}
            label={`${slot.period} ${slot.examSubject ?? slot.subject}`}
          />
        ))}
      </Row>
      {cancellationText && <HeroDetail icon="close-circle" text={cancellationText} />}
      {schoolDay.isUnpublished && <HeroDetail icon="hourglass" text={t("timetable:unpublished")} />}
    </HeroFooter>
  );
}

/** Home's card when no bell is ahead: a holiday, a weekend, a day without classes, after school. */
export function RestHero({ schoolDay, kind, nextSchoolDay, gradient, notices }) {
  const { t } = useTranslation("home");
  const holidayLabel = kind === "holiday" ? schoolDay.label : null;

  return (
    <HeroCard gradient={gradient} notices={notices} watermarkIcon={STATE_ICONS[kind]}>
      <Column gap="xs">
        <AppText role="heading" aria-level={2} variant="figure" color="onSolid">
          {t(`states.${kind}`)}
        </AppText>
        <HeroDetail icon={STATE_ICONS[kind]} text={holidayLabel ?? t(`messages.${kind}`)} />
      </Column>
      {nextSchoolDay && <NextDayPreview today={schoolDay.date} schoolDay={nextSchoolDay} />}
    </HeroCard>
  );
}
