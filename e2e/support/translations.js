import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { createInstance } from "i18next";

/** Returns the app's `t` for `language`, so that one list of steps works in every language. */
export function createTranslator(language) {
  const directory = path.join(__dirname, "../../src/i18n/locales", language);
  const namespaces = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => [
      path.parse(fileName).name,
      JSON.parse(readFileSync(path.join(directory, fileName))),
    ]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    defaultNS: "common",
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
