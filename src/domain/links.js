// ASCII only, because Korean attaches particles directly to an address. The last character
// excludes the punctuation of the surrounding sentence.
const LINK_PATTERN = /(https?:\/\/[\w\-.~:/?#@!$&*+,;=%]*[\w\-/=#])/;

/** Splits `text` into `{text, isLink}` segments at its http and https addresses. */
export function splitLinks(text) {
  return text
    .split(LINK_PATTERN)
    .map((segment, index) => ({ text: segment, isLink: index % 2 === 1 }));
}
