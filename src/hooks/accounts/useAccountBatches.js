import { useEffect, useRef, useState } from "react";

import { splitIntoBatches } from "../../domain/rosterPlan";
import {
  applyRosterBatch,
  resetPasswords,
  setAccountsActive,
} from "../../services/accounts.service";
import { getFieldConstraints } from "../../services/fieldRules";
import { invalidateAccounts } from "./useAccounts";

const BATCH_SIZE = getFieldConstraints("RosterBatch", "rows").maxItems;

function createBatches(items, sendBatch) {
  return splitIntoBatches(items, BATCH_SIZE).map((batch) => ({
    size: batch.length,
    send: () => sendBatch(batch),
  }));
}

export function createImportBatches(academicYear, rows) {
  return createBatches(rows, (batch) => applyRosterBatch(academicYear, batch));
}

export function createResetBatches(accounts) {
  return createBatches(accounts, async (batch) => ({
    credentials: await resetPasswords(batch.map((account) => account.id)),
  }));
}

export function createDeactivationBatches(accountIds) {
  return createBatches(accountIds, async (batch) => {
    await setAccountsActive(batch, false);
    return { deactivatedCount: batch.length };
  });
}

const sumValues = (items, key) => items.reduce((sum, item) => sum + (item[key] ?? 0), 0);

function summarizeResults(results) {
  const credentials = results.flatMap((result) => result.credentials ?? []);
  const issuedIds = new Set(credentials.map(({ account }) => account.id));
  return {
    credentials,
    updatedCount: sumValues(results, "updatedCount"),
    deactivatedCount: sumValues(results, "deactivatedCount"),
    accountsWithoutPassword: results
      .flatMap((result) => result.existingAccounts ?? [])
      .filter((account) => account.mustChangePassword && !issuedIds.has(account.id)),
  };
}

/**
 * Sends batches one at a time and collects their results, in memory only.
 * `status` is "idle", "running", "failed" or "done"; `resume` continues at the failed batch.
 */
export function useAccountBatches() {
  const [run, setRun] = useState({ status: "idle", batches: [], results: [], error: null });
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function sendBatches(addedBatches) {
    const batches = [...run.batches, ...addedBatches];
    let { results } = run;
    try {
      while (results.length < batches.length && isMountedRef.current) {
        setRun({ status: "running", batches, results, error: null });
        results = [...results, await batches[results.length].send()];
      }
      setRun({ status: "done", batches, results, error: null });
    } catch (error) {
      setRun({ status: "failed", batches, results, error });
    }
    invalidateAccounts();
  }

  return {
    status: run.status,
    error: run.error,
    totalCount: sumValues(run.batches, "size"),
    completedCount: sumValues(run.batches.slice(0, run.results.length), "size"),
    ...summarizeResults(run.results),
    start: sendBatches,
    resume: () => sendBatches([]),
  };
}
