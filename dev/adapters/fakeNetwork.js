import { AxiosError } from "axios";

import { apiClient } from "../../src/services/apiClient";
import { subscribeToDevSetting, useDevSettingsStore } from "../devSettings.store";

const getIsOffline = () => useDevSettingsStore.getState().isOffline;

/** In offline mode it reports no connection and makes every API request fail unsent. */
export function createFakeNetwork() {
  apiClient.defaults.transformRequest.push(function failWhenOffline(data) {
    if (getIsOffline()) throw new AxiosError("Offline mode is on", AxiosError.ERR_NETWORK, this);
    return data;
  });

  return {
    subscribe(listener) {
      listener(!getIsOffline());
      return subscribeToDevSetting("isOffline", (isOffline) => listener(!isOffline));
    },
  };
}
