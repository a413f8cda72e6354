import { StaffClubList } from "../../../src/components/clubs/StaffClubList";
import { StaffTabScreen } from "../../../src/components/school/StaffParts";

export default function StaffClubsRoute() {
  return (
    <StaffTabScreen resource="clubs" icon="people">
      <StaffClubList />
    </StaffTabScreen>
  );
}
