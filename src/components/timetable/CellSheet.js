import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  buildCellOverride,
  createOverride,
  findOverride,
  getCellFields,
} from "../../domain/timetablePlan";
import { confirmDiscard } from "../../hooks/useDiscardGuard";
import { formatDate } from "../../i18n/format";
import { getFieldRules } from "../../services/fieldRules";
import {
  deleteCancellation,
  saveCancellation,
  saveOverrides,
} from "../../services/timetable.service";
import { confirmAction, showToast } from "../../store/overlay.store";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { ChipGroup } from "../Chip";
import { FormTextField } from "../FormTextField";
import { Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { openSubject } from "../notes/noteRoutes";
import { Sheet } from "../Sheet";
import { SwitchRow } from "../SwitchRow";
import { formatPeriod, formatTimeRange, joinParts } from "./slotText";

function CellFields({ form, plan, schoolDay, slot }) {
  const { t } = useTranslation("timetable");
  const { control, setValue } = form;
  const subject = useWatch({ control, name: "subject" });

  function fillElective(name) {
    const elective = plan.electives.find((candidate) => candidate.name === name);
    setValue("subject", elective.name, { shouldDirty: true, shouldValidate: true });
    setValue("room", elective.room ?? "", { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      {plan.electives.length > 0 && (
        <ChipGroup
          isScrollable
          tone="timetable"
          label={t("mySubjects")}
          options={plan.electives.map(({ name }) => ({ value: name, label: name, icon: "star" }))}
          value={subject}
          onChange={fillElective}
        />
      )}
      <FormTextField
        control={control}
        name="subject"
        rules={getFieldRules("CellOverride-Input", "subject")}
        label={t("fields.subject")}
        placeholder={slot.classSubject ?? t("fields.subjectPlaceholder")}
        hint={joinParts([
          t("cell.repeats", { weekday: formatDate(schoolDay.date, "weekday") }),
          slot.classSubject && t("cell.classSubject", { subject: slot.classSubject }),
        ])}
      />
      <FormTextField
        control={control}
        name="room"
        rules={getFieldRules("CellOverride-Input", "room")}
        label={t("fields.room")}
        placeholder={t("fields.roomPlaceholder")}
      />
      <FormTextField
        control={control}
        name="memo"
        rules={getFieldRules("CellOverride-Input", "memo")}
        label={t("fields.memo")}
        placeholder={t("fields.memoPlaceholder")}
      />
    </>
  );
}

/** Edits one cell: its weekly subject, room and memo, and whether this date's period is cancelled. */
export function CellSheet({ plan, schoolDay, slot, onClose }) {
  const { t } = useTranslation("timetable");
  const cell = { weekday: schoolDay.weekday, period: slot.period };
  const form = useForm({
    defaultValues: { ...getCellFields(plan, cell), isCancelled: slot.cancelledBy === "student" },
  });
  const { isDirty, dirtyFields } = form.formState;
  const cancelledField = useController({ control: form.control, name: "isCancelled" }).field;

  function closeWithResult(message) {
    showToast(message);
    onClose();
  }

  async function saveCell({ isCancelled, ...fields }) {
    if (dirtyFields.subject || dirtyFields.room || dirtyFields.memo) {
      await saveOverrides([buildCellOverride(plan, cell, fields)]);
    }
    if (dirtyFields.isCancelled) {
      const writeCancellation = isCancelled ? saveCancellation : deleteCancellation;
      await writeCancellation({ date: schoolDay.date, period: slot.period });
    }
    closeWithResult(t("common:saved"));
  }

  async function restoreCell() {
    const hasMemo = form.getValues("memo") !== "";
    const dialog = {
      title: t("cell.restoreTitle"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    };
    if (!hasMemo || (await confirmAction(dialog))) {
      await saveOverrides([createOverride(cell)]);
      closeWithResult(t(slot.classSubject ? "cell.restored" : "cell.cleared"));
    }
  }

  async function openNotes() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
      openSubject(slot.subject);
    }
  }

  const footer = (
    <Row wrap>
      {findOverride(plan, cell) && (
        <Button
          grow
          variant="tinted"
          tone="neutral"
          label={t(slot.classSubject ? "cell.restore" : "cell.clear")}
          onPress={restoreCell}
        />
      )}
      <Button
        grow={2}
        tone="timetable"
        label={t("common:save")}
        onPress={form.handleSubmit(saveCell)}
      />
    </Row>
  );

  return (
    <Sheet
      title={`${formatDate(schoolDay.date, "weekday")} ${formatPeriod(slot.period)}`}
      subtitle={joinParts([formatDate(schoolDay.date), formatTimeRange(slot)])}
      isDirty={isDirty}
      footer={footer}
      onClose={onClose}
    >
      {slot.cancelledBy === "school" && (
        <Banner icon="close-circle" tone="neutral" message={t("cell.cancelledBySchool")} />
      )}
      <CellFields form={form} plan={plan} schoolDay={schoolDay} slot={slot} />
      {(slot.subject || slot.cancelledBy !== "school") && (
        <ListGroup>
          {slot.cancelledBy !== "school" && (
            <SwitchRow
              icon="close-circle"
              tone="neutral"
              title={t("cell.cancelOnce", { date: formatDate(schoolDay.date) })}
              value={cancelledField.value}
              onChange={cancelledField.onChange}
            />
          )}
          {slot.subject && (
            <ListRow
              icon="book"
              tone="notes"
              title={t("cell.openNotes", { subject: slot.subject })}
              onPress={openNotes}
            />
          )}
        </ListGroup>
      )}
    </Sheet>
  );
}
