import { apiClient } from "./apiClient";
import { enqueueWrite } from "./writeQueue";

/** @typedef {import("./schema").components["schemas"]} Schemas */

export const ONBOARDING_WRITE_KIND = "onboarding.complete";

/** @returns {Promise<Schemas["SchoolSummary"][]>} The best matches first. */
export async function searchSchools(searchText, signal) {
  return (await apiClient.get("/schools", { params: { q: searchText }, signal })).data.items;
}

/** @returns {Promise<Schemas["SchoolClassList"]>} */
export async function fetchSchoolClasses(schoolId) {
  return (await apiClient.get(`/schools/${schoolId}/classes`)).data;
}

/**
 * @param {Schemas["ClassSelection"]} selection
 * @returns {Promise<Schemas["UserResponse"]>}
 */
export async function joinClass(selection) {
  return (await apiClient.put("/me/class", selection)).data;
}

/** @returns {Promise<Schemas["UserResponse"]>} */
export async function leaveSchool() {
  return (await apiClient.delete("/me/class", { params: { keepElectives: true } })).data;
}

export function completeOnboarding() {
  return enqueueWrite({
    kind: ONBOARDING_WRITE_KIND,
    request: { method: "post", url: "/me/onboarding" },
    description: { key: "onboarding:writes.complete" },
    invalidates: [["me"]],
  });
}
