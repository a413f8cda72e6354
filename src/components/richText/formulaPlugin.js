// As in Pandoc, a single "$" opens only before a non-space and closes only after a non-space and
// before a non-digit. That keeps "$5 and $10" as text.
const INLINE_PATTERNS = [
  /\$\$([^$]+)\$\$/y,
  /\$(?!\s)((?:\\.|[^\\$\n])*(?:\\.|[^\\$\s]))\$(?!\d)/y,
  /\\\((.{1,1000}?)\\\)/y,
];
const BLOCK_PATTERNS = [/\$\$([^$]+)\$\$[ \t]*$/my, /\\\[([^]{1,2000}?)\\\][ \t]*$/my];

function matchAt(patterns, source, startIndex, endIndex) {
  for (const pattern of patterns) {
    pattern.lastIndex = startIndex;
    const match = pattern.exec(source);
    if (match && pattern.lastIndex <= endIndex) return match;
  }
  return null;
}

function parseInlineFormula(state, isSilent) {
  const match = matchAt(INLINE_PATTERNS, state.src, state.pos, state.posMax);
  if (!match) return false;
  if (!isSilent) state.push("formula_inline", "", 0).content = match[1].trim();
  state.pos += match[0].length;
  return true;
}

function parseBlockFormula(state, startLine, endLine, isSilent) {
  const startIndex = state.bMarks[startLine] + state.tShift[startLine];
  const match = matchAt(BLOCK_PATTERNS, state.src, startIndex, state.eMarks[endLine - 1]);
  if (!match) return false;
  if (!isSilent) {
    state.push("formula_block", "", 0).content = match[1].trim();
    state.line = startLine + match[0].split("\n").length;
  }
  return true;
}

/** markdown-it plugin that emits `formula_inline` and `formula_block` tokens holding TeX. */
export function formulaPlugin(parser) {
  parser.inline.ruler.before("escape", "formula_inline", parseInlineFormula);
  parser.block.ruler.after("fence", "formula_block", parseBlockFormula, {
    alt: ["paragraph", "blockquote", "list"],
  });
}
