import { experimental_createQueryPersister as createQueryPersister } from "@tanstack/query-persist-client-core";
import { focusManager, QueryClient } from "@tanstack/react-query";

import { createUserStorage } from "../store/storage";

const CLEANUP_INTERVAL_MS = 24 * 60 * 60_000;
const CACHE_MAX_AGE_MS = 60 * 24 * 60 * 60_000;

// With networkMode "always", an offline request fails with a network error instead of pausing,
// so a screen without cached data shows its offline state and not an endless skeleton.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      staleTime: 30_000,
      retry: (failureCount, error) => failureCount < 1 && error.status >= 500,
    },
    mutations: { networkMode: "always" },
  },
});

/** A query opts out of persistence with `meta: {persist: false}`. */
const isPersistent = (query) => query.meta?.persist !== false;

let userCache = null;

function setUserCache(cache) {
  userCache = cache;
  queryClient.clear();
  const defaults = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    ...defaults,
    queries: { ...defaults.queries, persister: cache?.persister.persisterFn },
  });
}

// The persister stores fetched data only; this also stores the result of setQueryData.
queryClient.getQueryCache().subscribe(({ action, query }) => {
  if (action?.type === "success" && action.manual && isPersistent(query)) {
    userCache?.persister.persistQuery(query);
  }
});

export function openQueryCache(userId) {
  const storage = createUserStorage(userId, "queries");
  const persister = createQueryPersister({
    storage,
    serialize: (entry) => entry,
    deserialize: (entry) => entry,
    maxAge: CACHE_MAX_AGE_MS,
    // An invalidation does not reach entries that are only in storage.
    refetchOnRestore: "always",
    filters: { predicate: isPersistent },
  });
  setUserCache({ storage, persister });
}

// This reads every entry, so it runs when the app leaves the foreground and not at launch.
let lastCleanupAt = 0;
focusManager.subscribe((isFocused) => {
  if (isFocused || Date.now() - lastCleanupAt < CLEANUP_INTERVAL_MS) return;
  lastCleanupAt = Date.now();
  userCache?.persister.persisterGc();
});

/** Removes the queries under `queryKey` from memory and from storage. */
export async function removeCachedQueries(queryKey) {
  queryClient.removeQueries({ queryKey });
  await userCache?.persister.removeQueries({ queryKey });
}

export async function deleteQueryCache() {
  const { storage } = userCache;
  setUserCache(null);
  await storage.clear();
}
