import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";

import { createStylesHook, RADIUS, SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../Layout";

/** The gradient card at the top of Home. `watermarkIcon` decorates a state without a countdown. */
export function HeroCard({ gradient, watermarkIcon, children }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={gradient ?? colors.heroGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      {watermarkIcon && (
        <Icon name={watermarkIcon} size={84} color="onSolid" style={styles.watermark} />
      )}
      {children}
    </LinearGradient>
  );
}

export function HeroBadge({ icon, label }) {
  const styles = useStyles();

  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={13} color="onSolid" />}
      <AppText variant="caption" weight="semibold" color="onSolid">
        {label}
      </AppText>
    </View>
  );
}

export function HeroDetail({ icon, text }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} color="onSolidMuted" />
      <AppText color="onSolidMuted">{text}</AppText>
    </Row>
  );
}

export function HeroFooter({ children }) {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { overflow: "hidden", gap: SPACING.md, padding: 18, borderRadius: 20 },
  watermark: {
    position: "absolute",
    top: 4,
    right: 14,
    opacity: 0.14,
    transform: [{ rotate: "12deg" }],
  },
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.onSolidShade,
  },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.onSolidTrack,
  },
}));
