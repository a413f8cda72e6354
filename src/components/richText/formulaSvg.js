import { parseFormulaTree } from "./formulaTree";

// MathJax's SVG coordinates are thousandths of an em.
const UNITS_PER_EM = 1000;
// TeX can ask for any size, and Android draws an SVG into a bitmap of that size.
const MAX_SIZE_EM = 80;
const MAX_CACHE_SIZE = 500;
// An error message, or an element that would load or open an address.
const REJECTED_OUTPUT_PATTERN = /data-mjx-error|<image|<a |url\(/;
// MathJax styles the rules of an array in a stylesheet that a standalone SVG does not have.
const ARRAY_RULE_PATTERN = / data-(?:line|frame)="\w+"/g;
// An equation number makes MathJax lay the formula out over an unknown line width.
const TAG_PATTERN = /\\tag\{([^{}]*)\}/g;
// MathJax clips a stretched glyph, such as an overline or a tall brace, with a nested svg element.
const NESTED_SVG_PATTERN = /<svg( width=[^>]+)>(.*?)<\/svg>/g;

const svgCache = new Map();

function convertToSvg(tex) {
  // Evaluating MathJax takes hundreds of milliseconds, so it is deferred to the first formula.
  const { texToSvg } = require("react-native-mathjax-svg");
  try {
    const svg = texToSvg(tex.replace(TAG_PATTERN, "\\qquad($1)"));
    return { svg, tree: parseFormulaTree(svg) };
  } catch {
    // MathJax reports most invalid TeX in its output but throws for some, such as deep nesting.
    // Parsing throws when the TeX sets an attribute that makes the SVG malformed.
    return {};
  }
}

/** On a phone, react-native-svg ignores a nested svg's x and y and cannot resolve its `use`. */
function convertToClippedGroup(match, attributes, content) {
  const getAttribute = (name) => attributes.match(` ${name}="([^"]+)"`)?.[1] ?? "0";
  const [left, top, width, height] = getAttribute("viewBox").split(" ");
  const transform = `translate(${getAttribute("x")},${getAttribute("y")}) translate(${-left},${-top})`;
  const id = `clip_${left}_${top}_${width}_${height}`;
  const rect = `<rect x="${left}" y="${top}" width="${width}" height="${height}"/>`;
  return `<g transform="${transform}"><clipPath id="${id}">${rect}</clipPath><g clip-path="url(#${id})">${content}</g></g>`;
}

function typesetFormula(tex) {
  const { svg, tree } = convertToSvg(tex);
  const viewBox = svg?.match(/^<svg[^>]* viewBox="([^"]+)"[^>]*>/);
  if (!viewBox || REJECTED_OUTPUT_PATTERN.test(svg)) return null;

  const [, top, width, height] = viewBox[1].split(" ").map((value) => value / UNITS_PER_EM);
  if (![width, height].every((size) => size > 0 && size <= MAX_SIZE_EM)) return null;
  const xml = svg
    .replace(viewBox[0], `<svg viewBox="${viewBox[1]}">`)
    .replace(NESTED_SVG_PATTERN, convertToClippedGroup)
    .replace(ARRAY_RULE_PATTERN, ' fill="none" stroke-width="70"')
    .replace(/ (?:data-[\w-]+|class)="[^"]*"/g, "");
  return { xml, width, height, depth: top + height, tree };
}

/**
 * Typesets `tex` as SVG. Returns `{ xml, width, height, depth, tree }`, or null when the TeX is
 * invalid or too large. Sizes are in em, `depth` is the extent below the baseline, and `tree` is
 * the result of `parseFormulaTree`.
 */
export function getFormulaSvg(tex, isBlock) {
  const source = isBlock ? tex : `\\textstyle ${tex}`;
  if (!svgCache.has(source)) {
    if (svgCache.size >= MAX_CACHE_SIZE) svgCache.clear();
    svgCache.set(source, typesetFormula(source));
  }
  return svgCache.get(source);
}
