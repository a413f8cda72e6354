import "../../testing/nativeModules";

import { DeviceEventEmitter } from "react-native";

import { network } from "./network";

const UNVALIDATED_WIFI = { type: "wifi", isConnected: true, isInternetReachable: false };
const NO_CONNECTION = { type: "none", isConnected: false };

const listener = jest.fn();
let unsubscribe;

async function emitNativeState(state) {
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);
  await jest.advanceTimersByTimeAsync(0);
}

jest.useFakeTimers();

beforeEach(async () => {
  globalThis.fetch = jest.fn(async () => ({ ok: true }));
  unsubscribe = network.subscribe(listener);
  await emitNativeState({ type: "cellular", isConnected: true, isInternetReachable: true });
  listener.mockClear();
});

afterEach(() => unsubscribe());

test("a network that Android has not validated is online when it reaches the API", async () => {
  await emitNativeState(UNVALIDATED_WIFI);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test("a network that Android has not validated is online after a slow probe", async () => {
  fetch.mockImplementation(
    (url, { signal }) =>
      new Promise((resolve, reject) => {
        setTimeout(resolve, 5000, { ok: true });
        signal.addEventListener("abort", reject);
      }),
  );
  await emitNativeState(UNVALIDATED_WIFI);

  await jest.advanceTimersByTimeAsync(5000);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test("a network that cannot reach the API is offline", async () => {
  fetch.mockRejectedValue(new TypeError("Network request failed"));

  await emitNativeState(UNVALIDATED_WIFI);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test("a probe that finishes after the connection is lost is ignored", async () => {
  fetch.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, { ok: true })));
  await emitNativeState(UNVALIDATED_WIFI);
  await emitNativeState(NO_CONNECTION);

  await jest.advanceTimersByTimeAsync(1000);

  expect(listener).toHaveBeenLastCalledWith(false);
});
