import {
  formatPageRanges,
  formatSectionHeading,
  getScrollLocation,
  getStartLocation,
  isNewerPosition,
  toggleSentence,
} from "./reading";

const SECTIONS = [{ id: "a" }, { id: "b" }, { id: "c" }];
const EARLIER = { sectionId: "b", offset: 0.5, readAt: "2027-03-02T18:00:00+09:00" };
const LATER = { sectionId: "c", offset: 0.25, readAt: "2027-03-02T10:00:00Z" };

describe("getScrollLocation", () => {
  const LAYOUTS = [0, 400, 800].map((y) => ({ y, height: 400 }));

  test.each([
    [-100, { index: 0, offset: 0 }],
    [380, { index: 1, offset: 0 }],
    [500, { index: 1, offset: 0.25 }],
  ])("maps scrollTop %d to %o", (scrollTop, expected) => {
    expect(getScrollLocation(LAYOUTS, scrollTop)).toEqual(expected);
  });
});

describe("getStartLocation", () => {
  test("prefers the linked section to a saved position", () => {
    expect(getStartLocation(SECTIONS, "b", LATER)).toEqual({ index: 1, offset: 0 });
  });

  test("uses the saved position without a link", () => {
    expect(getStartLocation(SECTIONS, undefined, LATER)).toEqual({ index: 2, offset: 0.25 });
  });

  test("starts at the top with an unknown section and no position", () => {
    expect(getStartLocation(SECTIONS, "x", null)).toEqual({ index: 0, offset: 0 });
  });
});

test.each([
  ["a later position", true, LATER, EARLIER],
  ["an earlier position in another time zone", false, EARLIER, LATER],
  ["the same position", false, LATER, LATER],
  ["the only position", true, EARLIER, null],
  ["a missing position", false, undefined, EARLIER],
])("isNewerPosition of %s is %s", (_, expectedResult, position, otherPosition) => {
  expect(isNewerPosition(position, otherPosition)).toBe(expectedResult);
});

test.each([
  ["selects a first sentence", null, 2, { start: 2, end: 2 }],
  ["extends backwards", { start: 2, end: 3 }, 1, { start: 1, end: 3 }],
  ["extends forwards", { start: 2, end: 3 }, 4, { start: 2, end: 4 }],
  ["drops the first sentence", { start: 2, end: 3 }, 2, { start: 3, end: 3 }],
  ["drops the last sentence", { start: 2, end: 3 }, 3, { start: 2, end: 2 }],
  ["clears a single sentence", { start: 2, end: 2 }, 2, null],
  ["restarts at a distant sentence", { start: 2, end: 3 }, 7, { start: 7, end: 7 }],
])("toggleSentence %s", (_, range, index, expectedRange) => {
  expect(toggleSentence(range, index)).toEqual(expectedRange);
});

test("formatPageRanges joins consecutive pages", () => {
  expect(formatPageRanges([10, 2, 1, 3, 3])).toBe("1–3, 10");
});

test.each([
  ["세포 호흡", "3. 세포 호흡"],
  ["1789년의 프랑스", "3. 1789년의 프랑스"],
  ["2.1 Events", "2.1 Events"],
  ["Ⅱ. 물질대사", "Ⅱ. 물질대사"],
])("formatSectionHeading shows %j as %j", (heading, expectedText) => {
  expect(formatSectionHeading(heading, 2)).toBe(expectedText);
});
