export const FONT_FAMILIES = {
  regular: "Pretendard-Regular",
  semibold: "Pretendard-SemiBold",
  bold: "Pretendard-Bold",
};

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: require("pretendard/dist/public/static/Pretendard-Regular.otf"),
  [FONT_FAMILIES.semibold]: require("pretendard/dist/public/static/Pretendard-SemiBold.otf"),
  [FONT_FAMILIES.bold]: require("pretendard/dist/public/static/Pretendard-Bold.otf"),
};

export const TEXT_VARIANTS = {
  display: { fontSize: 40, lineHeight: 46, weight: "bold", maxScale: 1.3 },
  figure: { fontSize: 30, lineHeight: 38, weight: "bold", maxScale: 1.4 },
  title: { fontSize: 20, lineHeight: 28, weight: "bold", maxScale: 1.7 },
  heading: { fontSize: 17, lineHeight: 24, weight: "bold" },
  note: { fontSize: 17, lineHeight: 27, weight: "regular" },
  label: { fontSize: 16, lineHeight: 22, weight: "semibold" },
  body: { fontSize: 15, lineHeight: 22, weight: "regular" },
  caption: { fontSize: 13, lineHeight: 18, weight: "regular" },
  micro: { fontSize: 12, lineHeight: 16, weight: "regular" },
};

const DEFAULT_MAX_SCALE = 2.5;

/**
 * Returns the font style of `variant` at the in-app `textScale`, and the `maxFontSizeMultiplier`
 * that keeps the product of that scale and the system's within `maxScale`.
 */
export function getTextMetrics(variant, textScale, { weight, maxScale } = {}) {
  const base = TEXT_VARIANTS[variant];
  const scaleLimit = maxScale ?? base.maxScale ?? DEFAULT_MAX_SCALE;
  const scale = Math.min(textScale, scaleLimit);
  return {
    style: {
      fontFamily: FONT_FAMILIES[weight ?? base.weight],
      fontSize: base.fontSize * scale,
      lineHeight: base.lineHeight * scale,
    },
    maxFontSizeMultiplier: scaleLimit / scale,
  };
}
