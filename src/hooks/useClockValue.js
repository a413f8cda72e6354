import { useCallback, useSyncExternalStore } from "react";

import { useAdapters } from "../device/AdapterContext";

const MINUTE_MS = 60_000;

function subscribeToMinutes(clock, listener) {
  let timer;
  function scheduleTick() {
    clearTimeout(timer);
    timer = setTimeout(handleTick, MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS));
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
  const subscribe = useCallback((listener) => subscribeToMinutes(clock, listener), [clock]);
  return useSyncExternalStore(subscribe, () => selectValue(clock.getNow()));
}
