import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useSubjectHue } from "../../hooks/useSubjectHue";
import { SPACING } from "../../theme";
import { Button } from "../Button";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { formatPeriod } from "../timetable/slotText";

function openCamera(slot) {
  router.push({ pathname: "/student/upload", params: { subject: slot.subject, source: "camera" } });
}

function SubjectButton({ slot, label }) {
  const hue = useSubjectHue(slot.subject);
  return (
    <Button
      isCompact
      variant="tinted"
      tone={hue}
      icon="camera-outline"
      label={slot.subject}
      aria-label={label}
      onPress={() => openCamera(slot)}
    />
  );
}

/** Offers the camera for each of today's finished `lessons`, the latest first. */
export function CaptureCard({ lessons }) {
  const { t } = useTranslation("home");
  const [latestLesson, ...earlierLessons] = lessons;
  const getTitle = (slot) =>
    t("capture.title", { period: formatPeriod(slot.period), subject: slot.subject });

  if (!latestLesson) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="camera"
        tone="tutor"
        title={getTitle(latestLesson)}
        subtitle={t("capture.message")}
        onPress={() => openCamera(latestLesson)}
      />
      {earlierLessons.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.earlierLessons}
        >
          {earlierLessons.map((slot) => (
            <SubjectButton key={slot.period} slot={slot} label={getTitle(slot)} />
          ))}
        </ScrollView>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  earlierLessons: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md },
});
