import { useEffect, useState } from "react";

import { useAdapters } from "../device/AdapterContext";

export function useIsScreenReaderEnabled() {
  const { screenReader } = useAdapters();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => screenReader.subscribe(setIsEnabled), [screenReader]);
  return isEnabled;
}
