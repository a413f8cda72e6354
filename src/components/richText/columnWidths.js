// Upper bounds of Pretendard's advance widths, in em. Text cannot be measured before layout.
const GLYPH_CLASSES = [
  { pattern: /[ .,:;'|!ijlI]/, width: 0.27 },
  { pattern: /[frt()]/, width: 0.37 },
  { pattern: /[가-힣mwM]/, width: 0.87 },
  { pattern: /[A-VX-Z]/, width: 0.74 },
  { pattern: /[a-z]/, width: 0.6 },
  { pattern: /[\d+=/-]/, width: 0.65 },
];
const OTHER_GLYPH_WIDTH = 1;
// In em. A column wraps down to WRAP_WIDTH or its longest word; then the table scrolls.
const MIN_WIDTH = 1.5;
const WRAP_WIDTH = 4.5;
const MAX_WIDTH = 13;
// An inline formula cannot wrap, so it counts as one word.
const WORD_PATTERN = /\$[^$]+\$|\S+/g;

function getGlyphWidth(glyph) {
  return GLYPH_CLASSES.find(({ pattern }) => pattern.test(glyph))?.width ?? OTHER_GLYPH_WIDTH;
}

/** A TeX command counts as one wide glyph, and other markup as nothing. */
function estimateTextWidth(markdown) {
  const text = markdown.replace(/\\[a-z]+/gi, "W").replace(/[$*{}^_]/g, "");
  return [...text].reduce((sum, glyph) => sum + getGlyphWidth(glyph), 0);
}

function estimateMaxWidth(texts) {
  return Math.min(MAX_WIDTH, Math.max(MIN_WIDTH, ...texts.map(estimateTextWidth)));
}

/** Returns the widths in em at which a column of `texts` does not wrap, and breaks no word. */
export function estimateColumnWidths(texts) {
  const preferredWidth = estimateMaxWidth(texts);
  const wordWidth = estimateMaxWidth(texts.flatMap((text) => text.match(WORD_PATTERN) ?? []));
  return { preferredWidth, minWidth: Math.max(wordWidth, Math.min(preferredWidth, WRAP_WIDTH)) };
}
