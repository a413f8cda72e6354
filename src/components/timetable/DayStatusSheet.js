import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { buildExamBellSchedule } from "../../domain/bellSchedule";
import { getRegularBells } from "../../domain/timetablePlan";
import { formatDate } from "../../i18n/format";
import { getFieldRules } from "../../services/fieldRules";
import { deleteDayStatus, saveDayStatus } from "../../services/timetable.service";
import { showToast } from "../../store/overlay.store";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { FormTextField } from "../FormTextField";
import { SegmentedControl } from "../SegmentedControl";
import { Sheet } from "../Sheet";
import { BellScheduleEditor } from "./BellScheduleEditor";
import { checkBellSchedule } from "./checkBellSchedule";
import { DAY_KIND_ICONS, joinParts } from "./slotText";

function SchoolCalendarBanners({ day }) {
  const { t } = useTranslation("timetable");
  const { kind, label } = day.status;

  return (
    <>
      {kind in DAY_KIND_ICONS && (
        <Banner
          icon={DAY_KIND_ICONS[kind]}
          tone={kind === "exam" ? "exam" : "neutral"}
          title={joinParts([t(`dayKinds.${kind}`), label])}
          message={t("dayStatus.fromSchool")}
        />
      )}
      {day.events.length > 0 && (
        <Banner icon="megaphone" tone="school" message={joinParts(day.events)} />
      )}
    </>
  );
}

function getDefaultValues(plan, day) {
  const personalStatus = plan.dayStatuses.find((status) => status.date === day.date);
  const examPeriods =
    day.bellSource === "dayStatus"
      ? day.periods
      : buildExamBellSchedule(getRegularBells(plan).periods);
  return {
    kind: personalStatus?.kind ?? "none",
    label: personalStatus?.label ?? "",
    periods: personalStatus?.periods ?? examPeriods,
  };
}

/** Marks the date of the class's `day` as the student's own holiday or exam day. */
export function DayStatusSheet({ plan, day, onClose }) {
  const { t } = useTranslation("timetable");
  const { control, handleSubmit, formState } = useForm({
    defaultValues: getDefaultValues(plan, day),
  });
  const kindField = useController({ control, name: "kind" }).field;
  const periodsField = useController({ control, name: "periods" }).field;
  const kindOptions = ["none", "holiday", "exam"].map((value) => ({
    value,
    label: t(`dayStatus.kinds.${value}`),
  }));
  const title = formatDate(day.date, "longDate");

  async function saveStatus({ kind, label, periods }) {
    if (kind === "exam" && !checkBellSchedule(periods)) {
      return;
    }
    if (kind === "none") {
      await deleteDayStatus(day.date);
    } else {
      await saveDayStatus({
        date: day.date,
        kind,
        label: label.trim() || null,
        periods: kind === "exam" ? periods : null,
      });
    }
    showToast(t("common:saved"));
    onClose();
  }

  if (day.status.kind === "holiday") {
    return (
      <Sheet title={title} onClose={onClose}>
        <SchoolCalendarBanners day={day} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      subtitle={t("dayStatus.subtitle")}
      isDirty={formState.isDirty}
      footer={
        <Button tone="timetable" label={t("common:save")} onPress={handleSubmit(saveStatus)} />
      }
      onClose={onClose}
    >
      <SchoolCalendarBanners day={day} />
      <SegmentedControl
        label={t("dayStatus.open")}
        options={kindOptions}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      {kindField.value !== "none" && (
        <FormTextField
          control={control}
          name="label"
          rules={getFieldRules("PersonalDayStatusInput", "label")}
          label={t("dayStatus.label")}
          placeholder={t(`dayStatus.placeholders.${kindField.value}`)}
        />
      )}
      {kindField.value === "exam" && (
        <BellScheduleEditor periods={periodsField.value} onChange={periodsField.onChange} />
      )}
    </Sheet>
  );
}
