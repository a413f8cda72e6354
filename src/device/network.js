import NetInfo from "@react-native-community/netinfo";

import { API_URL } from "../config/environment";

const listeners = new Set();

// On a network that Android has not validated, NetInfo emits `isInternetReachable: false` despite
// useNativeReachability, and emits no correction when its probe succeeds.
async function reportProbeResponse(response) {
  if (response.ok) listeners.forEach((listener) => listener(true));
  return response.ok;
}

NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityMethod: "GET",
  reachabilityTest: reportProbeResponse,
  useNativeReachability: false,
});

export const network = {
  /** Calls `listener(isOnline)` at once, on every change and after a successful probe. */
  subscribe(listener) {
    listeners.add(listener);
    // Both fields are null until the first probe finishes, which counts as online.
    const removeStateListener = NetInfo.addEventListener((state) =>
      listener(state.isConnected !== false && state.isInternetReachable !== false),
    );
    return function unsubscribe() {
      listeners.delete(listener);
      removeStateListener();
    };
  },
};
