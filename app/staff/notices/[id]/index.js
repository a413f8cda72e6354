import { useLocalSearchParams } from "expo-router";

import { StaffNoticeScreen } from "../../../../src/components/notices/StaffNoticeScreen";

export default function StaffNoticeRoute() {
  const { id } = useLocalSearchParams();
  return <StaffNoticeScreen id={id} />;
}
