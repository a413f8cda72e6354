import { useLocalSearchParams } from "expo-router";

import { ClubScreen } from "../../../src/components/clubs/ClubScreen";

export default function ClubRoute() {
  const { id } = useLocalSearchParams();
  return <ClubScreen id={id} />;
}
