import { useEffect } from "react";

import { getPlannedEnd } from "../../domain/focusSession";
import { useRunningFocusSession } from "../../hooks/focus/useFocusSessions";
import { useNow } from "../../hooks/useNow";
import { i18n } from "../../i18n";
import { endFocusSession } from "../../services/focusTimer";
import { addSignOutListener } from "../../services/session";
import { showToast } from "../../store/overlay.store";

function SessionCompleter({ session }) {
  const isOver = useNow(1000) >= getPlannedEnd(session);

  useEffect(() => {
    if (isOver) {
      endFocusSession().then(() =>
        showToast(i18n.t("focus:completed", { count: session.plannedMin })),
      );
    }
  }, [isOver, session]);

  return null;
}

/** Ends the running session at its planned end, on any screen or at the next launch, and at sign-out. */
export function FocusSessionMonitor() {
  const session = useRunningFocusSession();

  // The stack can hold two student layouts, so each instance registers its own function.
  useEffect(() => addSignOutListener(() => endFocusSession()), []);

  return session ? <SessionCompleter key={session.id} session={session} /> : null;
}
