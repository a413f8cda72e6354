import { useLocalSearchParams } from "expo-router";

import { AccountScreen } from "../../../src/components/accounts/AccountScreen";

export default function AccountRoute() {
  const { id } = useLocalSearchParams();
  return <AccountScreen id={id} />;
}
