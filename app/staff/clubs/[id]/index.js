import { useLocalSearchParams } from "expo-router";

import { StaffClubScreen } from "../../../../src/components/clubs/StaffClubScreen";

export default function StaffClubRoute() {
  const { id } = useLocalSearchParams();
  return <StaffClubScreen id={id} />;
}
