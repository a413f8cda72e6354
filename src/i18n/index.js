import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./locales/en";
import { ko } from "./locales/ko";

export const LANGUAGES = ["ko", "en"];
export const NAMESPACES = Object.keys(en);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { ko, en },
  lng: "en",
  fallbackLng: "en",
  ns: NAMESPACES,
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

/** Returns the preferred language, or the first supported device language for "system". */
export function resolveLanguage(preference, deviceLocales) {
  if (preference !== "system") {
    return preference;
  }
  const languageCodes = deviceLocales.map((locale) => locale.languageCode);
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? "en";
}
