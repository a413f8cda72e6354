// MathJax's SVG coordinates are thousandths of an em.
const UNITS_PER_EM = 1000;
// TeX can ask for any size, and Android draws an SVG into a bitmap of that size.
const MAX_SIZE_EM = 80;
const MAX_CACHE_SIZE = 500;
const svgCache = new Map();

function typesetFormula(tex) {
  // Evaluating MathJax takes hundreds of milliseconds, so it is deferred to the first formula.
  const { texToSvg } = require("react-native-mathjax-svg");
  const svg = texToSvg(tex);
  const viewBox = svg.match(/viewBox="([^"]+)"/);
  if (!viewBox || svg.includes("data-mjx-error")) return null;

  const [, top, width, height] = viewBox[1].split(" ").map((value) => value / UNITS_PER_EM);
  if (![width, height].every((size) => size > 0 && size <= MAX_SIZE_EM)) return null;
  return {
    xml: svg.replace(/^<svg[^>]*>/, `<svg ${viewBox[0]}>`).replace(/ data-[\w-]+="[^"]*"/g, ""),
    width,
    height,
    depth: top + height,
  };
}

/**
 * Typesets `tex` as SVG. Returns `{ xml, width, height, depth }` with sizes in em, `depth` being
 * the extent below the baseline, or null when the TeX is invalid or too large.
 */
export function getFormulaSvg(tex, isBlock) {
  const source = isBlock ? tex : `\\textstyle ${tex}`;
  if (!svgCache.has(source)) {
    if (svgCache.size >= MAX_CACHE_SIZE) svgCache.clear();
    svgCache.set(source, typesetFormula(source));
  }
  return svgCache.get(source);
}
