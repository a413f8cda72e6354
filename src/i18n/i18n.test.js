import { getErrorMessage } from "./errors";
import { formatDate, formatDateRange } from "./format";
import { i18n, NAMESPACES, resolveLanguage } from "./index";
import { en } from "./locales/en";
import { ko } from "./locales/ko";

function listKeys(translations, prefix = "") {
  const keys = Object.entries(translations).flatMap(([key, value]) =>
    typeof value === "string"
      ? prefix + key.replace(/_(zero|one|other)$/, "")
      : listKeys(value, `${prefix}${key}.`),
  );
  return [...new Set(keys)].sort();
}

afterEach(() => i18n.changeLanguage("en"));

test.each(NAMESPACES)("Korean and English have the same keys in %s", (namespace) => {
  expect(listKeys(ko[namespace])).toEqual(listKeys(en[namespace]));
});

test("the system language is the first supported device language", () => {
  const locales = [{ languageCode: "ja" }, { languageCode: "ko" }];

  expect(resolveLanguage("system", locales)).toBe("ko");
});

test("a refusal with an untranslated code shows the server's message", () => {
  const error = { status: 409, code: "new_rule", message: "The rule refuses this." };

  expect(getErrorMessage(error)).toBe("The rule refuses this.");
});

test("a programming error shows the general message", () => {
  expect(getErrorMessage(new TypeError("value is undefined"))).toBe(en.common.errors.unknown);
});

test("a Korean long date ends with the weekday", () => {
  i18n.changeLanguage("ko");

  expect(formatDate("2027-03-17", "longDate")).toBe("3월 17일 수요일");
});

test("a date range across two months names both", () => {
  expect(formatDateRange("2027-03-29", "2027-04-02")).toBe("Mar 29–Apr 2");
});
