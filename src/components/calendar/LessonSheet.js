import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getSemesterEnd, togglePeriod } from "../../domain/staffCalendar";
import { useCalendarWrite } from "../../hooks/calendar/useCalendar";
import { formatDate } from "../../i18n/format";
import {
  deleteClassLesson,
  deleteSchoolStatus,
  saveClassLesson,
  saveSchoolStatus,
} from "../../services/calendar.service";
import { getFieldRules } from "../../services/fieldRules";
import { FormTextField } from "../FormTextField";
import { ListGroup } from "../ListGroup";
import { ConnectionBanner } from "../school/StaffParts";
import { Sheet } from "../Sheet";
import { SwitchRow } from "../SwitchRow";
import { formatPeriod, joinParts } from "../timetable/slotText";
import { EndDateField } from "./EndDateField";
import { formatScope } from "./entryText";
import { SaveButton } from "./SaveButton";

/** Edits one cell of a class's week. `cancellation` is the class's own status on that `day`. */
export function LessonSheet({ schoolClass, day, slot, cancellation, onClose }) {
  const { t } = useTranslation("calendar");
  const { date } = day;
  const { period } = slot;
  const classCancelledPeriods = cancellation?.cancelled ?? [];
  const isCancelledByWiderScope =
    slot.kind === "cancelled" && !classCancelledPeriods.includes(period);
  const { control, handleSubmit, formState, getValues } = useForm({
    defaultValues: {
      subject: slot.subject ?? "",
      room: slot.room ?? "",
      isCancelled: slot.kind === "cancelled",
      isWeekly: false,
      to: getSemesterEnd(date),
    },
  });
  const { dirtyFields, isDirty } = formState;
  const isCancelled = useController({ control, name: "isCancelled" }).field;
  const isWeekly = useController({ control, name: "isWeekly" }).field;

  function getSeries() {
    return { ...schoolClass, period, from: date, to: isWeekly.value ? getValues("to") : date };
  }

  async function saveCancellation() {
    const others = classCancelledPeriods.filter((candidate) => candidate !== period);
    const cancelled = isCancelled.value ? togglePeriod(others, period) : others;
    const status = { ...schoolClass, from: date, to: date, kind: "cancelledPeriods" };
    await (cancelled.length > 0
      ? saveSchoolStatus({ ...status, label: cancellation?.label, cancelled })
      : deleteSchoolStatus(status));
  }

  async function saveChanges({ subject, room }) {
    // An unchanged lesson is not saved, so that it keeps following the imported files.
    if (dirtyFields.subject || dirtyFields.room || isWeekly.value) {
      await saveClassLesson({
        ...getSeries(),
        subject: subject.trim() || null,
        room: room.trim() || null,
      });
    }
    if (dirtyFields.isCancelled) {
      await saveCancellation();
    }
  }

  const saving = useCalendarWrite(saveChanges, onClose);
  const restoring = useCalendarWrite(deleteClassLesson, onClose);

  return (
    <Sheet
      title={`${formatDate(date, "weekday")} ${formatPeriod(period)}`}
      subtitle={joinParts([formatDate(date), formatScope(schoolClass)])}
      isDirty={isDirty}
      footer={
        <SaveButton write={saving} onPress={handleSubmit((values) => saving.mutate(values))} />
      }
      onClose={onClose}
    >
      <ConnectionBanner />
      <FormTextField
        control={control}
        name="subject"
        rules={getFieldRules("LessonInput", "subject")}
        label={t("timetable:fields.subject")}
        placeholder={t("lesson.subjectPlaceholder")}
      />
      <FormTextField
        control={control}
        name="room"
        rules={getFieldRules("LessonInput", "room")}
        label={t("timetable:fields.room")}
        placeholder={t("timetable:fields.roomPlaceholder")}
      />
      <ListGroup>
        <SwitchRow
          title={t("lesson.cancel")}
          subtitle={isCancelledByWiderScope ? t("lesson.cancelledByWiderScope") : undefined}
          disabled={isCancelledByWiderScope}
          value={isCancelled.value}
          onChange={isCancelled.onChange}
        />
        <SwitchRow title={t("lesson.weekly")} value={isWeekly.value} onChange={isWeekly.onChange} />
      </ListGroup>
      {isWeekly.value && <EndDateField control={control} firstDate={date} />}
      {day.editedPeriods.includes(period) && (
        <SaveButton
          isCompact
          variant="tinted"
          icon="arrow-undo"
          write={restoring}
          label={t(isWeekly.value ? "lesson.restoreWeekly" : "lesson.restore")}
          onPress={() => restoring.mutate(getSeries())}
        />
      )}
    </Sheet>
  );
}
