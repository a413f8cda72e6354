import { useEffect, useState } from "react";

import { useAdapters } from "../device/AdapterContext";
import { subscribeToTicks } from "./useClockValue";

/** The current time, updated on each multiple of `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 60_000) {
  const { clock } = useAdapters();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(
    () => subscribeToTicks(clock, intervalMs, () => setNow(clock.getNow())),
    [clock, intervalMs],
  );

  return now;
}
