import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getFieldConstraints } from "../../services/fieldRules";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { joinParts } from "../timetable/slotText";
import { DishSheet } from "./DishSheet";

/** Edits the form field `items`, a meal's dishes. */
export function DishesField({ control }) {
  const { t } = useTranslation("calendar");
  const { value: dishes, onChange } = useController({ control, name: "items" }).field;
  const [editedIndex, setEditedIndex] = useState(null);
  const addDish = () => setEditedIndex(dishes.length);
  const formatAllergens = (codes) =>
    joinParts(codes.map((code) => `${code}\u00a0${t(`meals:allergens.${code}`)}`));

  function replaceEditedDish(...replacements) {
    onChange([...dishes.slice(0, editedIndex), ...replacements, ...dishes.slice(editedIndex + 1)]);
    setEditedIndex(null);
  }

  return (
    <>
      {dishes.length === 0 ? (
        <EmptyState
          icon="restaurant"
          tone="success"
          title={t("menu.emptyTitle")}
          actionIcon="add"
          actionLabel={t("menu.addDish")}
          onAction={addDish}
        />
      ) : (
        <>
          <ListGroup>
            {dishes.map((dish, index) => (
              <ListRow
                key={index}
                title={dish.name}
                subtitle={formatAllergens(dish.allergens) || t("menu.noAllergens")}
                onPress={() => setEditedIndex(index)}
              />
            ))}
          </ListGroup>
          <Button
            isCompact
            variant="tinted"
            tone="success"
            icon="add"
            label={t("menu.addDish")}
            disabled={dishes.length >= getFieldConstraints("MealInput", "items").maxItems}
            onPress={addDish}
          />
        </>
      )}
      {editedIndex !== null && (
        <DishSheet
          dish={dishes[editedIndex]}
          onSubmit={replaceEditedDish}
          onRemove={() => replaceEditedDish()}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
