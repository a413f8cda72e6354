import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";

import { createStylesHook, RADIUS, SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../Layout";

/**
 * The gradient card at the top of Home, headed by the day's `notices` ({icon, text}).
 * `watermarkIcon` decorates a state without a countdown.
 */
export function HeroCard({ gradient, notices, watermarkIcon, children }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={gradient ?? colors.heroGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      {notices.length > 0 && (
        <View style={styles.notices}>
          {notices.map((notice) => (
            <HeroDetail key={notice.text} weight="semibold" {...notice} />
          ))}
        </View>
      )}
      <View style={styles.body}>
        {watermarkIcon && (
          <Icon name={watermarkIcon} size={84} color="onSolid" style={styles.watermark} />
        )}
        {children}
      </View>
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

export function HeroDetail({ icon, text, weight }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} color="onSolidMuted" />
      <AppText weight={weight} color="onSolidMuted">
        {text}
      </AppText>
    </Row>
  );
}

export function HeroFooter({ children }) {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { overflow: "hidden", borderRadius: 20 },
  notices: {
    gap: SPACING.xs,
    paddingHorizontal: 18,
    paddingVertical: 10,
    backgroundColor: colors.onSolidShade,
  },
  body: { gap: SPACING.md, padding: 18 },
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
