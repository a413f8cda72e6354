import { useQuery } from "@tanstack/react-query";

import { queryClient } from "../../services/queryClient";

function findListItem(listKey, id) {
  for (const { state } of queryClient.getQueryCache().findAll({ queryKey: listKey })) {
    const item = state.data?.pages.flatMap((page) => page.items).find((entry) => entry.id === id);
    if (item) return { item, updatedAt: state.dataUpdatedAt };
  }
  return undefined;
}

/**
 * Queries `[...scopeKey, "detail", id]`, starting from the item in a `[...scopeKey, "list"]`
 * query, so that whatever a list shows opens at once, offline too.
 */
export function useDetailQuery(scopeKey, id, fetchItem) {
  const listKey = [...scopeKey, "list"];
  return useQuery({
    queryKey: [...scopeKey, "detail", id],
    queryFn: () => fetchItem(id),
    initialData: () => findListItem(listKey, id)?.item,
    initialDataUpdatedAt: () => findListItem(listKey, id)?.updatedAt,
    staleTime: 0,
  });
}
