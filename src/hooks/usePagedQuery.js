import { useInfiniteQuery } from "@tanstack/react-query";

const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

/**
 * A query over an `{items, nextCursor}` endpoint; `data` is the flat array of loaded items.
 * `fetchPage` receives `{cursor, signal}`. Pass `loadMore` to a list's `onEndReached`.
 */
export function usePagedQuery({ fetchPage, ...options }) {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return { ...query, loadMore };
}
