import { fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { renderScreen } from "../../../testing/render";
import { CellText } from "./CellText";

const NARROW_CELL_WIDTH = 50;

async function measureFontSize(text, width, numberOfLines = 2) {
  await renderScreen(<CellText numberOfLines={numberOfLines}>{text}</CellText>);
  fireEvent(screen.getByText(text), "layout", { nativeEvent: { layout: { width } } });
  return StyleSheet.flatten(screen.getByText(text).props.style).fontSize;
}

test("a Latin word wider than the cell shrinks the text", async () => {
  expect(await measureFontSize("Home Economics", NARROW_CELL_WIDTH)).toBeLessThan(11);
});

test("the text keeps its size in a wide cell", async () => {
  expect(await measureFontSize("Home Economics", 80)).toBe(12);
});

test("the font size stops at 9", async () => {
  expect(await measureFontSize("Telecommunications", NARROW_CELL_WIDTH)).toBe(9);
});

test("a single line shrinks to fit all of its words", async () => {
  expect(await measureFontSize("Music room", NARROW_CELL_WIDTH, 1)).toBeLessThan(11);
});

test("a six-syllable Hangul word shrinks to stay on one line", async () => {
  expect(await measureFontSize("과학탐구실험", NARROW_CELL_WIDTH)).toBeLessThan(11);
});

test("a longer Hangul word keeps its size and wraps", async () => {
  expect(await measureFontSize("무선근거리통신망", NARROW_CELL_WIDTH)).toBe(12);
});
