import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "../../theme";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { ProgressBar } from "../ProgressBar";
import { formatUploadName, formatUploadStatus, UPLOAD_STATUS_MARKS } from "./uploadText";

/** One row for each UploadProgress in `uploads`. Renders nothing without any. */
export function ActiveUploads({ uploads }) {
  // Subscribes to the language, which the formatters read.
  useTranslation();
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
