import AsyncStorage from "@react-native-async-storage/async-storage";

import { mockApi, resetMemory, setOnline, startTestApp } from "../../testing/testApp";
import { PERSONAL_STUDENT, SCHOOL_STUDENT } from "../../testing/users";
import { MAX_FAILURE_COUNT } from "../domain/retryPolicy";
import { findWrite, getWrites } from "../store/writeQueue.store";
import { endSession, startSession } from "./session";
import {
  discardWrite,
  enqueueWrite,
  retryWrite,
  retryWriteWithoutFile,
  submitWrite,
} from "./writeQueue";

const PDF = { uri: "file:///cache/a.pdf", name: "a.pdf", mimeType: "application/pdf" };
const HOUR_MS = 60 * 60_000;

function buildWrite(title, options) {
  return { kind: "rename", request: { method: "put", url: "/title", data: { title } }, ...options };
}

function buildFileWrite(files = [PDF]) {
  return { kind: "upload", request: { method: "post", url: "/files" }, files };
}

const getSentTitles = () => mockApi.history.put.map(({ data }) => JSON.parse(data).title);
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());

describe("ordering and storage", () => {
  test("sends writes made offline in order on reconnect", async () => {
    mockApi.onPut().reply(204);
    await startTestApp({ isOnline: false });
    await Promise.all(["first", "second", "third"].map((title) => enqueueWrite(buildWrite(title))));

    await setOnline(true);
    await advanceTime();

    expect(getSentTitles()).toEqual(["first", "second", "third"]);
  });

  test("sends a write interrupted by a restart again with the same idempotency key", async () => {
    mockApi.onPut().networkErrorOnce().onPut().reply(204);
    await startTestApp();
    const id = await enqueueWrite(buildWrite("kept"));
    await advanceTime();

    resetMemory();
    await startTestApp();
    await advanceTime();

    expect(mockApi.history.put.map(({ headers }) => headers["Idempotency-Key"])).toEqual([id, id]);
  });

  test("does not send a sent write again after a restart", async () => {
    mockApi.onPut().reply(204);
    await startTestApp();
    await submitWrite(buildWrite("once"));
    await advanceTime();

    resetMemory();
    await startTestApp();
    await advanceTime();

    expect(getSentTitles()).toEqual(["once"]);
  });

  test("rejects without sending when the write cannot be stored", async () => {
    await startTestApp();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));

    await expect(enqueueWrite(buildWrite("lost"))).rejects.toThrow("disk full");

    expect(mockApi.history).toHaveLength(0);
  });

  test("replaces an unsent write that has the same replaceKey", async () => {
    mockApi.onPut().reply(204);
    await startTestApp({ isOnline: false });
    await enqueueWrite(buildWrite("old", { replaceKey: "a" }));
    await enqueueWrite(buildWrite("other", { replaceKey: "b" }));
    await enqueueWrite(buildWrite("new", { replaceKey: "a" }));

    await setOnline(true);
    await advanceTime();

    expect(getSentTitles()).toEqual(["other", "new"]);
  });
});

describe("failures", () => {
  test("keeps retrying the oldest write while no response arrives", async () => {
    mockApi.onPut().networkError();
    await startTestApp();
    const id = await enqueueWrite(buildWrite("first"));
    await enqueueWrite(buildWrite("second"));

    await advanceTime(HOUR_MS);

    expect(findWrite(id)).toMatchObject({ status: "queued", failureCount: 0 });
    expect(getSentTitles().length).toBeGreaterThan(MAX_FAILURE_COUNT);
    expect(getSentTitles()).not.toContain("second");
  });

  test.each([500, 503, 408, 429])("fails after the last attempt gets %i", async (status) => {
    mockApi.onPut().reply(status);
    await startTestApp();
    const id = await enqueueWrite(buildWrite("title"));

    await advanceTime(HOUR_MS);

    expect(mockApi.history.put).toHaveLength(MAX_FAILURE_COUNT);
    expect(findWrite(id).status).toBe("failed");
  });

  test("waits for Retry-After before the next attempt", async () => {
    mockApi.onPut().reply(429, {}, { "retry-after": "30" });
    await startTestApp();
    await enqueueWrite(buildWrite("title"));

    await advanceTime(29_000);

    expect(mockApi.history.put).toHaveLength(1);
  });

  test("fails a refused write at once and sends the next", async () => {
    mockApi.onPut().replyOnce(409, { code: "club_full" }).onPut().reply(204);
    await startTestApp();
    await enqueueWrite(buildWrite("refused"));
    await enqueueWrite(buildWrite("accepted"));

    await advanceTime();

    expect(getWrites()).toMatchObject([
      { status: "failed", error: { code: "club_full" } },
      { status: "sent" },
    ]);
  });

  test("drops a refused silent write", async () => {
    await startTestApp();
    await enqueueWrite(buildWrite("position", { isSilent: true }));

    await advanceTime();

    expect(getWrites()).toEqual([]);
  });

  test("drops a refused write that a newer one replaced while it was being sent", async () => {
    mockApi.onPut().replyOnce(() => new Promise((resolve) => setTimeout(resolve, 1000, [409])));
    mockApi.onPut().reply(204);
    await startTestApp();
    await enqueueWrite(buildWrite("old", { replaceKey: "a" }));
    const newId = await enqueueWrite(buildWrite("new", { replaceKey: "a" }));

    await advanceTime(1000);

    expect(getWrites()).toMatchObject([{ id: newId, status: "sent" }]);
  });

  test("sends a failed write again on retry", async () => {
    mockApi.onPut().replyOnce(409).onPut().reply(204);
    await startTestApp();
    const id = await enqueueWrite(buildWrite("title"));
    await advanceTime();

    await retryWrite(id);
    await advanceTime();

    expect(findWrite(id).status).toBe("sent");
  });
});

