import { useRoute } from "expo-router";

/**
 * Returns the route's parameters as they were passed. Use it for free text: useLocalSearchParams
 * percent-decodes a second time, which turns "50%25" into "50%".
 */
export function useTextParams() {
  return useRoute().params ?? {};
}
