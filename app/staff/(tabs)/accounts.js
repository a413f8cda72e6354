import { AccountList } from "../../../src/components/accounts/AccountList";
import { StaffTabScreen } from "../../../src/components/school/StaffParts";

export default function StaffAccountsRoute() {
  return (
    <StaffTabScreen resource="accounts" icon="key">
      <AccountList />
    </StaffTabScreen>
  );
}
