import { useQuery } from "@tanstack/react-query";

/** A query of the phone's own state, read again whenever the app returns from system settings. */
export function useDeviceQuery(name, read) {
  return useQuery({
    queryKey: ["device", name],
    queryFn: read,
    staleTime: 0,
    meta: { persist: false },
  });
}
