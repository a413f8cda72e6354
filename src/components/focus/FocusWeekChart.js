import { isSameDay } from "date-fns/isSameDay";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { sumWeekMinutes } from "../../domain/focusSession";
import { formatDate } from "../../i18n/format";
import { createStylesHook, SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Row } from "../Layout";
import { formatMinutes } from "./formatMinutes";

const MAX_BAR_HEIGHT = 84;
const MIN_SCALE_MINUTES = 60;

function DayBar({ date, minutes, scaleMinutes, isToday }) {
  const styles = useStyles();
  const barStyle = [
    styles.bar,
    minutes > 0 && styles.filledBar,
    minutes > 0 && isToday && styles.todayBar,
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(date, "weekday")} ${formatMinutes(minutes)}`}
      style={styles.day}
    >
      <AppText variant="micro" color="textSecondary" maxScale={1.2} isTabular>
        {minutes > 0 ? minutes : " "}
      </AppText>
      <View style={[barStyle, { height: (minutes / scaleMinutes) * MAX_BAR_HEIGHT }]} />
      <AppText
        variant="micro"
        weight={isToday ? "bold" : "regular"}
        color={isToday ? "brand" : "textSecondary"}
        maxScale={1.2}
      >
        {formatDate(date, "weekdayShort")}
      </AppText>
    </View>
  );
}

export function FocusWeekChart({ sessions, now }) {
  const { t } = useTranslation("focus");
  const days = sumWeekMinutes(sessions, now);
  const totalMinutes = days.reduce((sum, day) => sum + day.minutes, 0);
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map((day) => day.minutes));

  return (
    <Card>
      <Row justify="space-between" wrap>
        <AppText role="heading" aria-level={2} variant="heading">
          {t("lastSevenDays")}
        </AppText>
        <AppText variant="heading" color="brand">
          {formatMinutes(totalMinutes)}
        </AppText>
      </Row>
      <Row gap="xs" align="flex-end">
        {days.map((day) => (
          <DayBar
            key={day.date.getTime()}
            {...day}
            scaleMinutes={scaleMinutes}
            isToday={isSameDay(day.date, now)}
          />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  day: { flex: 1, alignItems: "center", gap: SPACING.xs },
  bar: { width: 24, minHeight: 6, borderRadius: 6, backgroundColor: colors.track },
  filledBar: { backgroundColor: tones.brand.border },
  todayBar: { backgroundColor: tones.brand.accent },
}));
