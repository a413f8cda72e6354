import { create, isAxiosError, isCancel } from "axios";

import { API_URL } from "../config/environment";
import { i18n } from "../i18n";
import { useSessionStore } from "../store/session.store";
import { ApiError, NETWORK_ERROR_CODE } from "./ApiError";

const REQUEST_TIMEOUT_MS = 15_000;

export const apiClient = create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

function getRequestHeaders() {
  const { token } = useSessionStore.getState();
  return {
    "Accept-Language": i18n.language,
    ...(token && { Authorization: `Bearer ${token}` }),
  };
}

/** The URL and headers of `path`, for requests made without axios: images, downloads, events. */
export function getApiSource(path) {
  return { uri: `${API_URL}${path}`, headers: getRequestHeaders() };
}

/** Ends the session on a 401, unless the request's `headers` belong to an earlier session. */
export async function expireRefusedSession(status, headers) {
  const { token, expire } = useSessionStore.getState();
  if (status === 401 && headers.Authorization === `Bearer ${token}`) await expire();
}

function convertToApiError({ response, message }) {
  if (!response) return new ApiError({ code: NETWORK_ERROR_CODE, message });
  return new ApiError({
    status: response.status,
    // A proxy's error page has no code.
    code: response.data?.code ?? "server_error",
    message: response.data?.message ?? message,
    details: response.data?.details,
    retryAfterSeconds: Number(response.headers?.["retry-after"]) || null,
  });
}

apiClient.interceptors.request.use(
  (config) => {
    config.headers.set(getRequestHeaders(), false);
    return config;
  },
  null,
  // Reads the token at call time, so that a request never goes out under a later session.
  { synchronous: true },
);

apiClient.interceptors.response.use(null, async (error) => {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  await expireRefusedSession(error.response?.status, error.config.headers);
  throw convertToApiError(error);
});
