import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { togglePeriod } from "../../domain/staffCalendar";
import { Chip, ChipGroup } from "../Chip";
import { Column, Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ClassFields } from "../onboarding/ClassFields";
import { formatTarget } from "../school/labels";
import { SegmentedControl } from "../SegmentedControl";
import { SwitchRow } from "../SwitchRow";
import { FieldLabel, FieldMessage } from "../TextField";
import { BellScheduleEditor } from "../timetable/BellScheduleEditor";
import { formatPeriod } from "../timetable/slotText";
import { ENTRY_STYLES } from "./entryText";

const STATUS_KINDS = ["cancelledPeriods", "holiday", "exam", "normal"];
const SCOPE_LEVELS = ["school", "grade", "class"];

export function KindField({ control }) {
  const { t } = useTranslation("calendar");
  const { field } = useController({ control, name: "kind" });
  const options = STATUS_KINDS.map((value) => ({
    value,
    label: t(`kinds.${value}`),
    icon: ENTRY_STYLES[value].icon,
  }));

  return (
    <ChipGroup
      label={t("status.kind")}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function GradeField({ control, gradeCount }) {
  const { t } = useTranslation("onboarding");
  const { field, fieldState } = useController({
    control,
    name: "grade",
    rules: { required: t("class.gradeRequired") },
  });
  const options = Array.from({ length: gradeCount }, (_, index) => ({
    value: index + 1,
    label: formatTarget({ grade: index + 1 }),
  }));

  return (
    <>
      <ChipGroup
        label={t("class.gradeLabel")}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldMessage error={fieldState.error?.message} />
    </>
  );
}

export function ScopeFields({ control, classList }) {
  const { t } = useTranslation("calendar");
  const { field } = useController({ control, name: "level" });
  const options = SCOPE_LEVELS.map((value) => ({ value, label: t(`status.levels.${value}`) }));

  return (
    <Column gap="sm">
      <FieldLabel>{t("status.scope")}</FieldLabel>
      <SegmentedControl
        label={t("status.scope")}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === "grade" && (
        <GradeField control={control} gradeCount={classList.gradeCount} />
      )}
      {field.value === "class" && <ClassFields control={control} classList={classList} />}
    </Column>
  );
}

/** The form field `cancelled` is null, and shows `savedPeriods`, until a period is pressed. */
export function CancelledPeriodsField({ control, periods, savedPeriods }) {
  const { t } = useTranslation("calendar");
  const { field, fieldState } = useController({
    control,
    name: "cancelled",
    rules: {
      validate: (value) => (value ?? savedPeriods).length > 0 || t("status.periodRequired"),
    },
  });
  const cancelled = field.value ?? savedPeriods;
  const numbers = [...new Set([...periods.map(({ no }) => no), ...savedPeriods])];

  return (
    <Column gap="sm">
      <FieldLabel>{t("status.periods")}</FieldLabel>
      <Row wrap role="group" aria-label={t("status.periods")}>
        {numbers.map((number) => (
          <Chip
            key={number}
            label={formatPeriod(number)}
            isSelected={cancelled.includes(number)}
            onPress={() => field.onChange(togglePeriod(cancelled, number))}
          />
        ))}
      </Row>
      <FieldMessage error={fieldState.error?.message} />
    </Column>
  );
}

/** The form field `periods` is null while the day keeps the regular bells. */
export function OwnBellsField({ control, initialPeriods }) {
  const { t } = useTranslation("calendar");
  const { field } = useController({ control, name: "periods" });

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t("status.ownBells")}
          value={field.value !== null}
          onChange={(isOn) => field.onChange(isOn ? initialPeriods : null)}
        />
      </ListGroup>
      {field.value && <BellScheduleEditor periods={field.value} onChange={field.onChange} />}
    </>
  );
}
