import { useTranslation } from "react-i18next";

import { formatDate } from "../../i18n/format";
import { createStylesHook, SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Column, Row } from "../Layout";
import { Divider } from "../ListGroup";
import { DAY_KIND_ICONS, getDayKindText } from "../timetable/slotText";
import { DishList } from "./DishRow";

const MEAL_ICONS = { breakfast: "partly-sunny", lunch: "restaurant", dinner: "moon" };

export function KcalText({ meal }) {
  const { t } = useTranslation("meals");

  if (meal.kcal === null) {
    return null;
  }
  return (
    <AppText variant="caption" color="textSecondary">
      {t("kcal", { kcal: Math.round(meal.kcal) })}
    </AppText>
  );
}

function MealHeading({ meal }) {
  const { t } = useTranslation("meals");

  return (
    <>
      <Divider />
      <Row wrap justify="space-between">
        <Row gap="xs">
          <Icon name={MEAL_ICONS[meal.type]} size={15} color="success" />
          <AppText role="heading" aria-level={3} weight="semibold" color="success">
            {t(`types.${meal.type}`)}
          </AppText>
        </Row>
        <KcalText meal={meal} />
      </Row>
    </>
  );
}

function NoMealStatus({ schoolDay }) {
  const { t } = useTranslation("meals");

  if (schoolDay.kind === "holiday") {
    return (
      <Badge icon={DAY_KIND_ICONS.holiday} label={schoolDay.label ?? getDayKindText(schoolDay)} />
    );
  }
  return <Badge icon="remove-circle-outline" label={t("noMenu")} />;
}

export function MealDayCard({ schoolDay, isToday, allergenCodes }) {
  const styles = useStyles();
  const { t } = useTranslation("meals");
  const { meals } = schoolDay;
  const isLunchOnly = meals.length === 1 && meals[0].type === "lunch";

  return (
    <Card style={[styles.card, meals.length === 0 && styles.empty, isToday && styles.today]}>
      <Row wrap justify="space-between">
        <Row wrap style={styles.title}>
          <AppText
            role="heading"
            aria-level={2}
            variant="heading"
            color={meals.length === 0 ? "textSecondary" : "text"}
          >
            {formatDate(schoolDay.date, "dayWeekday")}
          </AppText>
          {isToday && <Badge tone="brand" label={t("common:today")} />}
        </Row>
        {isLunchOnly && <KcalText meal={meals[0]} />}
        {meals.length === 0 && <NoMealStatus schoolDay={schoolDay} />}
      </Row>
      {meals.map((meal) => (
        <Column key={meal.type} gap="sm">
          {!isLunchOnly && <MealHeading meal={meal} />}
          <DishList dishes={meal.items} allergenCodes={allergenCodes} />
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  card: { paddingVertical: SPACING.md },
  title: { flexShrink: 1 },
  empty: { backgroundColor: colors.surfaceMuted },
  today: { borderWidth: 2, borderColor: tones.brand.accent },
}));
