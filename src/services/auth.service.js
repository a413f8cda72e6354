import { i18n } from "../i18n";
import { apiClient } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]["SignInResponse"]} Session */

export async function requestEmailCode({ email }) {
  await apiClient.post("/auth/email-code", { email, language: i18n.language });
}

/** @returns {Promise<Session>} */
export async function verifyEmailCode({ email, code }) {
  return (await apiClient.post("/auth/verify", { email, code, language: i18n.language })).data;
}

/** @returns {Promise<Session>} */
export async function signInToSchoolAccount({ loginId, password }) {
  return (await apiClient.post("/auth/school", { loginId, password })).data;
}

/** @returns {Promise<Session>} */
export async function changePassword({ currentPassword, newPassword }) {
  return (await apiClient.post("/auth/password", { currentPassword, newPassword })).data;
}

export async function revokeToken(token) {
  await apiClient.post("/auth/sign-out", null, { headers: { Authorization: `Bearer ${token}` } });
}

export async function fetchCurrentUser({ signal }) {
  return (await apiClient.get("/me", { signal })).data;
}

export function buildLanguageWrite(language) {
  return {
    kind: "auth.setLanguage",
    request: { method: "patch", url: "/me", data: { language } },
    invalidates: [["me"]],
    replaceKey: "language",
    isSilent: true,
  };
}
