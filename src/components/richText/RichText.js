import { useMemo } from "react";
import Markdown from "react-native-markdown-display";

import { getMarkdownParser } from "./markdownParser";
import { RENDER_RULES } from "./renderRules";
import { SentenceContext, TextStyleContext } from "./RichTextContext";

/**
 * Draws `children`, a Markdown string with `$inline$` and `$$block$$` TeX formulas.
 *
 * `variant`, `color`, `weight` and `align` are those of AppText, and `scale` enlarges the variant.
 * `isInline` is for a label such as a quiz choice: it has emphasis and formulas but no lists or
 * headings. `onSentencePress` receives an index into `listSentences(children)`, and
 * `selectedRange` ({start, end}, inclusive) highlights such indexes.
 */
export function RichText({
  variant = "body",
  color = "text",
  weight,
  align,
  scale = 1,
  isInline = false,
  selectedRange,
  onSentencePress,
  children,
}) {
  const textStyle = useMemo(
    () => ({ variant, color, weight, align, scale }),
    [variant, color, weight, align, scale],
  );

  // Markdown parses again and remounts its output whenever a prop changes, so all that varies
  // reaches the nodes through context.
  return (
    <TextStyleContext value={textStyle}>
      <SentenceContext value={{ selectedRange, onSentencePress }}>
        <Markdown markdownit={getMarkdownParser(isInline)} rules={RENDER_RULES}>
          {children}
        </Markdown>
      </SentenceContext>
    </TextStyleContext>
  );
}
