import { apiClient } from "./apiClient";
import { enqueueWrite } from "./writeQueue";

export const ALLERGIES_QUERY_KEY = ["allergies"];

/** @returns {Promise<number[]>} */
export async function fetchAllergenCodes() {
  return (await apiClient.get("/allergies")).data.allergenCodes;
}

export function saveAllergenCodes(allergenCodes) {
  return enqueueWrite({
    kind: "allergies.save",
    replaceKey: "allergies",
    payload: allergenCodes,
    request: { method: "put", url: "/allergies", data: { allergenCodes } },
    description: { key: "meals:writes.saveAllergies" },
    invalidates: [ALLERGIES_QUERY_KEY],
  });
}
