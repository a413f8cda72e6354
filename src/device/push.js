import { createParser } from "eventsource-parser";

import { expireRefusedSession, getApiSource } from "../services/apiClient";

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;
// The server sends a comment every 15 seconds, so a longer silence is a dead connection.
const IDLE_TIMEOUT_MS = 45_000;

/**
 * @typedef {{type: string, data: object}} PushMessage
 * @typedef {object} PushService
 * @property {() => () => void} register Starts delivery; the returned function stops it.
 * @property {(listener: (message: PushMessage) => void) => () => void} onMessage
 */

async function readEventStream(controller, onEvent) {
  let idleTimer;
  function restartIdleTimer() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  }

  try {
    restartIdleTimer();
    const { uri, headers } = getApiSource("/events");
    const response = await fetch(uri, {
      headers: { ...headers, Accept: "text/event-stream" },
      signal: controller.signal,
    });
    await expireRefusedSession(response.status, headers);
    if (!response.ok) return;
    const parser = createParser({ onEvent });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      restartIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(idleTimer);
  }
}

function getReconnectDelayMs(failureCount) {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  // Jitter keeps a whole school from reconnecting in the same second after a server restart.
  return delayMs * (1 + Math.random() / 2);
}

/**
 * Delivers the server's events while the app is open. Every connection starts with a message of
 * type "ready"; events sent between two connections are not replayed.
 * @returns {PushService}
 */
export function createPushService() {
  const listeners = new Set();

  function register() {
    let isRegistered = true;
    let failureCount = 0;
    let controller;
    let reconnectTimer;

    function deliverEvent({ event, data }) {
      failureCount = 0;
      const message = { type: event, data: JSON.parse(data) };
      listeners.forEach((listener) => listener(message));
    }

    function scheduleReconnect() {
      controller.abort();
      if (isRegistered) reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount++));
    }

    function connect() {
      controller = new AbortController();
      // A stream that ends, is refused or breaks needs the same remedy.
      readEventStream(controller, deliverEvent).then(scheduleReconnect, scheduleReconnect);
    }

    connect();
    return function unregister() {
      isRegistered = false;
      clearTimeout(reconnectTimer);
      controller.abort();
    };
  }

  function onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { register, onMessage };
}
