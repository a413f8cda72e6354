import { getLastBellMinute } from "../../domain/dayProgress";
import { getMinuteOfDay } from "../../domain/timeOfDay";
import { useClockValue } from "../useClockValue";

/**
 * The minute of the day's latest bell. The day's progress changes only at a bell, so a screen can
 * use this as the current time without re-rendering each minute.
 */
export function useLastBellMinute(schoolDay) {
  return useClockValue((now) => getLastBellMinute(schoolDay?.slots ?? [], getMinuteOfDay(now)));
}
