import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";

import {
  fetchAccount,
  fetchAccountPage,
  fetchAccountSummary,
  fetchAllAccounts,
} from "../../services/accounts.service";
import { queryClient } from "../../services/queryClient";
import { usePagedQuery } from "../usePagedQuery";

export function useAccountList(filters) {
  return usePagedQuery({
    queryKey: ["accounts", "list", filters],
    fetchPage: (page) => fetchAccountPage(filters, page),
    placeholderData: keepPreviousData,
    meta: { persist: !filters.q },
  });
}

export function useAccountSummary() {
  return useQuery({ queryKey: ["accounts", "summary"], queryFn: fetchAccountSummary });
}

export function useAccount(id) {
  return useQuery({ queryKey: ["accounts", "detail", id], queryFn: () => fetchAccount(id) });
}

/** Never cached: resetting from an old list would lock out students who have since signed in. */
export function useWaitingStudents(classFilters) {
  return useQuery({
    queryKey: ["accounts", "waiting", classFilters],
    queryFn: () => fetchAllAccounts({ ...classFilters, status: "not_signed_in" }),
    gcTime: 0,
    staleTime: 0,
    meta: { persist: false },
  });
}

export function invalidateAccounts() {
  queryClient.invalidateQueries({ queryKey: ["accounts"] });
}

/** A write whose result, which may hold a password, is dropped with its component. */
export function useAccountMutation(mutationFn, options) {
  return useMutation({ mutationFn, gcTime: 0, onSettled: invalidateAccounts, ...options });
}
