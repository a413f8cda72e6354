import { View } from "react-native";

import { splitStem } from "../../domain/questions";
import { createStylesHook, RADIUS, SPACING } from "../../theme";
import { Column } from "../Layout";
import { RichText } from "../richText/RichText";

export function QuestionStem({ stem, isLarge = false }) {
  const styles = useStyles();
  const { prompt, passage } = splitStem(stem);

  return (
    <Column gap={isLarge ? "md" : "sm"}>
      <RichText variant={isLarge ? "title" : "label"}>{prompt}</RichText>
      {passage !== "" && (
        <View style={styles.passage}>
          <RichText variant={isLarge ? "note" : "body"}>{passage}</RichText>
        </View>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  passage: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
