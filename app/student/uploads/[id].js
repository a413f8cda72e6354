import { useLocalSearchParams } from "expo-router";

import { ProcessingScreen } from "../../../src/components/uploads/ProcessingScreen";

export default function ProcessingRoute() {
  const { id } = useLocalSearchParams();
  return <ProcessingScreen uploadId={id} />;
}
