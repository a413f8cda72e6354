import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, TextInput } from "react-native";

import { FormScrollView } from "./FormScrollView";

const ref = { current: null };

/** Shrinks the viewport to 300 pt around a focused input whose layout is `frame`. */
function shrinkAroundInput(frame) {
  const input = {
    measureLayout: (container, onSuccess) => onSuccess(0, frame.y, 300, frame.height),
  };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input);
  render(<FormScrollView ref={ref} />);
  ref.current.scrollTo.mockClear();

  fireEvent(screen.root, "layout", { nativeEvent: { layout: { height: 300 } } });
}

const listScrollOffsets = () => ref.current.scrollTo.mock.calls.map(([offset]) => offset.y);

test("only iOS needs to scroll to a focused input that the keyboard covers", () => {
  shrinkAroundInput({ y: 500, height: 50 });

  expect(listScrollOffsets()).toEqual(Platform.select({ ios: [290], android: [] }));
});

test("a focused input that stays visible causes no scrolling", () => {
  shrinkAroundInput({ y: 100, height: 50 });

  expect(listScrollOffsets()).toEqual([]);
});

test("only iOS needs to follow a focused input that grows past the keyboard", () => {
  const frame = { y: 100, height: 120 };
  shrinkAroundInput(frame);
  frame.height = 220;

  fireEvent(screen.root, "contentSizeChange");

  expect(listScrollOffsets()).toEqual(Platform.select({ ios: [60], android: [] }));
});
