import { screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { createTheme, ThemeContext } from "../theme";
import { ThemedStack } from "./ThemedStack";

test("the native container behind a transition has the theme's page colour", () => {
  const darkTheme = createTheme({ isDark: true });
  const Layout = () => (
    <ThemeContext value={darkTheme}>
      <ThemedStack />
    </ThemeContext>
  );

  renderRouter({ _layout: Layout, index: () => null });

  const { props } = screen.UNSAFE_getAllByType("RNSScreenStack").at(-1);
  expect(props.nativeContainerBackgroundColor).toBe(darkTheme.colors.page);
});
