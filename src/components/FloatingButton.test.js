import { render, screen } from "@testing-library/react-native";

import { createTheme, ThemeContext } from "../theme";
import { FloatingButton } from "./FloatingButton";

test("keeps its name but draws no label with large text", async () => {
  render(
    <ThemeContext value={createTheme({ textScale: 2 })}>
      <FloatingButton label="Upload" />
    </ThemeContext>,
  );

  expect(await screen.findByRole("button", { name: "Upload" })).not.toHaveTextContent(/Upload/);
});
