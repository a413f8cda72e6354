import { SyncStatusStrip } from "../../../src/components/sync/SyncStatusStrip";
import { TabLayout } from "../../../src/components/TabLayout";

const TABS = [
  { name: "notices", icon: "megaphone" },
  { name: "assessments", icon: "clipboard" },
  { name: "clubs", icon: "people" },
  { name: "calendar", icon: "calendar" },
  { name: "accounts", icon: "key" },
];

export default function StaffTabsLayout() {
  return <TabLayout tabs={TABS} statusStrip={<SyncStatusStrip />} />;
}
