import MarkdownIt from "markdown-it";
import cjkFriendly from "markdown-it-cjk-friendly";

import { formulaPlugin } from "./formulaPlugin";
import { describeFormula } from "./formulaSpeech";
import { sentencePlugin } from "./sentencePlugin";

// Notes come from uploads, a model and other students, so they must not load or open anything.
// Strikethrough is off because Korean text writes ranges with "~".
const DISABLED_RULES = ["image", "link", "autolink", "reference", "strikethrough", "code"];
const BLOCK_RULES = ["blockquote", "fence", "heading", "hr", "lheading", "list", "table"];

function createParser(disabledRules) {
  return new MarkdownIt({ html: false })
    .disable(disabledRules)
    .use(cjkFriendly)
    .use(formulaPlugin)
    .use(sentencePlugin);
}

const blockParser = createParser(DISABLED_RULES);
const inlineParser = createParser([...DISABLED_RULES, ...BLOCK_RULES]);

/** The inline parser leaves text such as "1789. 7. 14." or "> 0" as it is written. */
export function getMarkdownParser(isInline) {
  return isInline ? inlineParser : blockParser;
}

/** Returns the plain text of each sentence, in the order of RichText's sentence indexes. */
export function listSentences(markdown, isInline = false) {
  const env = {};
  getMarkdownParser(isInline).parse(markdown, env);
  return env.sentences;
}

function getTokenPlainText({ type, content, children }) {
  if (children) return children.map(getTokenPlainText).join("");
  if (type === "formula_inline") return describeFormula(content);
  if (type === "formula_block") return `${describeFormula(content, true)} `;
  return type === "softbreak" || type === "paragraph_close" ? " " : content;
}

/** Returns inline `markdown` as one line without markup, for accessible names and previews. */
export function getPlainText(markdown) {
  const text = inlineParser.parse(markdown, {}).map(getTokenPlainText).join("");
  return text.replace(/\s+/g, " ").trim();
}
