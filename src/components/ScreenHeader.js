import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAndroidBack } from "../hooks/useAndroidBack";
import { createStylesHook, GUTTER, SPACING } from "../theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { IconSquare } from "./IconSquare";
import { Row } from "./Layout";
import { ProgressBar } from "./ProgressBar";

/** Returns to the previous screen, or to the start when a link opened this one. */
export function navigateBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

const BACK_ICONS = { back: "chevron-back", close: "close" };

/**
 * A tab's header has an `icon`; any other has a button whose `backKind` is "back", "close" or
 * "none". `onBack` replaces the action of that button and of Android's back button. `progress`
 * (0 to 1) draws a line below the header.
 */
export function ScreenHeader({
  title,
  subtitle,
  icon,
  tone,
  backKind = "back",
  onBack,
  actions,
  progress,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAndroidBack(onBack);

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        {icon && <IconSquare icon={icon} tone={tone} size={40} />}
        {!icon && backKind !== "none" && (
          <IconButton
            icon={BACK_ICONS[backKind]}
            label={t(backKind)}
            onPress={onBack ?? navigateBack}
          />
        )}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            maxScale={1.3}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textSecondary" maxScale={1.3} numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions && <Row>{actions}</Row>}
      </View>
      {progress !== undefined && <ProgressBar value={progress} tone={tone} height={3} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  title: { letterSpacing: -0.3 },
}));
