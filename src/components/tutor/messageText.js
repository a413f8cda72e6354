import { getPlainText } from "../richText/markdownParser";

/** Returns a Markdown message as one plain line, for the thread list and for announcements. */
export function getPreviewText(markdown) {
  return getPlainText(markdown.replace(/(^|\s)[->] (?=\D{2})/g, "$1"));
}
