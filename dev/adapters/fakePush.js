import { createPushService } from "../../src/device/push";
import { i18n } from "../../src/i18n";

const SCRIPTED_TITLES = {
  ko: ["6교시는 강당에서 해요", "내일은 체육복을 입고 와요", "우산을 챙기세요"],
  en: ["Period 6 is in the hall", "Wear your PE kit tomorrow", "Take an umbrella"],
};

const listeners = new Set();
const streamService = createPushService();
let scriptIndex = 0;

/** Emits scripted notices, and passes the dev server's real events through. */
export const fakePush = {
  register: streamService.register,

  onMessage(listener) {
    listeners.add(listener);
    const unsubscribeFromStream = streamService.onMessage(listener);
    return () => {
      listeners.delete(listener);
      unsubscribeFromStream();
    };
  },
};

export function emitScriptedNotice() {
  const titles = SCRIPTED_TITLES[i18n.language];
  const message = { type: "notice.posted", data: { title: titles[scriptIndex++ % titles.length] } };
  listeners.forEach((listener) => listener(message));
}
