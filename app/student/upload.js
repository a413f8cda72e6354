import { UploadScreen } from "../../src/components/uploads/UploadScreen";
import { useTextParams } from "../../src/hooks/notes/useTextParams";

export default function UploadRoute() {
  const { subject, source } = useTextParams();
  return <UploadScreen initialSubject={subject} startsWithCamera={source === "camera"} />;
}
