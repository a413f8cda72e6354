import {
  APPLICATION_WRITE,
  fetchApplicantPage,
  fetchClub,
  fetchClubPage,
  fetchStaffClub,
  fetchStaffClubPage,
} from "../../services/clubs.service";
import { useDetailQuery } from "../school/useDetailQuery";
import { usePendingWrites } from "../sync/useWrites";
import { usePagedQuery } from "../usePagedQuery";

const STAFF_SCOPE_KEY = ["clubs", "staff"];

const CLUB_REDUCERS = {
  [APPLICATION_WRITE]: (club, { id }, { response }) =>
    club.id === id ? { ...club, application: club.application ?? response ?? null } : club,
};

export function useClubs() {
  return usePagedQuery({ queryKey: ["clubs", "list"], fetchPage: fetchClubPage });
}

export function useClub(id) {
  return usePendingWrites(useDetailQuery(["clubs"], id, fetchClub), CLUB_REDUCERS);
}

export function useStaffClubs() {
  return usePagedQuery({ queryKey: [...STAFF_SCOPE_KEY, "list"], fetchPage: fetchStaffClubPage });
}

export function useStaffClub(id) {
  return useDetailQuery(STAFF_SCOPE_KEY, id, fetchStaffClub);
}

export function useClubApplicants(id, status) {
  return usePagedQuery({
    queryKey: [...STAFF_SCOPE_KEY, "applicants", id, status],
    fetchPage: (page) => fetchApplicantPage({ id, status, ...page }),
    meta: { persist: false },
  });
}
