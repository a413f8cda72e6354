import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getMinuteOfDay, parseTime } from "../../domain/timeOfDay";
import { useClockValue } from "../../hooks/useClockValue";
import { useTheme } from "../../theme";
import { AppText } from "../AppText";
import { ProgressBar } from "../ProgressBar";

const MAX_COUNTDOWN_MINUTES = 99;

/** The minutes until the bell at `end`. It is not a live region, so it never interrupts speech. */
export function BellCountdown({ end, caption }) {
  const { t } = useTranslation("home");
  const { isLargeText } = useTheme();
  const remainingMinutes = parseTime(end) - useClockValue(getMinuteOfDay);
  const isDistant = remainingMinutes > MAX_COUNTDOWN_MINUTES;

  return (
    <View accessible style={!isLargeText && styles.trailing}>
      <AppText isTabular variant={isDistant ? "figure" : "display"} color="onSolid">
        {isDistant ? end : remainingMinutes}
        {!isDistant && (
          <AppText variant="heading" color="onSolid" maxScale={1.5}>
            {t("minuteUnit")}
          </AppText>
        )}
      </AppText>
      <AppText variant="caption" color="onSolidMuted">
        {isDistant ? t("firstBell") : caption}
      </AppText>
    </View>
  );
}

export function BellProgressBar({ start, end }) {
  const { colors } = useTheme();
  const elapsedMinutes = useClockValue(getMinuteOfDay) - parseTime(start);

  return (
    <ProgressBar
      value={elapsedMinutes / (parseTime(end) - parseTime(start))}
      height={6}
      color={colors.onSolid}
      trackColor={colors.onSolidTrack}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: "flex-end" },
});
