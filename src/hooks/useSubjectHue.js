import { useLayoutEffect } from "react";

import { getSubjectKey } from "../domain/subjectStyle";
import { useSessionStore } from "../store/session.store";
import { assignSubjectHue, useSubjectHuesStore } from "../store/subjectHues.store";
import { useTheme } from "../theme";

/** Returns the hue of `subject` for the signed-in user, for use as a `tone` or for its colours. */
export function useSubjectHue(subject) {
  const { hues } = useTheme();
  const userId = useSessionStore((session) => session.user?.id);
  const hueName = useSubjectHuesStore(
    ({ hueNamesByUser }) => subject && hueNamesByUser[userId]?.[getSubjectKey(subject)],
  );

  useLayoutEffect(() => {
    if (userId && subject && !hueName) {
      assignSubjectHue(userId, subject);
    }
  }, [userId, subject, hueName]);

  return hues[hueName] ?? hues.slate;
}
