import { NoticeList } from "../../../src/components/notices/NoticeList";
import { StaffTabScreen } from "../../../src/components/school/StaffParts";

export default function StaffNoticesRoute() {
  return (
    <StaffTabScreen resource="notices" icon="megaphone">
      <NoticeList />
    </StaffTabScreen>
  );
}
