import NetInfo from "@react-native-community/netinfo";

import { API_URL } from "../config/environment";

const HEALTH_URL = `${API_URL}/health`;
const PROBE_TIMEOUT_MS = 3000;

NetInfo.configure({
  reachabilityUrl: HEALTH_URL,
  reachabilityMethod: "GET",
  reachabilityTest: async (response) => response.ok,
  useNativeReachability: false,
});

async function probeApi() {
  try {
    return (await fetch(HEALTH_URL, { signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) })).ok;
  } catch {
    return false;
  }
}

async function resolveIsOnline({ isConnected, isInternetReachable }) {
  // Both fields are null until the first probe finishes, which counts as online.
  if (isConnected === false) return false;
  // On a network that Android has not validated, NetInfo reports false despite
  // useNativeReachability, and its own probe emits no correction while it keeps succeeding.
  return isInternetReachable !== false || probeApi();
}

export const network = {
  /** Calls `listener(isOnline)` with the current state and on every change. */
  subscribe(listener) {
    let latestState;
    return NetInfo.addEventListener(async (state) => {
      latestState = state;
      const isOnline = await resolveIsOnline(state);
      if (state === latestState) listener(isOnline);
    });
  },
};
