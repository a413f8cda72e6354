import { useState } from "react";
import { useTranslation } from "react-i18next";

import { appendPeriod, isRegularBellSchedule, MAX_PERIOD_COUNT } from "../../domain/bellSchedule";
import { Button } from "../Button";
import { Row } from "../Layout";
import { SegmentedControl } from "../SegmentedControl";
import { BellPatternFields } from "./BellPatternFields";
import { BellPeriodList } from "./BellPeriodList";

/**
 * A controlled editor of bell `periods`. It shows what `validateBellSchedule` finds, but passes
 * invalid periods to `onChange` too: the parent validates before saving.
 */
export function BellScheduleEditor({ periods, onChange }) {
  const { t } = useTranslation("timetable");
  const [mode, setMode] = useState(() => (isRegularBellSchedule(periods) ? "pattern" : "periods"));
  const modeOptions = ["pattern", "periods"].map((value) => ({
    value,
    label: t(`bells.modes.${value}`),
  }));

  // After a single period's edit, the pattern fields would no longer describe the schedule.
  function changePeriods(changedPeriods) {
    setMode("periods");
    onChange(changedPeriods);
  }

  return (
    <>
      <SegmentedControl
        label={t("bells.mode")}
        options={modeOptions}
        value={mode}
        onChange={setMode}
      />
      {mode === "pattern" && <BellPatternFields periods={periods} onChange={onChange} />}
      <BellPeriodList periods={periods} onChange={changePeriods} />
      {mode === "periods" && (
        <Row wrap>
          <Button
            grow
            isCompact
            variant="tinted"
            tone="neutral"
            icon="remove"
            label={t("bells.removePeriod")}
            disabled={periods.length <= 1}
            onPress={() => onChange(periods.slice(0, -1))}
          />
          <Button
            grow
            isCompact
            variant="tinted"
            tone="timetable"
            icon="add"
            label={t("bells.addPeriod")}
            disabled={periods.at(-1).no >= MAX_PERIOD_COUNT}
            onPress={() => onChange(appendPeriod(periods))}
          />
        </Row>
      )}
    </>
  );
}
