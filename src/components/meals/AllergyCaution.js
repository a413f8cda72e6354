import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../Layout";

/** Schools omit allergen numbers, so a dish without a warning is never presented as safe. */
export function AllergyCaution() {
  const { t } = useTranslation("meals");

  return (
    <Row gap="xs" align="flex-start">
      <Icon name="information-circle-outline" size={15} color="textSecondary" style={styles.icon} />
      <AppText variant="caption" color="textSecondary">
        {t("caution")}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 1 },
});
