import { useLocalSearchParams } from "expo-router";

import { ReissueScreen } from "../../../src/components/accounts/ReissueScreen";

export default function ReissueRoute() {
  const { grade, className, department } = useLocalSearchParams();
  return <ReissueScreen grade={grade} className={className} department={department} />;
}
