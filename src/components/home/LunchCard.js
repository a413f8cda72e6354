import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { selectPreviewDishes } from "../../domain/allergyMatch";
import { formatDate } from "../../i18n/format";
import { SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { IconSquare } from "../IconSquare";
import { Row } from "../Layout";
import { DishList } from "../meals/DishRow";
import { KcalText } from "../meals/MealDayCard";
import { SkeletonBlock } from "../Skeleton";
import { joinParts } from "../timetable/slotText";

const PREVIEW_DISH_COUNT = 7;

function LunchMenu({ lunch, otherMeals, allergiesQuery }) {
  const { t } = useTranslation("home");
  const allergenCodes = allergiesQuery.data;
  // While the allergies are unknown, any omitted dish could be a match.
  const dishes = allergenCodes
    ? selectPreviewDishes(lunch.items, allergenCodes, PREVIEW_DISH_COUNT)
    : lunch.items;
  const omittedCount = lunch.items.length - dishes.length;
  const otherMealNames = otherMeals.map(({ type }) => t(`meals:types.${type}`)).join(", ");
  const footnote = joinParts([
    omittedCount > 0 && t("lunch.moreDishes", { count: omittedCount }),
    otherMealNames && t("lunch.otherMeals", { meals: otherMealNames }),
  ]);

  // A menu shown before the allergies are known would look as if nothing matched.
  if (allergiesQuery.isPending) {
    return <SkeletonBlock height={120} />;
  }
  return (
    <>
      {!allergenCodes && (
        <Banner tone="exam" icon="warning" message={t("lunch.allergiesUnavailable")} />
      )}
      <DishList dishes={dishes} allergenCodes={allergenCodes} />
      {footnote !== "" && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </>
  );
}

export function findLunch(schoolDay) {
  return schoolDay.meals.find((meal) => meal.type === "lunch");
}

export function LunchCard({ schoolDay, isToday, allergiesQuery }) {
  const { t } = useTranslation("home");
  const { isLargeText } = useTheme();
  const lunch = findLunch(schoolDay);
  const title = isToday ? t("lunch.today") : t("lunch.onDay", { day: formatDate(schoolDay.date) });

  return (
    <Card style={styles.card}>
      <Row wrap={isLargeText} justify="space-between">
        <Row style={styles.title}>
          <IconSquare icon="restaurant" tone="success" size={32} />
          <Row wrap gap="xs" align="baseline" style={styles.title}>
            <AppText role="heading" aria-level={2} variant="heading">
              {title}
            </AppText>
            {lunch && <KcalText meal={lunch} />}
          </Row>
        </Row>
        <Button
          isCompact
          variant="plain"
          label={t(isToday ? "lunch.week" : "common:seeAll")}
          onPress={() =>
            router.push({
              pathname: "/student/lunch",
              params: lunch ? { date: schoolDay.date } : {},
            })
          }
          style={styles.link}
        />
      </Row>
      {lunch ? (
        <LunchMenu
          allergiesQuery={allergiesQuery}
          lunch={lunch}
          otherMeals={schoolDay.meals.filter((meal) => meal !== lunch)}
        />
      ) : (
        <AppText color="textSecondary">{t("lunch.none")}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  title: { flexShrink: 1 },
  link: { flexShrink: 0, marginVertical: -6, marginRight: -SPACING.xs },
});
