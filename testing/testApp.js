import { onlineManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";
import MockAdapter from "axios-mock-adapter";

import { i18n } from "../src/i18n";
import { apiClient } from "../src/services/apiClient";
import { queryClient } from "../src/services/queryClient";
import { startSession } from "../src/services/session";
import { stopWriteQueue } from "../src/services/writeQueue";
import { startServices } from "../src/startServices";
import { useOverlayStore } from "../src/store/overlay.store";
import { useSessionStore } from "../src/store/session.store";
import { useWriteQueueStore } from "../src/store/writeQueue.store";
import { createTestAdapters } from "./createTestAdapters";
import { PERSONAL_STUDENT } from "./users";

/** The mocked API (axios-mock-adapter). A request without a handler gets 404. */
export const mockApi = new MockAdapter(apiClient);

// Garbage collection timers would keep the Jest process alive.
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaultOptions.queries, gcTime: Infinity },
  mutations: { ...defaultOptions.mutations, gcTime: Infinity },
});

/** Forgets what is in memory and keeps what is in storage, as when the app is killed. */
export function resetMemory() {
  stopWriteQueue();
  queryClient.clear();
  for (const store of [useSessionStore, useWriteQueueStore, useOverlayStore]) {
    store.setState(store.getInitialState());
  }
}

/**
 * Starts the stores and queues with test adapters, signed in as `user` unless it is null.
 * `adapters` adds or replaces adapters; the other options go to `createTestAdapters`.
 */
export async function startTestApp({
  user = PERSONAL_STUDENT,
  language = "en",
  adapters,
  ...options
} = {}) {
  const testAdapters = { ...createTestAdapters(options), ...adapters };
  startServices(testAdapters);
  await i18n.changeLanguage(language);
  if (user) await startSession({ token: "test-token", user });
  else useSessionStore.setState({ status: "signedOut" });
  return testAdapters;
}

export function setOnline(isOnline) {
  return act(async () => onlineManager.setOnline(isOnline));
}

beforeEach(() => {
  resetMemory();
  mockApi.reset();
});

afterEach(stopWriteQueue);
