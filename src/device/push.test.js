import { startTestApp } from "../../testing/testApp";
import { useSessionStore } from "../store/session.store";
import { createPushService } from "./push";

const FIRST_RECONNECT_LIMIT_MS = 1500;

/** A response whose body yields `chunks` and then ends, or stays open until it is aborted. */
function createStreamResponse(signal, chunks, { staysOpen = false } = {}) {
  const remainingChunks = [...chunks];
  async function read() {
    if (remainingChunks.length > 0) return { done: false, value: remainingChunks.shift() };
    if (!staysOpen) return { done: true };
    return new Promise((_, reject) => signal.addEventListener("abort", reject));
  }
  return { ok: true, body: { getReader: () => ({ read }) } };
}

function mockStream(chunks, options) {
  fetch.mockImplementation(async (_, { signal }) => createStreamResponse(signal, chunks, options));
}

let push;
let unregister;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, "fetch");
  push = createPushService();
});

afterEach(() => {
  unregister();
  jest.restoreAllMocks();
});

test("delivers an event whose bytes are split inside a Korean character", async () => {
  const bytes = new TextEncoder().encode(
    ': ping\n\nevent: notice.posted\ndata: {"title":"공지"}\n\n',
  );
  mockStream([bytes.subarray(0, -8), bytes.subarray(-8)], { staysOpen: true });
  const listener = jest.fn();
  push.onMessage(listener);

  unregister = push.register();
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[{ type: "notice.posted", data: { title: "공지" } }]]);
});

test("ends the session when the server refuses its token", async () => {
  await startTestApp();
  fetch.mockResolvedValue({ ok: false, status: 401 });

  unregister = push.register();
  await jest.advanceTimersByTimeAsync(0);

  expect(useSessionStore.getState()).toMatchObject({ status: "signedOut", hasExpired: true });
});

test("reconnects after the server ends the stream", async () => {
  mockStream([]);

  unregister = push.register();
  await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_LIMIT_MS);

  expect(fetch).toHaveBeenCalledTimes(2);
});

test("reconnects after 45 seconds of silence", async () => {
  mockStream([], { staysOpen: true });

  unregister = push.register();
  await jest.advanceTimersByTimeAsync(45_000 + FIRST_RECONNECT_LIMIT_MS);

  expect(fetch).toHaveBeenCalledTimes(2);
});

test("doubles the delay while the server is unreachable", async () => {
  jest.spyOn(Math, "random").mockReturnValue(0);
  fetch.mockRejectedValue(new TypeError("Network request failed"));

  unregister = push.register();
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(fetch).toHaveBeenCalledTimes(4);
});

test("closes the stream and stays closed after unregistering", async () => {
  mockStream([], { staysOpen: true });
  unregister = push.register();
  await jest.advanceTimersByTimeAsync(0);

  unregister();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetch).toHaveBeenCalledTimes(1);
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});
