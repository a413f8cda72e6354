import { useTranslation } from "react-i18next";

import { getFieldConstraints } from "../../services/fieldRules";
import { SPACING } from "../../theme";
import { Card } from "../Card";
import { Column } from "../Layout";
import { SegmentedControl } from "../SegmentedControl";
import { Stepper } from "../Stepper";

export const DEFAULT_QUESTION_COUNT = 10;
const PRESET_COUNTS = [5, 10, 15, 20];

export function QuestionCountPicker({ value, onChange }) {
  const { t } = useTranslation("quizzes");
  const { minimum, maximum } = getFieldConstraints("QuizInput", "questionCount");

  return (
    <Card style={{ gap: SPACING.lg }}>
      <Column align="center">
        <Stepper
          label={t("setup.count")}
          value={value}
          valueText={t("questionCount", { count: value })}
          min={minimum}
          max={maximum}
          onChange={onChange}
        />
      </Column>
      <SegmentedControl
        label={t("setup.count")}
        options={PRESET_COUNTS.map((count) => ({ value: count, label: String(count) }))}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
