import { ALLERGEN_KEYWORDS } from "./allergenKeywords";

export const ALLERGEN_CODES = Object.keys(ALLERGEN_KEYWORDS).map(Number);

function isAllergenInName(dishName, allergenCode) {
  const { keywords, englishWords, exclusion } = ALLERGEN_KEYWORDS[allergenCode];
  const normalizedName = dishName.normalize("NFC").toLowerCase();
  const searchText = exclusion ? normalizedName.replace(exclusion, " ") : normalizedName;
  const englishPattern = new RegExp(`\\b(${englishWords.join("|")})(e?s)?\\b`);
  return (
    keywords.some((keyword) => searchText.includes(keyword)) || englishPattern.test(searchText)
  );
}

/**
 * Compares one dish with the student's saved allergens.
 * `matchedCodes` are listed by the school; `possibleCodes` appear only in the dish's name.
 * @param {{name: string, allergens: number[]}} dish
 * @param {number[]} allergenCodes
 */
export function matchAllergens(dish, allergenCodes) {
  const matchedCodes = allergenCodes.filter((code) => dish.allergens.includes(code));
  const possibleCodes = allergenCodes.filter(
    (code) => !dish.allergens.includes(code) && isAllergenInName(dish.name, code),
  );
  return { matchedCodes, possibleCodes, isFlagged: matchedCodes.length + possibleCodes.length > 0 };
}

/** Shortens a menu to `maxCount` dishes in menu order; flagged dishes are kept even beyond it. */
export function selectPreviewDishes(dishes, allergenCodes, maxCount) {
  const unflaggedDishes = dishes.filter((dish) => !matchAllergens(dish, allergenCodes).isFlagged);
  const flaggedCount = dishes.length - unflaggedDishes.length;
  const omittedDishes = unflaggedDishes.slice(Math.max(maxCount - flaggedCount, 0));
  return dishes.filter((dish) => !omittedDishes.includes(dish));
}
