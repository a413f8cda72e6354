import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "../../theme";
import { Chip } from "../Chip";
import { Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { formatPeriod } from "../timetable/slotText";

function openCamera(slot) {
  router.push({ pathname: "/student/upload", params: { subject: slot.subject, source: "camera" } });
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
        <Row wrap style={styles.earlierLessons}>
          {earlierLessons.map((slot) => (
            <Chip
              key={slot.period}
              role="button"
              icon="camera-outline"
              label={slot.subject}
              aria-label={getTitle(slot)}
              onPress={() => openCamera(slot)}
            />
          ))}
        </Row>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  earlierLessons: { paddingHorizontal: 14, paddingVertical: SPACING.md },
});
