import { SubjectScreen } from "../../src/components/notes/SubjectScreen";
import { useTextParams } from "../../src/hooks/notes/useTextParams";

export default function SubjectRoute() {
  return <SubjectScreen subjectName={useTextParams().subject} />;
}
