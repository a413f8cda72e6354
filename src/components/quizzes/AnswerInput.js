import { useTranslation } from "react-i18next";

import { getFieldConstraints } from "../../services/fieldRules";
import { createStylesHook, RADIUS, SPACING } from "../../theme";
import { playSelectionHaptic } from "../haptics";
import { Icon } from "../Icon";
import { Column } from "../Layout";
import { getPlainText } from "../richText/markdownParser";
import { RichText } from "../richText/RichText";
import { TextField } from "../TextField";
import { Touchable } from "../Touchable";
import { NumberDisc } from "./NumberDisc";

function Choice({ number, text, isSelected, onSelect }) {
  const styles = useStyles();

  function selectChoice() {
    playSelectionHaptic();
    onSelect(text);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${number} ${getPlainText(text)}`}
      onPress={selectChoice}
      style={[styles.choice, isSelected && styles.selected]}
    >
      <NumberDisc number={number} tone={isSelected ? "notes" : undefined} />
      <Column style={styles.text}>
        <RichText isInline variant="label" weight={isSelected ? "semibold" : "regular"}>
          {text}
        </RichText>
      </Column>
      <Column style={styles.mark}>
        {isSelected && <Icon name="checkmark-circle" size={22} color="notes" />}
      </Column>
    </Touchable>
  );
}

/** The `choices` of a question, or a text field when it has none. */
export function AnswerInput({ choices, value = "", onChange, onSubmit }) {
  const { t } = useTranslation("quizzes");

  if (!choices) {
    return (
      <TextField
        label={t("question.answerLabel")}
        placeholder={t("question.answerPlaceholder")}
        value={value}
        maxLength={getFieldConstraints("AnswerInput", "response").maxLength}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
    );
  }
  return (
    <Column role="radiogroup" aria-label={t("question.choices")} gap="md">
      {choices.map((text, index) => (
        <Choice
          key={text}
          number={index + 1}
          text={text}
          isSelected={text === value}
          onSelect={onChange}
        />
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, tones, isLargeText }) => ({
  choice: {
    minHeight: 58,
    flexDirection: isLargeText ? "column" : "row",
    alignItems: isLargeText ? "flex-start" : "center",
    gap: isLargeText ? SPACING.xs : SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: tones.notes.accent, backgroundColor: tones.notes.tint },
  text: isLargeText ? { alignSelf: "stretch" } : { flex: 1 },
  mark: isLargeText ? { position: "absolute", top: 15, right: 14 } : { minWidth: 22 },
}));
