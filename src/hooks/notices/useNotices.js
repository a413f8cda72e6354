import { keepPreviousData, useQuery } from "@tanstack/react-query";

import {
  fetchNotice,
  fetchNoticePage,
  fetchNoticeReadership,
  fetchUnreadNoticeIds,
  NOTICE_READ_WRITE,
} from "../../services/notices.service";
import { useDetailQuery } from "../school/useDetailQuery";
import { usePendingWrites } from "../sync/useWrites";
import { usePagedQuery } from "../usePagedQuery";

const applyRead = (notice, { id }) => (notice.id === id ? { ...notice, isRead: true } : notice);

const NOTICE_REDUCERS = { [NOTICE_READ_WRITE]: applyRead };
const LIST_REDUCERS = {
  [NOTICE_READ_WRITE]: (notices, payload) => notices.map((notice) => applyRead(notice, payload)),
};
const UNREAD_ID_REDUCERS = {
  [NOTICE_READ_WRITE]: (ids, payload) => ids.filter((id) => id !== payload.id),
};

export function useNotices({ searchText, isUnreadOnly }) {
  const query = usePagedQuery({
    queryKey: ["notices", "list", { searchText, isUnreadOnly }],
    fetchPage: (page) => fetchNoticePage({ searchText, isUnreadOnly, ...page }),
    placeholderData: searchText ? keepPreviousData : undefined,
    meta: { persist: !searchText },
  });
  return usePendingWrites(query, LIST_REDUCERS);
}

export function useNotice(id) {
  return usePendingWrites(useDetailQuery(["notices"], id, fetchNotice), NOTICE_REDUCERS);
}

/** Undefined until the count is known. Only for a student's school account. */
export function useUnreadNoticeCount() {
  const query = useQuery({ queryKey: ["notices", "unread"], queryFn: fetchUnreadNoticeIds });
  return usePendingWrites(query, UNREAD_ID_REDUCERS).data?.length;
}

export function useNoticeReadership(id) {
  return useQuery({
    queryKey: ["notices", "readership", id],
    queryFn: () => fetchNoticeReadership(id),
    staleTime: 0,
  });
}
