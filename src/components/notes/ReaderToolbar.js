import { useTranslation } from "react-i18next";

import { createStylesHook, GUTTER, SPACING, TOUCH_TARGET } from "../../theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Row } from "../Layout";
import { Touchable } from "../Touchable";

export function AiGeneratedLabel() {
  const { t } = useTranslation("notes");

  return (
    <Row gap="xs">
      <Icon name="sparkles" size={13} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" maxScale={1.1}>
        {t("reader.aiGenerated")}
      </AppText>
    </Row>
  );
}

export function ReaderToolbar({ index, sectionCount, onOpenContents, onOpenMenu }) {
  const styles = useStyles();
  const { t } = useTranslation("notes");

  return (
    <Row gap="xs" style={styles.toolbar}>
      <Touchable style={styles.contents} onPress={onOpenContents}>
        <Icon name="list" size={18} color="notes" />
        <AppText weight="semibold" color="notes" maxScale={1.1} numberOfLines={1} isTabular>
          {t("reader.contentsButton", { number: index + 1, total: sectionCount })}
        </AppText>
      </Touchable>
      <AiGeneratedLabel />
      <IconButton
        isPlain
        icon="ellipsis-horizontal"
        color="textSecondary"
        label={t("menu.label")}
        onPress={onOpenMenu}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toolbar: {
    paddingLeft: GUTTER,
    paddingRight: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  contents: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
}));
