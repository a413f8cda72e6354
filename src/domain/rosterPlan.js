/** The choices for a roster row, besides the ID of an existing account. */
export const NEW_STUDENT = "new";
export const SKIP_ROW = "skip";

function applyChoice(row, choice) {
  if (choice === undefined) return row.suggestedAccountId ? { ...row, action: "confirm" } : row;
  if (choice === NEW_STUDENT) return { ...row, action: "create", accountId: null };
  if (choice === SKIP_ROW) return { ...row, action: "skip", accountId: null };
  return { ...row, action: "update", accountId: choice };
}

/**
 * Combines the server's `preview` with the teacher's `choices`, which map row indexes to choices.
 * Returns the rows, the same rows by action, and the leavers that no row accounts for. The action
 * "confirm" is an undecided row that shares only its name with the suggested account.
 */
export function buildRosterPlan(preview, choices) {
  const rows = preview.rows.map((row, index) => applyChoice({ ...row, index }, choices[index]));
  const rowsByAction = { create: [], update: [], unchanged: [], choose: [], confirm: [], skip: [] };
  rows.forEach((row) => rowsByAction[row.action].push(row));
  const undecidedRows = [...rowsByAction.choose, ...rowsByAction.confirm, ...rowsByAction.skip];
  const listedIds = new Set([
    ...rows.map((row) => row.accountId),
    ...undecidedRows.flatMap((row) => row.candidateIds),
  ]);
  return { rows, rowsByAction, leaverIds: preview.leaverIds.filter((id) => !listedIds.has(id)) };
}

/** Returns the choices that give each of `rows` its suggested account if that is confirmed. */
export function buildNameMatchChoices(rows, confirmedIds) {
  return Object.fromEntries(
    rows.map(({ index, suggestedAccountId: id }) => [
      index,
      confirmedIds.has(id) ? id : NEW_STUDENT,
    ]),
  );
}

/** Returns the candidates of `row` that no other row has taken. */
export function getAvailableCandidateIds(plan, row) {
  return row.candidateIds.filter((id) =>
    plan.rows.every((other) => other.index === row.index || other.accountId !== id),
  );
}

/**
 * Returns the rows to send. `occurrence` numbers identical students, existing ones first, which is
 * how the server tells a namesake from a repeated request.
 */
export function buildBatchRows({ rowsByAction }) {
  const occurrenceCounts = new Map();
  const rows = [];
  for (const row of [...rowsByAction.unchanged, ...rowsByAction.update, ...rowsByAction.create]) {
    const { displayName, grade, className, department, studentNumber, accountId } = row;
    const fields = { displayName, grade, className, department, studentNumber };
    const identity = JSON.stringify(fields).replace(/\s/g, "").toLowerCase();
    const occurrence = (occurrenceCounts.get(identity) ?? 0) + 1;
    occurrenceCounts.set(identity, occurrence);
    if (row.action !== "unchanged") rows.push({ ...fields, accountId, occurrence });
  }
  return rows;
}

export function splitIntoBatches(items, batchSize) {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
