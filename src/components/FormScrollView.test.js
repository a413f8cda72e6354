import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, TextInput } from "react-native";

import { FormScrollView } from "./FormScrollView";

/** Returns the offsets scrolled to when the view shrinks to 300 pt around a focused input. */
function shrinkAroundInput({ y, height }) {
  const ref = { current: null };
  const input = { measureLayout: (container, onSuccess) => onSuccess(0, y, 300, height) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input);
  render(<FormScrollView ref={ref} />);
  ref.current.scrollTo.mockClear();

  fireEvent(screen.root, "layout", { nativeEvent: { layout: { height: 300 } } });

  return ref.current.scrollTo.mock.calls.map(([offset]) => offset.y);
}

test("only iOS needs to scroll to a focused input that the keyboard covers", () => {
  const expectedOffsets = Platform.select({ ios: [290], android: [] });

  expect(shrinkAroundInput({ y: 500, height: 50 })).toEqual(expectedOffsets);
});

test("a focused input that stays visible causes no scrolling", () => {
  expect(shrinkAroundInput({ y: 100, height: 50 })).toEqual([]);
});
