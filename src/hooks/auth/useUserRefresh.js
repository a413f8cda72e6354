import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { buildLanguageWrite, fetchCurrentUser } from "../../services/auth.service";
import { enqueueWrite } from "../../services/writeQueue";
import { selectCanUseApp, useSessionStore } from "../../store/session.store";

/**
 * Keeps the session's user current, since staff can change a student's name or class, and tells
 * the server the app's language, in which it writes mail and tutor replies.
 */
export function useUserRefresh() {
  const { language } = useTranslation().i18n;
  const canUseApp = useSessionStore(selectCanUseApp);
  const isLanguageStale = useSessionStore((state) => state.user?.language !== language);
  const { data: user } = useQuery({
    queryKey: ["me"],
    queryFn: fetchCurrentUser,
    enabled: canUseApp,
    meta: { persist: false },
  });

  useEffect(() => {
    if (user) useSessionStore.getState().updateUser(user);
  }, [user]);

  useEffect(() => {
    if (canUseApp && isLanguageStale) enqueueWrite(buildLanguageWrite(language));
  }, [canUseApp, isLanguageStale, language]);
}
