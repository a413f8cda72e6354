import { apiClient } from "./apiClient";

export async function requestEmailCode({ email }) {
  await apiClient.post("/auth/email-code", { email });
}

export async function verifyEmailCode({ email, code }) {
  return (await apiClient.post("/auth/verify", { email, code })).data;
}

export async function signInToSchoolAccount({ loginId, password }) {
  return (await apiClient.post("/auth/school", { loginId, password })).data;
}

export async function changePassword({ currentPassword, newPassword }) {
  return (await apiClient.post("/auth/password", { currentPassword, newPassword })).data;
}

export async function revokeToken(token) {
  await apiClient.post("/auth/sign-out", null, { headers: { Authorization: `Bearer ${token}` } });
}

export async function fetchCurrentUser({ signal }) {
  return (await apiClient.get("/me", { signal })).data;
}
