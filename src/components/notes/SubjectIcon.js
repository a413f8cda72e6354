import { getSubjectIcon } from "../../domain/subjectStyle";
import { useSubjectHue } from "../../hooks/useSubjectHue";
import { IconSquare } from "../IconSquare";

export function SubjectIcon({ subject, size }) {
  return <IconSquare icon={getSubjectIcon(subject)} tone={useSubjectHue(subject)} size={size} />;
}
