import { useContext } from "react";
import { Text, View } from "react-native";

import { createStylesHook, FONT_FAMILIES, getTextMetrics, RADIUS, SPACING } from "../../theme";
import { Column, Row } from "../Layout";
import { Divider } from "../ListGroup";
import { DataTable } from "./DataTable";
import { BlockFormula, InlineFormula, isTallFormula } from "./Formula";
import { SentenceContext, TextStyleContext } from "./RichTextContext";
import { TextBlock } from "./TextBlock";

function Span({ kind, children }) {
  return <Text style={useStyles()[kind]}>{children}</Text>;
}

/** Bold cannot stand out in text that is already bold, such as the "not" of a question. */
function Strong({ children }) {
  const { variant, weight } = useContext(TextStyleContext);
  const isBoldText =
    getTextMetrics(variant, 1, { weight }).style.fontFamily !== FONT_FAMILIES.regular;
  return <Span kind={isBoldText ? "underlined" : "strong"}>{children}</Span>;
}

function Box({ kind, children }) {
  return <View style={useStyles()[kind]}>{children}</View>;
}

function Sentence({ index, children }) {
  const styles = useStyles();
  const { selectedRange, onSentencePress } = useContext(SentenceContext);
  if (!onSentencePress) return children;

  const isSelected = selectedRange && index >= selectedRange.start && index <= selectedRange.end;
  const handlePress = () => onSentencePress(index);
  // Without a role, a screen reader would announce each sentence as a link.
  return (
    <Text
      suppressHighlighting
      role="none"
      style={isSelected && styles.selected}
      onPress={handlePress}
      onLongPress={handlePress}
    >
      {children}
    </Text>
  );
}

function getNodeText(node) {
  return node.content + node.children.map(getNodeText).join("");
}

function hasTallFormula(node) {
  return node.type === "formula_inline"
    ? isTallFormula(node.content)
    : node.children.some(hasTallFormula);
}

function getListMarker(item, list) {
  const startNumber = Number(list.attributes.start ?? 1);
  return list.type === "ordered_list" ? `${startNumber + item.index}.` : "•";
}

const passChildren = (node, children) => children;
const renderLineBreak = () => "\n";

function renderColumn(node, children) {
  return (
    <Column key={node.key} gap="xs">
      {children}
    </Column>
  );
}

function renderSpan(node, children) {
  return (
    <Span key={node.key} kind={node.type}>
      {children}
    </Span>
  );
}

function renderHeading(node, children) {
  return (
    <View key={node.key} accessible role="heading" aria-level={3}>
      {children}
    </View>
  );
}

function renderTextGroup(node, children, parents) {
  const isBold = parents.some(({ type }) => type === "th" || type.startsWith("heading"));
  return (
    <TextBlock key={node.key} hasTallContent={hasTallFormula(node)}>
      {isBold ? <Span kind="strong">{children}</Span> : children}
    </TextBlock>
  );
}

function MarkdownTable({ node, children }) {
  const textStyle = useContext(TextStyleContext);
  const textRows = node.children.flatMap((part) =>
    part.children.map((row) => row.children.map(getNodeText)),
  );
  return <DataTable rows={children.flat()} textRows={textRows} textStyle={textStyle} />;
}

/** How react-native-markdown-display draws each node that `markdownParser.js` can produce. */
export const RENDER_RULES = {
  body: (node, children) => <Column gap="sm">{children}</Column>,
  paragraph: passChildren,
  textgroup: renderTextGroup,
  inline: passChildren,
  text: (node) => node.content,
  softbreak: renderLineBreak,
  strong: (node, children) => <Strong key={node.key}>{children}</Strong>,
  em: renderSpan,
  code_inline: (node) => renderSpan(node, node.content),
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderHeading])),
  sentence: (node, children) => (
    <Sentence key={node.key} index={node.sourceMeta.index}>
      {children}
    </Sentence>
  ),
  formula_inline: (node) => <InlineFormula key={node.key} tex={node.content} />,
  formula_block: (node) => <BlockFormula key={node.key} tex={node.content} />,
  bullet_list: renderColumn,
  ordered_list: renderColumn,
  list_item: (node, children, [list]) => (
    <Row key={node.key} align="flex-start">
      <View>
        <TextBlock color="textSecondary">{getListMarker(node, list)}</TextBlock>
      </View>
      <Box kind="listItem">{children}</Box>
    </Row>
  ),
  blockquote: (node, children) => (
    <Box key={node.key} kind="blockquote">
      {children}
    </Box>
  ),
  fence: (node) => (
    <Box key={node.key} kind="fence">
      <TextBlock>{node.content.trimEnd()}</TextBlock>
    </Box>
  ),
  hr: (node) => <Divider key={node.key} />,
  table: (node, children) => (
    <MarkdownTable key={node.key} node={node}>
      {children}
    </MarkdownTable>
  ),
  thead: passChildren,
  tbody: passChildren,
  tr: passChildren,
  th: passChildren,
  td: passChildren,
};

const useStyles = createStylesHook(({ colors }) => ({
  strong: { fontFamily: FONT_FAMILIES.bold },
  underlined: { fontFamily: FONT_FAMILIES.bold, textDecorationLine: "underline" },
  em: { fontFamily: FONT_FAMILIES.semibold },
  code_inline: { backgroundColor: colors.surfaceMuted, color: colors.text },
  selected: { backgroundColor: colors.highlight },
  listItem: { flexShrink: 1, gap: SPACING.xs },
  blockquote: {
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.border,
  },
  fence: { padding: SPACING.md, borderRadius: RADIUS.badge, backgroundColor: colors.surfaceMuted },
}));
