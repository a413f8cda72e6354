import { useEffect, useState } from "react";

import { useAdapters } from "../device/AdapterContext";

/** The current time, updated on each multiple of `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 60_000) {
  const { clock } = useAdapters();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    let timer;
    function scheduleUpdate() {
      clearTimeout(timer);
      timer = setTimeout(updateNow, intervalMs - (clock.getNow().getTime() % intervalMs));
    }
    function updateNow() {
      setNow(clock.getNow());
      scheduleUpdate();
    }
    scheduleUpdate();
    const unsubscribe = clock.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, intervalMs]);

  return now;
}
