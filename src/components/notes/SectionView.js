import { StyleSheet } from "react-native";

import { formatSectionHeading } from "../../domain/reading";
import { getTextMetrics, SPACING, TOUCH_TARGET, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Column, Row } from "../Layout";
import { RichText } from "../richText/RichText";
import { ExamPointCallout, FlowBlock, TableBlock } from "./SectionBlocks";

/**
 * The content of a section. `tools` go beside the heading and `children` below the content.
 * With `sentenceSelection` (from useSentenceSelection) its sentences can be selected.
 */
export function SectionView({ section, index, scale = 1, sentenceSelection, tools, children }) {
  const { isLargeText, textScale } = useTheme();
  const headingMetrics = getTextMetrics("title", textScale * scale);

  function renderSelectableText(blockName, markdown, textProps) {
    const { selection, pressSentence } = sentenceSelection ?? {};
    const block = { blockId: `${section.id}/${blockName}`, markdown, isInline: textProps.isInline };
    return (
      <RichText
        key={blockName}
        scale={scale}
        selectedRange={selection?.blockId === block.blockId ? selection.range : undefined}
        onSentencePress={pressSentence && ((sentenceIndex) => pressSentence(block, sentenceIndex))}
        {...textProps}
      >
        {markdown}
      </RichText>
    );
  }

  return (
    <Column gap="md">
      <Row gap="xs" wrap={isLargeText} style={styles.header}>
        <AppText
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={headingMetrics.maxFontSizeMultiplier}
          style={[headingMetrics.style, styles.heading]}
        >
          {formatSectionHeading(section.heading, index)}
        </AppText>
        {tools}
      </Row>
      {section.body !== "" && renderSelectableText("body", section.body, { variant: "note" })}
      {section.flow.length > 0 && <FlowBlock steps={section.flow} scale={scale} />}
      {section.tables.map((table, tableIndex) => (
        <TableBlock key={tableIndex} table={table} scale={scale} />
      ))}
      {section.examPoints.length > 0 && (
        <ExamPointCallout>
          {section.examPoints.map((point, pointIndex) =>
            renderSelectableText(`point-${pointIndex}`, point, { isInline: true }),
          )}
        </ExamPointCallout>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, marginBottom: -SPACING.sm },
  heading: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
});
