import { StyleSheet } from "react-native";

import { SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Column } from "../Layout";

export function StepIntro({ title, message }) {
  return (
    <Column gap="xs" style={styles.intro}>
      <AppText role="heading" aria-level={2} variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { marginVertical: SPACING.xs },
});
