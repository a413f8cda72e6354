import { apiClient } from "./apiClient";

/** @returns {Promise<import("./schema").components["schemas"]["AudienceClass"][]>} */
export async function fetchAudienceClasses() {
  return (await apiClient.get("/staff/audience-classes")).data.items;
}
