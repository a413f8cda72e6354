import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { AppText } from "./AppText";

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

test("an alert is announced when it appears", () => {
  render(<AppText role="alert">Enter a title</AppText>);

  expect(announceForAccessibility.mock.calls).toEqual([["Enter a title"]]);
});

test("live text is announced only when it changes", () => {
  render(<AppText aria-live="polite">Page {1}</AppText>);

  screen.rerender(<AppText aria-live="polite">Page {2}</AppText>);

  expect(announceForAccessibility.mock.calls).toEqual([["Page 2"]]);
});
