import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { chooseHueName, getSubjectKey } from "../domain/subjectStyle";
import { SUBJECT_HUE_NAMES } from "../theme/colors";

/** `hueNamesByUser[userId][subjectKey]` is the hue that the subject took when it first appeared. */
export const useSubjectHuesStore = create(
  persist(() => ({ hueNamesByUser: {} }), {
    name: "bellnote.subjectHues",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function assignSubjectHue(userId, subject) {
  const { hueNamesByUser } = useSubjectHuesStore.getState();
  const hueNames = hueNamesByUser[userId] ?? {};
  const subjectKey = getSubjectKey(subject);
  if (Object.hasOwn(hueNames, subjectKey)) {
    return;
  }
  const hueName = chooseHueName(subject, Object.values(hueNames), SUBJECT_HUE_NAMES);
  useSubjectHuesStore.setState({
    hueNamesByUser: { ...hueNamesByUser, [userId]: { ...hueNames, [subjectKey]: hueName } },
  });
}

export function removeSubjectHues(userId) {
  const { [userId]: _removed, ...hueNamesByUser } = useSubjectHuesStore.getState().hueNamesByUser;
  useSubjectHuesStore.setState({ hueNamesByUser });
}
