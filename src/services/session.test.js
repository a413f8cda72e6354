import AsyncStorage from "@react-native-async-storage/async-storage";

import { mockApi, resetMemory, startTestApp } from "../../testing/testApp";
import { PERSONAL_STUDENT, SCHOOL_STUDENT } from "../../testing/users";
import { useSessionStore } from "../store/session.store";
import { getUserValue, setUserValue } from "../store/userValues.store";
import { getWrites } from "../store/writeQueue.store";
import { apiClient } from "./apiClient";
import { queryClient } from "./queryClient";
import { addSignOutListener, endSession, restoreSession, startSession } from "./session";
import { enqueueWrite } from "./writeQueue";

const WRITE = { kind: "rename", request: { method: "put", url: "/title" } };

const getSession = () => useSessionStore.getState();

async function fetchNote() {
  const queryFn = async () => (await apiClient.get("/note")).data;
  const note = await queryClient.fetchQuery({ queryKey: ["note"], queryFn });
  // The persister stores the result in a timer.
  await jest.advanceTimersByTimeAsync(1);
  return note;
}

async function cacheNoteThenDisconnect() {
  mockApi.onGet("/note").replyOnce(200, { title: "Cells" }).onGet("/note").networkError();
  await fetchNote();
}

beforeEach(() => {
  jest.useFakeTimers();
  mockApi.onPost("/auth/sign-out").reply(204);
});

test("restores the sign-in without a request", async () => {
  await startTestApp();
  resetMemory();

  await restoreSession();

  expect(getSession()).toMatchObject({ status: "signedIn", user: PERSONAL_STUDENT });
  expect(mockApi.history).toHaveLength(0);
});

test("ignores a token that the keychain kept from an earlier install", async () => {
  await startTestApp();
  resetMemory();
  await AsyncStorage.clear();

  await restoreSession();

  expect(getSession().status).toBe("signedOut");
});

test("starts signed out when the keychain cannot be read", async () => {
  const { tokenStorage, crashReports } = await startTestApp();
  resetMemory();
  jest.spyOn(tokenStorage, "readToken").mockRejectedValue(new Error("keystore reset"));

  await restoreSession();

  expect(getSession().status).toBe("signedOut");
  expect(crashReports.reportError).toHaveBeenCalled();
});

test("keeps the sign-in when the server is unreachable", async () => {
  await startTestApp();
  mockApi.onGet("/me").networkError();

  await expect(apiClient.get("/me")).rejects.toMatchObject({ isNetworkError: true });

  expect(getSession().status).toBe("signedIn");
});

test("signs out when the server refuses the token", async () => {
  const { tokenStorage } = await startTestApp();
  mockApi.onGet("/me").reply(401);

  await expect(apiClient.get("/me")).rejects.toMatchObject({ status: 401 });

  expect(getSession()).toMatchObject({ status: "signedOut", hasExpired: true });
  expect(await tokenStorage.readToken()).toBeNull();
});

test("ignores a 401 for a token that has been replaced", async () => {
  await startTestApp();
  mockApi.onGet("/me").reply(async () => {
    await startSession({ token: "new-token", user: PERSONAL_STUDENT });
    return [401];
  });

  await expect(apiClient.get("/me")).rejects.toMatchObject({ status: 401 });

  expect(getSession().token).toBe("new-token");
});

test("serves a cached query after a restart without a connection", async () => {
  await startTestApp();
  await cacheNoteThenDisconnect();
  resetMemory();

  await restoreSession();

  expect(await fetchNote()).toEqual({ title: "Cells" });
});

test("shows a user none of the previous user's queries or values", async () => {
  await startTestApp();
  await cacheNoteThenDisconnect();
  await setUserValue("draft", "private");
  await getSession().expire();

  await startSession({ token: "other-token", user: SCHOOL_STUDENT });

  await expect(fetchNote()).rejects.toMatchObject({ isNetworkError: true });
  expect(getUserValue("draft")).toBeUndefined();
});

test("sign-out revokes the token", async () => {
  await startTestApp();

  await endSession();

  expect(mockApi.history.post).toMatchObject([
    { url: "/auth/sign-out", headers: { Authorization: "Bearer test-token" } },
  ]);
});

test("sign-out deletes the cache and the user's values", async () => {
  await startTestApp();
  await cacheNoteThenDisconnect();
  await setUserValue("draft", "private");

  await endSession();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("a write made by a sign-out listener is kept for the next sign-in", async () => {
  await startTestApp({ isOnline: false });
  const removeListener = addSignOutListener(() => enqueueWrite(WRITE));
  await endSession();
  removeListener();

  await startSession({ token: "new-token", user: PERSONAL_STUDENT });

  expect(getWrites()).toMatchObject([{ kind: "rename", status: "queued" }]);
});

test("account deletion completes after a 401 has already ended the session", async () => {
  await startTestApp();
  await getSession().expire();

  await endSession({ isAccountDeleted: true });

  expect(getSession()).toMatchObject({ status: "signedOut", hasExpired: false });
});

test("account deletion also deletes unsent writes", async () => {
  await startTestApp({ isOnline: false });
  await enqueueWrite(WRITE);

  await endSession({ isAccountDeleted: true });

  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(PERSONAL_STUDENT.id);
});
