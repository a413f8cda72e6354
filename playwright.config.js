import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

import { API_URL, APP_URL, usesRunningServers } from "./e2e/support/environment";

// Dates built in test code must be in the time zone of the browser and the seeded schools.
process.env.TZ = "Asia/Seoul";
// The preview is exported with the release's tree shaking, so that the tests run optimized code.
process.loadEnvFile(".env.production");

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const CHROMIUM_ARGUMENTS = [
  "--disable-background-networking",
  // Each new context would otherwise start two renderers for the address bar's popup.
  "--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup",
];
const DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432/bellnote_dev";

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH; set CHROMIUM_PATH");
  return executablePath;
}

function getTestDatabaseUrl() {
  const url = new URL(process.env.BELLNOTE_DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname += "_e2e";
  return url.href;
}

const servers = [
  {
    command: "poetry -C server run python -m dev --reset",
    url: `${API_URL}/health`,
    env: {
      BELLNOTE_PORT: new URL(API_URL).port,
      BELLNOTE_DATABASE_URL: getTestDatabaseUrl(),
      BELLNOTE_MEDIA_DIRECTORY: path.resolve("test-results/media"),
      // The tests need the fake AI client and the fake mailer, whatever the shell has set.
      BELLNOTE_AI_API_KEY: "",
      BELLNOTE_SMTP_URL: "",
      BELLNOTE_LOG_LEVEL: "WARNING",
    },
    gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
    timeout: 180_000,
  },
  {
    // Without --clear, Metro reuses the EXPO_PUBLIC_API_URL that an earlier export inlined.
    command: `npx expo export --clear --platform web && npx serve --single --no-clipboard --no-compression --no-request-logging --listen tcp://${new URL(APP_URL).host} dist`,
    cwd: "dev",
    url: APP_URL,
    env: { EXPO_PUBLIC_API_URL: API_URL, NO_UPDATE_CHECK: "1" },
    timeout: 600_000,
  },
];

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: usesRunningServers ? 1 : "100%",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  webServer: usesRunningServers ? undefined : servers,
  use: {
    baseURL: APP_URL,
    viewport: {
      width: Number(process.env.WIDTH ?? 390),
      height: Number(process.env.HEIGHT ?? 844),
    },
    timezoneId: "Asia/Seoul",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: "flows", testMatch: "flows/*.spec.js" },
    { name: "accessibility", testMatch: "accessibility.spec.js" },
    { name: "screenshots", testMatch: "screenshots.spec.js", use: { deviceScaleFactor: 2 } },
    { name: "timing", testMatch: "screenTiming.spec.js" },
  ],
});
