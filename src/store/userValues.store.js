import { create } from "zustand";

import { createUserStorage } from "./storage";

/** Small values that belong to the signed-in user and stay on this phone: drafts, flags. */
const useUserValuesStore = create(() => ({ storage: null, values: {} }));

export async function loadUserValues(userId) {
  const storage = createUserStorage(userId, "values");
  useUserValuesStore.setState({ storage, values: Object.fromEntries(await storage.entries()) });
}

export async function deleteUserValues() {
  await useUserValuesStore.getState().storage.clear();
  useUserValuesStore.setState({ storage: null, values: {} });
}

export function getUserValue(key) {
  return useUserValuesStore.getState().values[key];
}

export function useUserValue(key) {
  return useUserValuesStore((state) => state.values[key]);
}

/** Applies at once and resolves when stored. `undefined` deletes the value. */
export async function setUserValue(key, value) {
  const { storage, values } = useUserValuesStore.getState();
  // A screen may save its state while sign-out unmounts it.
  if (storage === null) return;
  useUserValuesStore.setState({ values: { ...values, [key]: value } });
  await (value === undefined ? storage.removeItem(key) : storage.setItem(key, value));
}
