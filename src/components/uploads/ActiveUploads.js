import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useActiveUploads } from "../../hooks/uploads/useUploads";
import { SPACING } from "../../theme";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { ProgressBar } from "../ProgressBar";
import { formatUploadName, formatUploadStatus, UPLOAD_STATUS_MARKS } from "./uploadText";

/** The uploads that are waiting, running, failed or newly done. Renders nothing without any. */
export function ActiveUploads() {
  // Subscribes to the language, which the formatters read.
  useTranslation();
  const uploads = useActiveUploads();
  if (uploads.length === 0) return null;

  return (
    <ListGroup>
      {uploads.map((progress) => (
        <ListRow
          key={progress.id}
          {...UPLOAD_STATUS_MARKS[progress.status]}
          title={formatUploadStatus(progress)}
          subtitle={formatUploadName(progress)}
          onPress={() => router.push(`/student/uploads/${progress.id}`)}
        >
          {progress.status === "running" && (
            <ProgressBar tone="notes" height={6} value={progress.fraction} style={styles.bar} />
          )}
        </ListRow>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: SPACING.sm },
});
