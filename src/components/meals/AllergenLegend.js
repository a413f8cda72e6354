import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ALLERGEN_CODES } from "../../domain/allergyMatch";
import { createStylesHook, SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Row } from "../Layout";
import { Divider } from "../ListGroup";

function BadgeExplanation({ text, ...badgeProps }) {
  return (
    <Row wrap>
      <Badge {...badgeProps} />
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </Row>
  );
}

export function AllergenLegend({ allergenCodes }) {
  const styles = useStyles();
  const { t } = useTranslation("meals");

  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="label">
        {t("legend.title")}
      </AppText>
      <View style={styles.grid}>
        {ALLERGEN_CODES.map((code) => (
          <AppText key={code} variant="caption" color="textSecondary" style={styles.entry}>
            <AppText variant="caption" weight="bold">
              {code}
            </AppText>
            {` ${t(`allergens.${code}`)}`}
          </AppText>
        ))}
      </View>
      {allergenCodes.length > 0 && (
        <>
          <Divider style={styles.divider} />
          <BadgeExplanation
            icon="warning"
            tone="danger"
            label={t("legend.matched")}
            text={t("legend.matchedText")}
          />
          <BadgeExplanation
            icon="help-circle"
            tone="exam"
            label={t("legend.possible")}
            text={t("legend.possibleText")}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 6 },
  entry: { width: isLargeText ? "100%" : "33.3%" },
  divider: { marginVertical: SPACING.xs },
}));
