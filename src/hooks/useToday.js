import { toDateKey } from "../domain/schoolCalendar";
import { useClockValue } from "./useClockValue";

/** The phone's local date as "yyyy-MM-dd". It changes at midnight. */
export function useToday() {
  return useClockValue(toDateKey);
}
