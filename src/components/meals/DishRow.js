import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { matchAllergens } from "../../domain/allergyMatch";
import { createStylesHook, RADIUS, SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Row } from "../Layout";

/** One dish with its allergen numbers, and a warning for each of the student's `allergenCodes`. */
export function DishRow({ dish, allergenCodes = [] }) {
  const styles = useStyles();
  const { t } = useTranslation("meals");
  const { matchedCodes, possibleCodes, isFlagged } = matchAllergens(dish, allergenCodes);
  const isMatched = matchedCodes.length > 0;
  const isPossible = possibleCodes.length > 0;
  const joinNames = (codes) => codes.map((code) => t(`allergens.${code}`)).join(", ");
  const possibleText = t("mayContain", { allergens: joinNames(possibleCodes) });
  const labelParts = [
    isMatched && t("matchLabel", { allergens: joinNames(matchedCodes) }),
    isPossible && possibleText,
    dish.name,
    dish.allergens.length > 0 && t("codesLabel", { codes: dish.allergens.join(", ") }),
  ];

  return (
    <View
      accessible
      role="listitem"
      aria-label={labelParts.filter(Boolean).join(". ")}
      style={[styles.row, isPossible && styles.possible, isMatched && styles.matched]}
    >
      <AppText weight={isFlagged ? "semibold" : "regular"} style={styles.name}>
        {dish.name}
        {dish.allergens.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {` ${dish.allergens.join("·")}`}
          </AppText>
        )}
      </AppText>
      {isFlagged && (
        <Row wrap gap="xs" style={styles.badges}>
          {isMatched && <Badge icon="warning" tone="danger" label={joinNames(matchedCodes)} />}
          {isPossible && <Badge icon="help-circle" tone="exam" label={possibleText} />}
        </Row>
      )}
    </View>
  );
}

export function DishList({ dishes, allergenCodes }) {
  const styles = useStyles();

  return (
    <View role="list" style={styles.list}>
      {dishes.map((dish, index) => (
        <DishRow key={index} dish={dish} allergenCodes={allergenCodes} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  list: { gap: 2, marginHorizontal: -SPACING.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.iconSquare,
  },
  matched: { backgroundColor: tones.danger.tint },
  possible: { backgroundColor: tones.exam.tint },
  name: { flexGrow: 1 },
  badges: { maxWidth: "100%" },
}));
