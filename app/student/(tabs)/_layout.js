import { SyncStatusStrip } from "../../../src/components/sync/SyncStatusStrip";
import { TabLayout } from "../../../src/components/TabLayout";
import { useCurrentUser } from "../../../src/store/session.store";

export default function StudentTabsLayout() {
  const isSchoolAccount = useCurrentUser()?.accountType === "school";
  const tabs = [
    { name: "home", icon: "home" },
    { name: "timetable", icon: "calendar" },
    { name: "study", icon: "book" },
    { name: "focus", icon: "timer" },
    { name: "school", icon: "school", isHidden: !isSchoolAccount },
  ];

  return <TabLayout tabs={tabs} statusStrip={<SyncStatusStrip />} />;
}
