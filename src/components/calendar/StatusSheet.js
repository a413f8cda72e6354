import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { buildExamBellSchedule } from "../../domain/bellSchedule";
import {
  findLastRepeatedDate,
  findReplacedStatus,
  getScope,
  WHOLE_SCHOOL,
} from "../../domain/staffCalendar";
import {
  useCalendarClasses,
  useCalendarWrite,
  useSchoolBells,
} from "../../hooks/calendar/useCalendar";
import { combineQueries } from "../../hooks/combineQueries";
import { formatDate, formatDateRange } from "../../i18n/format";
import { deleteSchoolStatus, saveSchoolStatus } from "../../services/calendar.service";
import { getFieldRules } from "../../services/fieldRules";
import { confirmAction } from "../../store/overlay.store";
import { Banner } from "../Banner";
import { FormTextField } from "../FormTextField";
import { Row } from "../Layout";
import { QueryState } from "../QueryState";
import { ConnectionBanner } from "../school/StaffParts";
import { Sheet } from "../Sheet";
import { Skeleton } from "../Skeleton";
import { checkBellSchedule } from "../timetable/checkBellSchedule";
import { joinParts } from "../timetable/slotText";
import { EndDateField } from "./EndDateField";
import { formatScope, getEntryTitle } from "./entryText";
import { SaveButton } from "./SaveButton";
import { CancelledPeriodsField, KindField, OwnBellsField, ScopeFields } from "./StatusFields";

function getDefaultValues(date, status, scope) {
  const gradeLevel = scope.grade ? "grade" : "school";
  return {
    ...getScope(scope),
    className: scope.className ?? "",
    level: scope.className ? "class" : gradeLevel,
    kind: status?.kind ?? "cancelledPeriods",
    label: status?.label ?? "",
    to: date,
    cancelled: null,
    periods: status?.periods ?? null,
  };
}

function getSelectedScope({ level, grade, className, department }) {
  if (level === "class") {
    return { grade, className: className.trim(), department };
  }
  return level === "grade" ? { ...WHOLE_SCHOOL, grade } : WHOLE_SCHOOL;
}

function buildStatusInput(date, values, savedStatus) {
  const { kind, label, to, cancelled, periods } = values;
  const common = { ...getSelectedScope(values), kind, label: label.trim() || null, from: date };
  if (kind === "cancelledPeriods") {
    return { ...common, to: date, cancelled: cancelled ?? savedStatus.cancelled };
  }
  return { ...common, to, periods: kind === "holiday" ? null : periods };
}

function DeleteButtons({ status, statuses, onDeleted }) {
  const { t } = useTranslation("calendar");
  const deletion = useCalendarWrite(deleteSchoolStatus, onDeleted);
  const lastDates = [...new Set([status.date, findLastRepeatedDate(statuses, status)])];
  const formatDates = (to) =>
    to === status.date ? formatDate(to) : formatDateRange(status.date, to);

  async function confirmDeletion(to) {
    const isConfirmed = await confirmAction({
      title: t("status.deleteTitle", { dates: formatDates(to) }),
      message: t("status.deleteMessage"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({ ...status, from: status.date, to });
    }
  }

  return (
    <Row wrap>
      {lastDates.map((to) => (
        <SaveButton
          key={to}
          grow
          isCompact
          variant="plain"
          tone="danger"
          icon="trash"
          write={deletion}
          label={t("status.delete", { dates: formatDates(to) })}
          onPress={() => confirmDeletion(to)}
        />
      ))}
    </Row>
  );
}

/**
 * Adds a status on `date`, starting from `initialScope`, or edits the existing `status`.
 * `statuses` are those of the surrounding dates.
 */
export function StatusSheet({ date, status, statuses, initialScope = WHOLE_SCHOOL, onClose }) {
  const { t } = useTranslation("calendar");
  const classesQuery = useCalendarClasses();
  const bellsQuery = useSchoolBells();
  const saving = useCalendarWrite(saveSchoolStatus, onClose);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: getDefaultValues(date, status, status ?? initialScope),
  });
  const values = useWatch({ control });
  const { kind } = values;
  const replacedStatus = findReplacedStatus(statuses, { ...getSelectedScope(values), date, kind });
  const bells = classesQuery.data && bellsQuery.data;

  function saveStatus(formValues) {
    const input = buildStatusInput(date, formValues, replacedStatus);
    if (!input.periods || checkBellSchedule(input.periods)) {
      saving.mutate(input);
    }
  }

  return (
    <Sheet
      title={status ? t(`kinds.${kind}`) : t("status.add")}
      subtitle={joinParts([formatDate(date, "longDate"), status && formatScope(status)])}
      isDirty={formState.isDirty}
      footer={bells && <SaveButton write={saving} onPress={handleSubmit(saveStatus)} />}
      onClose={onClose}
    >
      <ConnectionBanner />
      <QueryState
        query={combineQueries([classesQuery, bellsQuery], bells)}
        skeleton={<Skeleton rowCount={3} />}
      >
        {({ periods }) => (
          <>
            {!status && <KindField control={control} />}
            {!status && <ScopeFields control={control} classList={classesQuery.data} />}
            {!status && replacedStatus && (
              <Banner
                tone="exam"
                message={t("status.replaces", {
                  title: getEntryTitle({ ...replacedStatus, status: replacedStatus }),
                })}
              />
            )}
            {kind === "cancelledPeriods" && (
              <CancelledPeriodsField
                control={control}
                periods={periods}
                savedPeriods={replacedStatus?.cancelled ?? []}
              />
            )}
            <FormTextField
              control={control}
              name="label"
              rules={getFieldRules("DayStatusInput", "label")}
              label={t(kind === "cancelledPeriods" ? "status.reason" : "status.name")}
              placeholder={t(`status.placeholders.${kind}`)}
              hint={kind === "normal" ? t("status.normalHint") : undefined}
            />
            {kind !== "cancelledPeriods" && <EndDateField control={control} firstDate={date} />}
            {(kind === "exam" || kind === "normal") && (
              <OwnBellsField
                control={control}
                initialPeriods={kind === "exam" ? buildExamBellSchedule(periods) : periods}
              />
            )}
            {status && <DeleteButtons status={status} statuses={statuses} onDeleted={onClose} />}
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
