import { useTranslation } from "react-i18next";

import { setPreferences, TEXT_SCALES, usePreferencesStore } from "../../store/preferences.store";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { ListGroup } from "../ListGroup";
import { Screen } from "../Screen";
import { SectionHeader } from "../SectionHeader";
import { SegmentedControl } from "../SegmentedControl";
import { SwitchRow } from "../SwitchRow";

const SWITCH_ICONS = { reducedMotion: "pause", highContrast: "contrast" };

export function AccessibilityScreen() {
  const { t } = useTranslation("settings");
  const preferences = usePreferencesStore();

  return (
    <Screen title={t("accessibility.title")}>
      <SectionHeader title={t("accessibility.textSize")} />
      <SegmentedControl
        label={t("accessibility.textSize")}
        options={TEXT_SCALES.map((value) => ({ value, label: `${Math.round(value * 100)}%` }))}
        value={preferences.textScale}
        onChange={(textScale) => setPreferences({ textScale })}
      />
      <Card>
        <AppText variant="title">{t("accessibility.previewTitle")}</AppText>
        <AppText variant="note">{t("accessibility.previewText")}</AppText>
      </Card>
      <ListGroup>
        {Object.entries(SWITCH_ICONS).map(([name, icon]) => (
          <SwitchRow
            key={name}
            icon={icon}
            tone="tutor"
            title={t(`accessibility.${name}.title`)}
            subtitle={t(`accessibility.${name}.description`)}
            value={preferences[name]}
            onChange={(isOn) => setPreferences({ [name]: isOn })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
