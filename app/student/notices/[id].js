import { useLocalSearchParams } from "expo-router";

import { NoticeScreen } from "../../../src/components/notices/NoticeScreen";

export default function NoticeRoute() {
  const { id } = useLocalSearchParams();
  return <NoticeScreen id={id} />;
}
