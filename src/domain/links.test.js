import { splitLinks } from "./links";

const getLinks = (text) =>
  splitLinks(text)
    .filter((segment) => segment.isLink)
    .map((segment) => segment.text);

test.each([
  ["https://example.com/form?id=1에서 신청해요", ["https://example.com/form?id=1"]],
  [
    "See (https://example.com/a), or http://example.org.",
    ["https://example.com/a", "http://example.org"],
  ],
  ["Call tel:119 or open report.pdf", []],
])("finds the web addresses in %j", (text, expectedLinks) => {
  expect(getLinks(text)).toEqual(expectedLinks);
});

test("keeps every character", () => {
  const text = "신청: https://example.com.\n\n금요일까지";

  expect(
    splitLinks(text)
      .map((segment) => segment.text)
      .join(""),
  ).toBe(text);
});
