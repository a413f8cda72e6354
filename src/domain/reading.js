// A section becomes the current one once its top is this close to the top of the list.
const READING_LINE_OFFSET = 48;

/** Whether `position` was read after `otherPosition`. Either may be missing. */
export function isNewerPosition(position, otherPosition) {
  if (!position || !otherPosition) return Boolean(position);
  return Date.parse(position.readAt) > Date.parse(otherPosition.readAt);
}

/** Returns the `{index, offset}` to open at: the linked section, else `position`, else the top. */
export function getStartLocation(sections, linkedSectionId, position) {
  const findIndex = (sectionId) => sections.findIndex(({ id }) => id === sectionId);

  if (findIndex(linkedSectionId) !== -1) return { index: findIndex(linkedSectionId), offset: 0 };
  if (findIndex(position?.sectionId) !== -1) {
    return { index: findIndex(position.sectionId), offset: position.offset };
  }
  return { index: 0, offset: 0 };
}

/** Returns the `{index, offset}` at `scrollTop` among the sections' `layouts` (`{y, height}`). */
export function getScrollLocation(layouts, scrollTop) {
  const index = Math.max(
    0,
    layouts.findLastIndex(({ y }) => y <= scrollTop + READING_LINE_OFFSET),
  );
  const { y, height } = layouts[index];
  return { index, offset: Math.min(1, Math.max(0, (scrollTop - y) / height)) };
}

/**
 * Returns the inclusive sentence range after a press on sentence `index`, or null for none.
 * A neighbour extends the range, an end shortens it, and any other sentence starts a new one.
 */
export function toggleSentence(range, index) {
  if (!range) return { start: index, end: index };
  const { start, end } = range;
  if (index === start - 1) return { start: index, end };
  if (index === end + 1) return { start, end: index };
  if (index === start && index === end) return null;
  if (index === start) return { start: start + 1, end };
  if (index === end) return { start, end: end - 1 };
  return { start: index, end: index };
}

/** Formats page numbers as runs, for example "1–3, 5". */
export function formatPageRanges(pageNumbers) {
  const runs = [];
  for (const pageNumber of [...new Set(pageNumbers)].sort((left, right) => left - right)) {
    if (runs.at(-1)?.last === pageNumber - 1) runs.at(-1).last = pageNumber;
    else runs.push({ first: pageNumber, last: pageNumber });
  }
  return runs.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(", ");
}

/** Numbers a heading, unless it starts with the handout's own number. */
export function formatSectionHeading(heading, index) {
  return /^(\d+(\.\d+)*[.)]|\d+(\.\d+)+|\(\d+\)|[IVXⅠ-Ⅻ]+\.|[①-⑳])\s/.test(heading)
    ? heading
    : `${index + 1}. ${heading}`;
}
