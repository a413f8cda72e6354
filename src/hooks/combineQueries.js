/** Returns one query-like result for `QueryState` from the `queries` that `data` is built from. */
export function combineQueries(queries, data) {
  const failedQuery = queries.find((query) => query.isError);
  return {
    data,
    isError: failedQuery !== undefined,
    error: failedQuery?.error ?? null,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
