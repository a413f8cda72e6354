import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { enUS } from "date-fns/locale/en-US";
import { ko } from "date-fns/locale/ko";
import { parseISO } from "date-fns/parseISO";

import { i18n } from "./index";

const LOCALES = { ko, en: enUS };

const DATE_PATTERNS = {
  time: { ko: "HH:mm", en: "HH:mm" },
  weekdayShort: { ko: "EEE", en: "EEE" },
  weekday: { ko: "EEEE", en: "EEEE" },
  dayWeekday: { ko: "d일 EEEE", en: "EEEE d" },
  monthDay: { ko: "M월 d일", en: "MMM d" },
  monthDayWeekday: { ko: "M월 d일 (EEE)", en: "EEE, MMM d" },
  longDate: { ko: "M월 d일 EEEE", en: "EEEE, MMM d" },
  dateTime: { ko: "M월 d일 (EEE) HH:mm", en: "EEE, MMM d, HH:mm" },
  yearMonth: { ko: "yyyy년 M월", en: "MMMM yyyy" },
  yearMonthDay: { ko: "yyyy년 M월 d일", en: "MMM d, yyyy" },
};

// parseISO reads "2027-03-17" as local midnight; the Date constructor reads it as UTC.
function convertToDate(value) {
  return typeof value === "string" ? parseISO(value) : new Date(value);
}

/** Formats a Date, timestamp or ISO string with one of the `DATE_PATTERNS` styles. */
export function formatDate(value, style = "monthDay") {
  const pattern = DATE_PATTERNS[style][i18n.language];
  return format(convertToDate(value), pattern, { locale: LOCALES[i18n.language] });
}

/** Formats a range such as "Mar 15–19" or "Mar 29–Apr 2". */
export function formatDateRange(startValue, endValue) {
  const start = convertToDate(startValue);
  const end = convertToDate(endValue);
  const dayPattern = i18n.language === "ko" ? "d일" : "d";
  const endText = start.getMonth() === end.getMonth() ? format(end, dayPattern) : formatDate(end);
  return `${formatDate(start)}–${endText}`;
}

/** Formats the distance from `now`, such as "3 hours ago" or "in 2 days". */
export function formatRelativeTime(value, now) {
  const date = convertToDate(value);
  if (Math.abs(date - now) < 60_000) {
    return i18n.t("justNow");
  }
  return formatDistanceStrict(date, now, { addSuffix: true, locale: LOCALES[i18n.language] });
}

export function formatFileSize(byteCount) {
  const kilobytes = byteCount / 1024;
  return kilobytes < 1024 ? `${Math.ceil(kilobytes)} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}
