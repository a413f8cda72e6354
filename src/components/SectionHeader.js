import { StyleSheet } from "react-native";

import { SPACING } from "../theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Row } from "./Layout";

export function SectionHeader({ title, actionLabel, onAction }) {
  return (
    <Row justify="space-between" wrap style={styles.header}>
      <AppText role="heading" aria-level={2} variant="heading">
        {title}
      </AppText>
      {actionLabel && (
        <Button
          variant="plain"
          isCompact
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm },
  action: { marginVertical: -10 },
});
