import { readdirSync } from "node:fs";
import path from "node:path";

const CATALOGUE_DIRECTORY = path.join(__dirname, "../screens");
const SETTLE_DELAY_MS = 400;

/**
 * Every file in e2e/screens exports `screens`, an array of these.
 * @typedef {object} CatalogueScreen
 * @property {string} name
 * @property {string | object} [login] See `AppDriver.signIn`. Signed out when omitted.
 * @property {string | Date} [clock] See `AppDriver.setClock`.
 * @property {(app) => Promise<void>} [arrange] Runs after sign-in and before the app starts.
 * @property {string | ((app) => Promise<string>)} [path]
 * @property {(app, page) => Promise<void>} [steps] Leads from `path` to the state.
 * @property {boolean} [isLoading] The state to capture is a skeleton.
 */

export function listScreens() {
  return readdirSync(CATALOGUE_DIRECTORY).flatMap((fileName) =>
    require(path.join(CATALOGUE_DIRECTORY, fileName)).screens.map((screen) => ({
      ...screen,
      id: `${path.parse(fileName).name}/${screen.name}`,
    })),
  );
}

/** @param {CatalogueScreen} screen */
export async function showScreen(app, screen) {
  if (screen.login) await app.signIn(screen.login);
  if (screen.clock) await app.setClock(screen.clock);
  await screen.arrange?.(app);
  await app.open(typeof screen.path === "function" ? await screen.path(app) : screen.path);
  await screen.steps?.(app, app.page);
  if (!screen.isLoading) await app.waitForContent();
  // Images decode and lists measure themselves without any event to wait for.
  await app.page.waitForTimeout(SETTLE_DELAY_MS);
}
