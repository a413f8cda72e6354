import { getSubjectIcon } from "../../domain/subjectStyle";
import { useSubjectHue } from "../../hooks/useSubjectHue";
import { Badge } from "../Badge";

export function SubjectBadge({ subject }) {
  return <Badge icon={getSubjectIcon(subject)} tone={useSubjectHue(subject)} label={subject} />;
}
