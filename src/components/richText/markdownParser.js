import MarkdownIt from "markdown-it";
import cjkFriendly from "markdown-it-cjk-friendly";

import { formulaPlugin } from "./formulaPlugin";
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

/** Returns inline `markdown` without its emphasis marks, for accessible names and previews. */
export function getPlainText(markdown) {
  return listSentences(markdown, true).join(" ");
}
