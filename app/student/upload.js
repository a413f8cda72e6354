import { useLocalSearchParams } from "expo-router";

import { UploadScreen } from "../../src/components/uploads/UploadScreen";

export default function UploadRoute() {
  const { subject, source } = useLocalSearchParams();
  return <UploadScreen initialSubject={subject} startsWithCamera={source === "camera"} />;
}
