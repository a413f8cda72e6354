import { useQuery } from "@tanstack/react-query";

import { ALLERGIES_QUERY_KEY, fetchAllergenCodes } from "../../services/meals.service";
import { usePendingWrites } from "../sync/useWrites";

const ALLERGY_REDUCERS = { "allergies.save": (savedCodes, allergenCodes) => allergenCodes };

/** The query of the student's allergen codes, a queued edit included. */
export function useAllergenCodes() {
  const query = useQuery({ queryKey: ALLERGIES_QUERY_KEY, queryFn: fetchAllergenCodes });
  return usePendingWrites(query, ALLERGY_REDUCERS);
}
