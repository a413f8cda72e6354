import { SUBJECT_HUE_NAMES } from "./colors";
import { createTheme } from "./theme";

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = Number.parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findPairsBelow(minRatio, foregrounds, backgrounds) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((pair) => getContrastRatio(...pair) < minRatio);
}

describe.each([
  ["light", {}],
  ["dark", { isDark: true }],
  ["light high-contrast", { isHighContrast: true }],
  ["dark high-contrast", { isDark: true, isHighContrast: true }],
])("%s theme", (_name, options) => {
  const { colors, hues } = createTheme(options);
  const allHues = Object.values(hues);
  const surfaces = [colors.page, colors.surface, colors.surfaceMuted];

  test("body text has 4.5:1 contrast on every surface, tint and fill", () => {
    const backgrounds = [...surfaces, ...allHues.flatMap((hue) => [hue.tint, hue.fill])];

    expect(findPairsBelow(4.5, [colors.text, colors.textSecondary], backgrounds)).toEqual([]);
  });

  test("a hue's text has 4.5:1 contrast on its tint and fill", () => {
    const pairs = allHues.flatMap((hue) => findPairsBelow(4.5, [hue.text], [hue.tint, hue.fill]));

    expect(pairs).toEqual([]);
  });

  test("accents and placeholders have 4.5:1 contrast on every surface", () => {
    const foregrounds = [colors.placeholder, ...allHues.map((hue) => hue.accent)];

    expect(findPairsBelow(4.5, foregrounds, surfaces)).toEqual([]);
  });

  test("text on a solid has 4.5:1 contrast", () => {
    const backgrounds = [colors.inverseSurface, ...allHues.map((hue) => hue.solid)];

    expect(findPairsBelow(4.5, [colors.onSolid], backgrounds)).toEqual([]);
  });

  test("muted text has 4.5:1 contrast across the hero gradient", () => {
    expect(findPairsBelow(4.5, [colors.onSolidMuted], colors.heroGradient)).toEqual([]);
  });

  test("control outlines have 3:1 contrast on every surface", () => {
    expect(findPairsBelow(3, [colors.outline], surfaces)).toEqual([]);
  });
});

test("subjects have at least 12 hues", () => {
  expect(SUBJECT_HUE_NAMES.length).toBeGreaterThanOrEqual(12);
});
