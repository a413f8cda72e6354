import { StyleSheet } from "react-native";

import { SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Column } from "../Layout";
import { PagesIllustration } from "./PagesIllustration";

export function UploadHero({ title, message, icon, tone }) {
  const { isLargeText } = useTheme();

  return (
    <Column gap="xs" style={styles.hero}>
      {!isLargeText && <PagesIllustration icon={icon} tone={tone} />}
      <AppText
        isTabular
        role="heading"
        aria-level={2}
        variant="title"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText aria-live="polite" color="textSecondary" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  title: { marginTop: SPACING.sm },
});
