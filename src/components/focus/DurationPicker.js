import { useTranslation } from "react-i18next";

import { getFieldConstraints } from "../../services/fieldRules";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { Column, Row } from "../Layout";
import { ProgressRing } from "../ProgressRing";
import { SegmentedControl } from "../SegmentedControl";

const PRESET_MINUTES = [25, 50, 90, 120];
const STEP_MINUTES = 5;

export function DurationPicker({ minutes, onChange }) {
  const { t } = useTranslation("focus");
  const { minimum, maximum } = getFieldConstraints("FocusSessionInput", "plannedMin");
  const label = t("duration.label");
  const presets = PRESET_MINUTES.map((value) => ({
    value,
    label: t("duration.minutes", { minutes: value }),
  }));

  return (
    <Column gap="lg">
      <Row justify="space-evenly">
        <IconButton
          icon="remove"
          label={t("common:decrease", { label })}
          disabled={minutes <= minimum}
          onPress={() => onChange(minutes - STEP_MINUTES)}
        />
        <ProgressRing value={minutes / maximum} size={148} thickness={12}>
          <Column accessible align="center">
            <AppText aria-live="polite" variant="display" isTabular>
              {minutes}
            </AppText>
            <AppText variant="caption" color="textSecondary" maxScale={1.5}>
              {t("duration.unit")}
            </AppText>
          </Column>
        </ProgressRing>
        <IconButton
          icon="add"
          label={t("common:increase", { label })}
          disabled={minutes >= maximum}
          onPress={() => onChange(minutes + STEP_MINUTES)}
        />
      </Row>
      <SegmentedControl label={label} options={presets} value={minutes} onChange={onChange} />
    </Column>
  );
}
