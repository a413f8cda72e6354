/** With E2E_APP_URL and E2E_API_URL set, the tests use those servers instead of starting their own. */
export const usesRunningServers = Boolean(process.env.E2E_APP_URL);
export const APP_URL = process.env.E2E_APP_URL ?? "http://127.0.0.1:8791";
export const API_URL = process.env.E2E_API_URL ?? "http://127.0.0.1:8790";
