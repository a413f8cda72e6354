import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { fetchCurrentUser } from "../../services/auth.service";
import { selectCanUseApp, useSessionStore } from "../../store/session.store";

/** Keeps the session's user current: staff can change a student's name or class. */
export function useUserRefresh() {
  const { data: user } = useQuery({
    queryKey: ["me"],
    queryFn: fetchCurrentUser,
    enabled: useSessionStore(selectCanUseApp),
    meta: { persist: false },
  });

  useEffect(() => {
    if (user) useSessionStore.getState().updateUser(user);
  }, [user]);
}
