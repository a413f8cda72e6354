import { useLocalSearchParams } from "expo-router";

import { MenuScreen } from "../../../src/components/calendar/MenuScreen";
import { useToday } from "../../../src/hooks/useToday";

export default function MenuRoute() {
  const today = useToday();
  const { date = today, type } = useLocalSearchParams();
  return <MenuScreen date={date} initialType={type} />;
}
