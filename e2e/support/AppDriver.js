import { expect } from "@playwright/test";

import { getSchoolDayTime } from "../../dev/schoolDayTime";
import { createApi } from "./api";
import { API_URL } from "./environment";
import { createTranslator } from "./translations";

const BLANK_PATH = "/blank";

/** Drives the dev entry of the app in one browser page. */
export class AppDriver {
  constructor(page, request, language) {
    this.page = page;
    this.request = request;
    this.language = language;
    this.t = createTranslator(language);
    this.api = createApi(request);
    this.user = null;
  }

  /** Opens an empty page of the app's origin, where storage can be written before the app starts. */
  async prepare(preferences) {
    await this.page.route(BLANK_PATH, (route) =>
      route.fulfill({ contentType: "text/html", body: "" }),
    );
    await this.page.goto(BLANK_PATH);
    await this.page.evaluate(
      (state) =>
        localStorage.setItem("bellnote.preferences", JSON.stringify({ state, version: 1 })),
      { language: this.language, reducedMotion: true, ...preferences },
    );
    await this.setDevSettings({ isPanelHidden: true });
  }

  /**
   * `login` is a seeded login ("student" becomes "ko-student" or "en-student") or the body of
   * POST /dev/users for a new user. A test that changes data needs a new user. Call `open` next.
   */
  async signIn(login) {
    const session = await this.createSession(login);
    await this.page.goto(BLANK_PATH);
    const { token, user, mustChangePassword } = session;
    await this.page.evaluate((entries) => void Object.assign(localStorage, entries), {
      "bellnote.dev.token": token,
      "v1/session/profile": JSON.stringify({ user, mustChangePassword }),
    });
    this.api = session.api;
    this.user = session.user;
    return session;
  }

  /** Signs in on the server only, to act as a second user through the returned `api`. */
  async createSession(login) {
    const session =
      typeof login === "string"
        ? await this.api.post(`/dev/logins/${this.language}-${login}`)
        : await this.api.post("/dev/users", { language: this.language, ...login });
    return { ...session, api: createApi(this.request, session.token) };
  }

  /** Starts the app at `path`, as a cold start does. */
  async open(path = "/") {
    await this.page.goto(path);
    await this.page.getByRole("heading").or(this.page.getByRole("button")).first().waitFor();
  }

  /** Navigates inside the running app. */
  async navigate(path) {
    await this.page.evaluate((href) => globalThis.bellnoteDev.router.push(href), path);
  }

  /** Changes dev/devSettings.store.js, before or after the app has started. */
  async setDevSettings(changes) {
    await this.page.evaluate((changes) => {
      if (globalThis.bellnoteDev) return globalThis.bellnoteDev.setDevSettings(changes);
      const state = { ...JSON.parse(localStorage.getItem("bellnote.dev"))?.state, ...changes };
      localStorage.setItem("bellnote.dev", JSON.stringify({ state, version: 0 }));
    }, changes);
  }

  /** Sets the phone's clock to a Date, or to "HH:mm" on the nearest weekday. It keeps running. */
  async setClock(time) {
    const date = typeof time === "string" ? getSchoolDayTime(time) : time;
    await this.setDevSettings({ clockOffsetMs: date - Date.now() });
  }

  async setOffline(isOffline) {
    await this.setDevSettings({ isOffline });
  }

  /** Answers API requests that match the glob `path`, for states that are hard to reach. */
  async stubApi(path, json, status = 200) {
    await this.page.route(API_URL + path, (route) => route.fulfill({ status, json }));
  }

  /** The visible button named by the translation `key`. */
  getButton(key, values) {
    return this.page.getByRole("button", { name: this.t(key, values) }).filter({ visible: true });
  }

  getField(key) {
    return this.page.getByLabel(this.t(key), { exact: true }).filter({ visible: true });
  }

  getText(key, values) {
    return this.page.getByText(this.t(key, values)).filter({ visible: true });
  }

  /** Presses `button` and gives `files` (paths, or {name, mimeType, buffer}) to the picker. */
  async chooseFiles(button, files) {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), button.click()]);
    await chooser.setFiles(files);
  }

  async waitForContent() {
    await expect(this.getField("common:loading")).toHaveCount(0);
  }
}
