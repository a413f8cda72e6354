import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useLibrary } from "../../hooks/notes/useNoteQueries";
import { useToday } from "../../hooks/useToday";
import { formatDate } from "../../i18n/format";
import { EmptyState } from "../EmptyState";
import { Icon } from "../Icon";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { openUpload } from "../notes/noteRoutes";
import { SubjectIcon } from "../notes/SubjectIcon";
import { QueryState } from "../QueryState";
import { SectionHeader } from "../SectionHeader";
import { formatCountdown } from "./examText";
import { SubjectPlanSheet } from "./SubjectPlanSheet";
import { UnitRow } from "./UnitRow";

const compareUnitNames = (first, second) => first.localeCompare(second, "ko", { numeric: true });

function SubjectPlan({ examId, plan, units, onEdit }) {
  const { t } = useTranslation("reviews");
  const today = useToday();
  const countdown = formatCountdown(plan.date, today, "reviews:plan.finished");
  const subtitle = `${formatDate(plan.date, "monthDayWeekday")} · ${countdown}`;
  const findProgress = (name) =>
    units.find(({ subject, unit }) => subject === plan.subject && unit === name);

  return (
    <ListGroup>
      <ListRow
        leading={<SubjectIcon subject={plan.subject} />}
        title={plan.subject}
        subtitle={subtitle}
        trailing={<Icon name="create-outline" size={20} color="textSecondary" />}
        aria-label={`${plan.subject} ${subtitle}, ${t("common:edit")}`}
        onPress={onEdit}
      />
      {[...plan.units].sort(compareUnitNames).map((name) => (
        <UnitRow key={name} examId={examId} name={name} progress={findProgress(name)} />
      ))}
    </ListGroup>
  );
}

function EmptyScope({ libraryQuery, onAdd }) {
  const { t } = useTranslation("reviews");

  return (
    <QueryState query={libraryQuery}>
      {({ subjects }) => (
        <EmptyState
          icon="albums"
          tone="exam"
          title={t("plan.emptyTitle")}
          message={t(subjects.length > 0 ? "plan.emptyMessage" : "plan.noNotesMessage")}
          actionLabel={t(subjects.length > 0 ? "plan.add" : "notes:upload")}
          actionIcon="add"
          onAction={subjects.length > 0 ? onAdd : () => openUpload()}
        />
      )}
    </QueryState>
  );
}

/** The subjects of `exam` with their units, and the sheet that edits them. */
export function ExamScope({ exam, units }) {
  const { t } = useTranslation("reviews");
  const libraryQuery = useLibrary();
  const [sheetProps, setSheetProps] = useState(null);
  const unplannedSubjects = (libraryQuery.data?.subjects ?? [])
    .map((subject) => subject.name)
    .filter((name) => !exam.subjects.some((plan) => plan.subject === name));
  const addSubject = () => setSheetProps({ unplannedSubjects });

  return (
    <>
      {exam.subjects.length === 0 ? (
        <EmptyScope libraryQuery={libraryQuery} onAdd={addSubject} />
      ) : (
        <SectionHeader
          title={t("plan.scope")}
          actionLabel={unplannedSubjects.length > 0 && t("plan.add")}
          onAction={addSubject}
        />
      )}
      {exam.subjects.map((plan) => (
        <SubjectPlan
          key={plan.subject}
          examId={exam.id}
          plan={plan}
          units={units}
          onEdit={() => setSheetProps({ plan })}
        />
      ))}
      {sheetProps && (
        <SubjectPlanSheet exam={exam} {...sheetProps} onClose={() => setSheetProps(null)} />
      )}
    </>
  );
}
