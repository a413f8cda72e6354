import NetInfo from "@react-native-community/netinfo";

import { API_URL } from "../config/environment";

NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityMethod: "GET",
  reachabilityTest: async (response) => response.ok,
  useNativeReachability: false,
});

export const network = {
  /** Calls `listener(isOnline)` with the current state and on every change. */
  subscribe: (listener) =>
    // Both fields are null until the first probe finishes, which counts as online.
    NetInfo.addEventListener((state) =>
      listener(state.isConnected !== false && state.isInternetReachable !== false),
    ),
};
