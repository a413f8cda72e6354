import { createContext, useContext } from "react";

const AdapterContext = createContext(null);

export const AdapterProvider = AdapterContext.Provider;

/** @returns {ReturnType<typeof import("./createDeviceAdapters").createDeviceAdapters>} */
export function useAdapters() {
  return useContext(AdapterContext);
}