describe("accounts", () => {
  test("pauses on 401 and continues after the same user signs in", async () => {
    mockApi.onPut().replyOnce(401).onPut().reply(204);
    await startTestApp();
    await enqueueWrite(buildWrite("title"));
    await advanceTime(HOUR_MS);

    await startSession({ token: "new-token", user: PERSONAL_STUDENT });
    await advanceTime();

    expect(mockApi.history.put.map(({ headers }) => headers.Authorization)).toEqual([
      "Bearer test-token",
      "Bearer new-token",
    ]);
  });

  test("never sends a write under another account", async () => {
    mockApi.onPost("/auth/sign-out").reply(204);
    await startTestApp({ isOnline: false });
    await enqueueWrite(buildWrite("private"));
    await endSession();

    await startTestApp({ user: SCHOOL_STUDENT });
    await advanceTime(HOUR_MS);

    expect(getSentTitles()).toEqual([]);
  });

  test("never sends an upload under an account that signed in while its files were read", async () => {
    const { files } = await startTestApp();
    files.createFormPart.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 1000, "part")),
    );
    await enqueueWrite(buildFileWrite());

    await startSession({ token: "other-token", user: SCHOOL_STUDENT });
    await advanceTime(HOUR_MS);

    expect(mockApi.history.post).toEqual([]);
  });
});

describe("files", () => {
  test("an upload in flight does not delay other writes", async () => {
    mockApi
      .onPost()
      .reply(() => new Promise((resolve) => setTimeout(resolve, 1000, [201])))
      .onPut()
      .reply(204);
    await startTestApp();
    await enqueueWrite(buildFileWrite());
    await enqueueWrite(buildWrite("title"));

    await advanceTime();

    expect(getWrites().map((write) => write.status)).toEqual(["sending", "sent"]);
    await advanceTime(1000);
  });

  test("deletes the stored copy only after the server accepts the upload", async () => {
    mockApi.onPost().networkErrorOnce().onPost().reply(201);
    const { files } = await startTestApp();
    await enqueueWrite(buildFileWrite());
    await advanceTime();
    expect(files.deleteStoredFile).not.toHaveBeenCalled();

    await advanceTime(HOUR_MS);

    expect(files.deleteStoredFile).toHaveBeenCalledWith(
      expect.objectContaining({ storedName: "stored-a.pdf" }),
    );
  });

  test("deletes the copies already made when one file cannot be stored", async () => {
    const { files } = await startTestApp();
    files.storeFile
      .mockResolvedValueOnce({ storedName: "first" })
      .mockRejectedValueOnce(new Error("disk full"));

    await expect(enqueueWrite(buildFileWrite([PDF, PDF]))).rejects.toThrow("disk full");

    expect(files.deleteStoredFile).toHaveBeenCalledWith({ storedName: "first" });
  });

  test("fails an upload whose stored file is gone", async () => {
    const { files } = await startTestApp();
    files.createFormPart.mockResolvedValue(null);
    const id = await enqueueWrite(buildFileWrite());

    await advanceTime();

    expect(findWrite(id).error.code).toBe("file_missing");
  });

  test("retries without the refused file", async () => {
    mockApi.onPost().replyOnce(422).onPost().reply(201);
    await startTestApp();
    const id = await enqueueWrite(buildFileWrite([PDF, { ...PDF, name: "b.pdf" }]));
    await advanceTime();

    await retryWriteWithoutFile(id, 0);
    await advanceTime();

    expect(mockApi.history.post[1].data.getAll("files")).toEqual(["b.pdf"]);
  });

  test("discarding an upload aborts its request", async () => {
    mockApi.onPost().reply(() => new Promise((resolve) => setTimeout(resolve, 1000, [201])));
    await startTestApp();
    const id = await enqueueWrite(buildFileWrite());
    await advanceTime();

    await discardWrite(id);
    await advanceTime(1000);

    expect(mockApi.history.post[0].signal.aborted).toBe(true);
  });
});

describe("submitWrite", () => {
  test("resolves with the response", async () => {
    mockApi.onPut().reply(200, { title: "saved" });
    await startTestApp();

    await expect(submitWrite(buildWrite("title"))).resolves.toMatchObject({
      isSent: true,
      response: { title: "saved" },
    });
  });

  test("resolves as unsent when offline", async () => {
    await startTestApp({ isOnline: false });

    await expect(submitWrite(buildWrite("title"))).resolves.toMatchObject({ isSent: false });
  });

  test("resolves as unsent at once when an earlier write is backing off", async () => {
    mockApi.onPut().networkError();
    await startTestApp();
    await submitWrite(buildWrite("first"));

    await expect(submitWrite(buildWrite("second"))).resolves.toMatchObject({ isSent: false });
  });

  test("rejects with the refusal and leaves nothing queued", async () => {
    mockApi.onPut().reply(409, { code: "club_full" });
    await startTestApp();

    await expect(submitWrite(buildWrite("title"))).rejects.toMatchObject({ code: "club_full" });

    expect(getWrites()).toEqual([]);
  });
});
