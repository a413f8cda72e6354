import { useCallback, useSyncExternalStore } from "react";

import { useAdapters } from "../device/AdapterContext";

const MINUTE_MS = 60_000;

/** Calls `listener` on each multiple of `intervalMs` and whenever the clock may have jumped. */
export function subscribeToTicks(clock, intervalMs, listener) {
  let timer;
  function scheduleTick() {
    clearTimeout(timer);
    timer = setTimeout(handleTick, intervalMs - (clock.getNow().getTime() % intervalMs));
  }
  function handleTick() {
    listener();
    scheduleTick();
  }
  scheduleTick();
  const unsubscribe = clock.subscribe(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/**
 * Returns `selectValue(now)`, which must be a primitive. It is evaluated each minute and on return
 * to the foreground; unlike `useNow`, the component re-renders only when the value changes.
 */
export function useClockValue(selectValue) {
  const { clock } = useAdapters();
  const subscribe = useCallback(
    (listener) => subscribeToTicks(clock, MINUTE_MS, listener),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.getNow()));
}
