import { estimateColumnWidths } from "./columnWidths";

// The widths are those of Pretendard SemiBold, in em.
test.each([
  ["Cytoplasm", 4.9],
  ["Photosynthesis", 7.1],
  ["NADH", 2.8],
  ["미토콘드리아", 5.2],
])("a column is never narrower than the word %s", (word, wordWidth) => {
  expect(estimateColumnWidths([`a ${word}`]).minWidth).toBeGreaterThanOrEqual(wordWidth);
});

test("a column of sentences can wrap", () => {
  const { preferredWidth, minWidth } = estimateColumnWidths(["빛을 받아 포도당을 만든다"]);

  expect(minWidth).toBeLessThan(preferredWidth / 2);
});
