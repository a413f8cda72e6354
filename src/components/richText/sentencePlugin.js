const SENTENCE_END = /[.!?。！？]["'”’)\]]*\s+(?![\sa-z])/g;
const ENDS_WITH_TERMINATOR = /[.!?。！？]["'”’)\]]*\s+$/;

function getTokenText(token) {
  if (token.type === "formula_inline") return `$${token.content}$`;
  return token.type === "softbreak" ? "\n" : token.content;
}

function splitTextToken(token, Token) {
  const endIndexes = [...token.content.matchAll(SENTENCE_END)].map(
    (match) => match.index + match[0].length,
  );
  return [0, ...endIndexes]
    .map((startIndex, index) => token.content.slice(startIndex, endIndexes[index]))
    .filter((content) => content !== "")
    .map((content) => Object.assign(new Token("text", "", 0), { content }));
}

/** Groups inline tokens by sentence. A group never ends inside emphasis, so tags stay balanced. */
function groupBySentence(tokens, Token) {
  const groups = [[]];
  let depth = 0;
  for (const token of tokens) {
    // The renderer treats a hard break as a block, which would cut through the sentence's tags.
    if (token.type === "hardbreak") token.type = "softbreak";
    depth += token.nesting;
    const isSplittable = depth === 0 && token.type === "text";
    for (const part of isSplittable ? splitTextToken(token, Token) : [token]) {
      const group = groups.at(-1);
      group.push(part);
      const isBoundary =
        part.type === "softbreak" ||
        ENDS_WITH_TERMINATOR.test(group.slice(-3).map(getTokenText).join(""));
      if (depth === 0 && isBoundary) groups.push([]);
    }
  }
  return groups.filter((group) => group.length > 0);
}

function wrapSentences({ tokens, env, Token }) {
  const sentences = [];
  for (const token of tokens.filter(({ type }) => type === "inline")) {
    token.children = groupBySentence(token.children, Token).flatMap((group) => {
      const openToken = new Token("sentence_open", "", 1);
      openToken.meta = { index: sentences.length };
      sentences.push(group.map(getTokenText).join("").trim());
      return [openToken, ...group, new Token("sentence_close", "", -1)];
    });
  }
  env.sentences = sentences;
}

/**
 * markdown-it plugin that wraps each sentence in a `sentence` node, because React Native text has
 * no selection callback. The sentences' plain text is stored in `env.sentences`.
 */
export function sentencePlugin(parser) {
  parser.core.ruler.push("sentences", wrapSentences);
}
