import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getClubStyle } from "../../domain/clubStyle";
import { getClubAvailability } from "../../domain/deadlines";
import { formatDate } from "../../i18n/format";
import { SPACING, useTheme } from "../../theme";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Row } from "../Layout";
import { DeadlineBadge } from "../school/DeadlineBadge";
import { formatAudience } from "../school/labels";
import { CountBar, FactRow, RecordTitle } from "../school/RecordParts";

export const APPLICATION_STYLES = {
  pending: { icon: "hourglass", tone: "school" },
  accepted: { icon: "checkmark-circle", tone: "success" },
  rejected: { icon: "close-circle", tone: "neutral" },
  unsent: { icon: "cloud-upload", tone: "exam" },
};

function useClubStyle({ name }) {
  const { icon, hueName } = getClubStyle(name);
  return { icon, tone: useTheme().hues[hueName] };
}

export function AvailabilityBadge({ club, now }) {
  const { t } = useTranslation("clubs");

  if (getClubAvailability(club, now) === "full") {
    return <Badge icon="people" label={t("full")} />;
  }
  return <DeadlineBadge deadline={club.deadline} now={now} />;
}

function SeatBar({ club }) {
  const { t } = useTranslation("clubs");
  const { acceptedCount, capacity } = club;

  return (
    <CountBar
      count={acceptedCount}
      total={capacity}
      tone={useClubStyle(club).tone}
      label={t("seats", { acceptedCount, capacity })}
    />
  );
}

/** A list item; `children` are its badges. */
export function ClubCard({ club, onPress, children }) {
  const { t } = useTranslation("clubs");
  const time = formatDate(club.deadline, "dateTime");

  return (
    <Card onPress={onPress} style={styles.card}>
      <RecordTitle {...useClubStyle(club)} title={club.name} caption={t("applyBy", { time })} />
      <Row wrap gap="xs">
        {children}
      </Row>
      <SeatBar club={club} />
    </Card>
  );
}

/** The top of a detail screen; `children` go below the seats. */
export function ClubSummary({ club, now, children }) {
  const { t } = useTranslation("clubs");
  const time = formatDate(club.deadline, "dateTime");

  return (
    <Card style={styles.card}>
      <RecordTitle
        isHeading
        {...useClubStyle(club)}
        title={club.name}
        caption={formatAudience(club.audience)}
      />
      <Row wrap justify="space-between">
        <FactRow icon="calendar-outline">{t("applyBy", { time })}</FactRow>
        <AvailabilityBadge club={club} now={now} />
      </Row>
      <SeatBar club={club} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
