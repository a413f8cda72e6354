import { parse } from "react-native-svg";

const TRANSLATE_Y_PATTERN = /translate\([^,]+,([^)]+)\)/;
const TWO_SCRIPT_ELEMENTS = ["msubsup", "munderover"];

/** Returns the base, the lower and the upper script, which MathJax draws in either order. */
function sortScripts({ children: [base, ...scripts] }) {
  const getY = (node) => Number(node.props.transform?.match(TRANSLATE_Y_PATTERN)?.[1] ?? 0);
  return [base, ...scripts.sort((left, right) => getY(left) - getY(right))];
}

/** MathJax labels each SVG group with its MathML element and each glyph with its code point. */
function convertToTree(node) {
  if (typeof node === "string") return { text: node, children: [] };
  const { xlinkHref, dataMmlNode: element } = node.props;
  if (node.tag === "use") {
    // The parser would read a data-c value such as "27E8" as a decimal number with an exponent.
    const codePoint = xlinkHref.split("-").at(-1);
    return { text: String.fromCodePoint(parseInt(codePoint, 16)), children: [] };
  }
  if (node.tag === "text") return { text: node.children.join(""), children: [] };
  const children = TWO_SCRIPT_ELEMENTS.includes(element) ? sortScripts(node) : node.children;
  return { element, children: children.map(convertToTree) };
}

/** Returns the structure of MathJax's `svg` as `{ element, text, children }` nodes. */
export function parseFormulaTree(svg) {
  let tree;
  // Only the middleware sees the syntax tree; `parse` returns React elements.
  parse(svg, (root) => {
    tree = convertToTree(root);
    return root;
  });
  return tree;
}
