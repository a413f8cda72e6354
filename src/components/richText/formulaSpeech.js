import { i18n } from "../../i18n";
import { getFormulaSvg } from "./formulaSvg";

// Invisible operators, and the pieces that a tall bracket or brace is assembled from.
const SILENT_GLYPH_PATTERN = /[\u2061-\u2064\u239B-\u23B3\uE000-\uF8FF]/g;
const OPERATOR_PATTERN = /.[+−±=×÷⋅/]./;
const RANGE_OPERATOR_PATTERN = /^[∑∏∫]$/;
// A prime or an ion's charge, which is not an exponent.
const SUPERSCRIPT_MARK_PATTERN = /^[+−′″]*$/;
const ACCENT_KEYS = { "–": "overline", "¯": "overline", "→": "vector", "\u20D7": "vector" };

const translate = (key, values) => i18n.t(`notes:formula.${key}`, values);
const groupTerms = (text) => (OPERATOR_PATTERN.test(text) ? `(${text})` : text);

function describePower([base, exponent]) {
  if (exponent === "∘") return `${base}°`;
  if (SUPERSCRIPT_MARK_PATTERN.test(exponent)) return base + exponent;
  return translate(exponent === "2" ? "square" : "power", { base, exponent: groupTerms(exponent) });
}

function describeScripts([base, lower, upper]) {
  return RANGE_OPERATOR_PATTERN.test(base)
    ? translate("range", { operator: base, lower, upper })
    : describePower([`${base} ${lower}`, upper]);
}

function describeAccent([base, accent]) {
  const key = ACCENT_KEYS[accent[0]];
  return key ? translate(key, { base }) : `${base} ${accent}`;
}

/** Maps a MathML element to a function of its children's descriptions. */
const DESCRIBERS = {
  mfrac: ([numerator, denominator]) =>
    translate("fraction", {
      numerator: groupTerms(numerator),
      denominator: groupTerms(denominator),
    }),
  msqrt: ([radicand]) => translate("squareRoot", { radicand: groupTerms(radicand) }),
  mroot: ([radicand, degree]) => translate("root", { radicand: groupTerms(radicand), degree }),
  msup: describePower,
  mover: describeAccent,
  msubsup: describeScripts,
  munderover: describeScripts,
  mtable: (rows) => rows.join("; "),
  mtr: (cells) => cells.join(", "),
};

function describeNode({ element, text, children }) {
  const parts = children.map(describeNode);
  if (DESCRIBERS[element]) return DESCRIBERS[element](parts);
  const isToken = children.every((child) => child.text !== undefined);
  return text ?? parts.join(isToken ? "" : " ");
}

/** Returns the formula `tex` as one line of words and symbols, or `tex` itself when invalid. */
export function describeFormula(tex, isBlock = false) {
  const svg = getFormulaSvg(tex, isBlock);
  if (!svg) return tex;
  // NFKC turns mathematical italic letters, which a screen reader skips, into plain ones.
  return describeNode(svg.tree)
    .normalize("NFKC")
    .replace(SILENT_GLYPH_PATTERN, "")
    .replace(/\s+/g, " ")
    .trim();
}
