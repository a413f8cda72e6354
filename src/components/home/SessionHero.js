import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Column, Row } from "../Layout";
import { formatPeriod, formatTimeRange, joinParts } from "../timetable/slotText";
import { BellCountdown, BellProgressBar } from "./BellCountdown";
import { HeroBadge, HeroCard, HeroDetail, HeroFooter } from "./HeroCard";

const LONG_TITLE_LENGTH = 9;
const INTERVAL_ICONS = { beforeSchool: "partly-sunny", break: "cafe", lunch: "restaurant" };

function describePeriod(schoolDay, slot, t) {
  const period = formatPeriod(slot.period);
  if (slot.kind === "lesson") {
    return {
      icon: "radio-button-on",
      badge: t(schoolDay.kind === "exam" ? "inExamPeriod" : "inPeriod", { period }),
      title: slot.subject,
    };
  }
  if (slot.kind === "cancelled") {
    return {
      icon: "close-circle",
      badge: joinParts([period, slot.subject]),
      title: t("timetable:cancelled"),
    };
  }
  if (schoolDay.isUnpublished) {
    return { icon: "hourglass", badge: t("timetable:unpublished"), title: period };
  }
  if (schoolDay.kind === "exam") {
    return { icon: "radio-button-on", badge: t("timetable:now"), title: period };
  }
  return { icon: "cafe", badge: period, title: t("timetable:free") };
}

function SlotDetails({ slot }) {
  const { t } = useTranslation("timetable");

  return (
    <>
      {slot.examSubject && (
        <HeroDetail icon="flag" text={t("examSubject", { subject: slot.examSubject })} />
      )}
      {slot.room && <HeroDetail icon="location" text={slot.room} />}
      {slot.memo && <HeroDetail icon="chatbox-ellipses" text={slot.memo} />}
    </>
  );
}

function NextLesson({ slot }) {
  const { t } = useTranslation("home");

  return (
    <>
      <Row accessible wrap justify="space-between" style={styles.nextLesson}>
        <AppText color="onSolid" weight="semibold">
          <AppText variant="caption" color="onSolidMuted">
            {`${t("next")}  `}
          </AppText>
          {`${formatPeriod(slot.period)} ${slot.subject}`}
        </AppText>
        <AppText isTabular variant="caption" color="onSolidMuted">
          {joinParts([slot.start, slot.room])}
        </AppText>
      </Row>
      <SlotDetails slot={{ ...slot, room: null }} />
    </>
  );
}

/** Home's card from before the first bell until the last: the state, its countdown and what is next. */
export function SessionHero({ schoolDay, progress, gradient, notices }) {
  const { t } = useTranslation("home");
  const { isLargeText } = useTheme();
  const { kind, start, end, currentSlot, nextSlot } = progress;
  const { icon, badge, title } = currentSlot
    ? describePeriod(schoolDay, currentSlot, t)
    : { icon: INTERVAL_ICONS[kind], badge: t("bellAt", { time: end }), title: t(`states.${kind}`) };
  const estimateText =
    schoolDay.bellSource === "estimate" && t(start ? "estimated" : "timetable:bells.estimate");

  return (
    <HeroCard gradient={gradient} notices={notices}>
      <Row wrap justify="space-between">
        <HeroBadge icon={icon} label={badge} />
        <AppText isTabular variant="caption" color="onSolidMuted">
          {joinParts([formatTimeRange(progress), estimateText])}
        </AppText>
      </Row>
      <View style={isLargeText ? styles.stackedBody : styles.body}>
        <Column gap="xs" grow={!isLargeText}>
          <AppText
            role="heading"
            aria-level={2}
            variant={title.length > LONG_TITLE_LENGTH ? "title" : "figure"}
            color="onSolid"
          >
            {title}
          </AppText>
          {currentSlot?.kind === "lesson" && <SlotDetails slot={currentSlot} />}
        </Column>
        <BellCountdown
          end={end}
          caption={t(kind === "beforeSchool" ? "untilFirstBell" : "untilBell")}
        />
      </View>
      {start && <BellProgressBar start={start} end={end} />}
      {!schoolDay.isUnpublished && (
        <HeroFooter>
          {nextSlot ? (
            <NextLesson slot={nextSlot} />
          ) : (
            <HeroDetail icon="checkmark-done" text={t("noMoreClasses")} />
          )}
        </HeroFooter>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  stackedBody: { gap: SPACING.sm },
  nextLesson: { rowGap: 2 },
});
