import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { TextField } from "./TextField";

test("a multiline input stops growing at a height that fits above the keyboard", () => {
  Dimensions.set({ window: { width: 375, height: 600, scale: 2, fontScale: 1 } });

  render(<TextField multiline label="Body" />);

  expect(screen.getByLabelText("Body")).toHaveStyle({ maxHeight: 210 });
});
