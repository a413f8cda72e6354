import { useTranslation } from "react-i18next";

import { EmptyState } from "../EmptyState";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { SectionHeader } from "../SectionHeader";
import { openSubject, openUpload } from "./noteRoutes";
import { SubjectIcon } from "./SubjectIcon";

export function formatSubjectCounts(t, { unitCount, noteCount }) {
  return `${t("notes:unitCount", { count: unitCount })} · ${t("notes:noteCount", { count: noteCount })}`;
}

export function SubjectList({ subjects }) {
  const { t } = useTranslation("notes");

  if (subjects.length === 0) {
    return (
      <EmptyState
        icon="camera"
        tone="notes"
        title={t("library.emptyTitle")}
        message={t("library.emptyMessage")}
        actionLabel={t("upload")}
        actionIcon="add"
        onAction={() => openUpload()}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t("library.subjects")} />
      <ListGroup>
        {subjects.map((subject) => (
          <ListRow
            key={subject.name}
            title={subject.name}
            subtitle={formatSubjectCounts(t, subject)}
            leading={<SubjectIcon subject={subject.name} />}
            onPress={() => openSubject(subject.name)}
          />
        ))}
      </ListGroup>
    </>
  );
}
