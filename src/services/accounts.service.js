import { apiClient } from "./apiClient";
import { createMultipartConfig } from "./multipart";

/** @typedef {import("./schema").components["schemas"]} Schemas */

// The server hashes 50 passwords for a batch.
const BATCH_CONFIG = { timeout: 60_000 };
const MAX_PAGE_SIZE = 200;

/** @returns {Promise<Schemas["Page_Account_"]>} */
export async function fetchAccountPage(filters, { cursor, signal } = {}) {
  return (await apiClient.get("/accounts", { params: { ...filters, cursor }, signal })).data;
}

/** @returns {Promise<Schemas["Account"][]>} */
export async function fetchAllAccounts(filters) {
  const accounts = [];
  let cursor;
  do {
    const page = await fetchAccountPage({ ...filters, limit: MAX_PAGE_SIZE }, { cursor });
    accounts.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return accounts;
}

/** @returns {Promise<Schemas["AccountSummary"]>} */
export async function fetchAccountSummary() {
  return (await apiClient.get("/accounts/summary")).data;
}

/** @returns {Promise<Schemas["AccountDetail"]>} */
export async function fetchAccount(id) {
  return (await apiClient.get(`/accounts/${id}`)).data;
}

/** @returns {Promise<Schemas["Credential"]>} */
export async function createStaffAccount(fields) {
  return (await apiClient.post("/accounts/staff", fields)).data;
}

/** @returns {Promise<Schemas["Credential"]>} */
export async function createStudentAccount(fields) {
  return (await apiClient.post("/accounts/students", fields)).data;
}

export async function updateStudentAccount(id, fields) {
  await apiClient.put(`/accounts/students/${id}`, fields);
}

/** @returns {Promise<Schemas["Credential"][]>} */
export async function resetPasswords(accountIds) {
  const response = await apiClient.post("/accounts/password-resets", { accountIds }, BATCH_CONFIG);
  return response.data.items;
}

export async function setAccountsActive(accountIds, isActive) {
  await apiClient.put("/accounts/activation", { accountIds, isActive });
}

/** @returns {Promise<Schemas["RosterPreview"]>} */
export async function previewRoster({ text, file, academicYear }) {
  if (!file) {
    return (await apiClient.post("/accounts/roster/text-preview", { text, academicYear })).data;
  }
  const parts = { fields: { academicYear }, files: [file], fileField: "file" };
  const config = await createMultipartConfig(parts);
  const url = "/accounts/roster/file-preview";
  return (await apiClient.request({ method: "post", url, ...config })).data;
}

/** @returns {Promise<Schemas["RosterBatchResult"]>} */
export async function applyRosterBatch(academicYear, rows) {
  const body = { academicYear, rows };
  return (await apiClient.post("/accounts/roster/batches", body, BATCH_CONFIG)).data;
}

/** Returns the bytes of an XLSX file. */
export async function createCredentialSpreadsheet(credentials, language) {
  const rows = credentials.map(({ account, temporaryPassword }) => ({
    ...account,
    temporaryPassword,
  }));
  const config = { ...BATCH_CONFIG, responseType: "arraybuffer" };
  const response = await apiClient.post("/accounts/spreadsheet", { language, rows }, config);
  return new Uint8Array(response.data);
}
