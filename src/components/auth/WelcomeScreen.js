import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { useSessionStore } from "../../store/session.store";
import { SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { IconSquare } from "../IconSquare";
import { Column } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { Screen } from "../Screen";
import { WelcomeIllustration } from "./WelcomeIllustration";

const ACCOUNT_CHOICES = [
  { key: "school", icon: "school", tone: "school", path: "/auth/school" },
  { key: "personal", icon: "mail", tone: "brand", path: "/auth/email" },
];

export function WelcomeScreen() {
  const { t } = useTranslation("auth");
  const { height } = useWindowDimensions();
  const { isLargeText } = useTheme();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const hasPendingLink = useSessionStore((state) => state.pendingPath !== null);

  return (
    <Screen>
      <Column align="center" gap="sm" style={styles.hero}>
        <WelcomeIllustration
          style={[styles.illustration, { height: height * (isLargeText ? 0.18 : 0.33) }]}
        />
        <AppText role="heading" variant="display" align="center" style={styles.name}>
          {t("common:appName")}
        </AppText>
        <AppText variant="note" color="textSecondary" align="center" maxScale={1.3}>
          {t("welcome.tagline")}
        </AppText>
      </Column>
      {hasExpired && <Banner icon="time" message={t("welcome.expired")} />}
      {hasPendingLink && <Banner icon="link" tone="notes" message={t("welcome.pendingLink")} />}
      {ACCOUNT_CHOICES.map(({ key, icon, tone, path }) => (
        <ListGroup key={key}>
          <ListRow
            leading={<IconSquare icon={icon} tone={tone} size={44} />}
            title={t(`${key}.title`)}
            subtitle={t(`${key}.summary`)}
            onPress={() => router.push(path)}
            style={styles.choice}
          />
        </ListGroup>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: "center", paddingBottom: SPACING.md },
  illustration: { width: "100%", marginBottom: SPACING.md },
  name: { letterSpacing: -1 },
  choice: { paddingVertical: SPACING.lg },
});
