import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { createHues, createTones, DARK_COLORS, HIGH_CONTRAST_COLORS, LIGHT_COLORS } from "./colors";

const LARGE_TEXT_SCALE = 1.5;

/** `textScale` is the in-app text size and `systemFontScale` the phone's. */
export function createTheme({
  isDark = false,
  isHighContrast = false,
  isMotionReduced = false,
  textScale = 1,
  systemFontScale = 1,
} = {}) {
  const hues = createHues(isDark);
  return {
    isDark,
    isMotionReduced,
    textScale,
    isLargeText: textScale * systemFontScale >= LARGE_TEXT_SCALE,
    colors: {
      ...(isDark ? DARK_COLORS : LIGHT_COLORS),
      ...(isHighContrast && HIGH_CONTRAST_COLORS[isDark ? "dark" : "light"]),
    },
    hues,
    tones: createTones(hues),
  };
}

export const ThemeContext = createContext(createTheme());

export function useTheme() {
  return useContext(ThemeContext);
}

/** Resolves a `tone` prop, which is a tone name or a hue such as `useSubjectHue` returns. */
export function useTone(tone) {
  const { tones } = useTheme();
  return typeof tone === "string" ? tones[tone] : tone;
}

/** Resolves a `color` prop, which is a key of `colors`, a tone name or a hue's value. */
export function useColor(color) {
  const { colors, tones } = useTheme();
  return colors[color] ?? tones[color]?.accent ?? color;
}

/** Returns a hook that gives the stylesheet of `getStyles(theme)`, built once per theme. */
export function createStylesHook(getStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(getStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
