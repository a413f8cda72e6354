export const MAX_FAILURE_COUNT = 5;

const BASE_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

function isTransientStatus(status) {
  return status >= 500 || status === 408 || status === 429;
}

/**
 * Decides what happens to a write whose request failed after `failureCount` counted failures.
 * "defer" retries without counting the attempt, "retry" counts it, and "fail" gives up.
 */
export function classifyFailure(error, failureCount) {
  if (error.isNetworkError || error.status === 401) return "defer";
  const hasAttemptsLeft = failureCount + 1 < MAX_FAILURE_COUNT;
  const isRetryAfterShort = (error.retryAfterSeconds ?? 0) * 1000 <= MAX_DELAY_MS;
  return isTransientStatus(error.status) && hasAttemptsLeft && isRetryAfterShort ? "retry" : "fail";
}

/** Exponential backoff. The jitter keeps a classroom of phones from retrying in step. */
export function getRetryDelayMs(error, retryCount) {
  const backoffMs = Math.min(BASE_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return Math.max(backoffMs * (1 - Math.random() / 4), (error.retryAfterSeconds ?? 0) * 1000);
}
