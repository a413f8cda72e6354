import { useLocalSearchParams } from "expo-router";

import { ChatScreen } from "../../../src/components/tutor/ChatScreen";

export default function ThreadRoute() {
  const { id } = useLocalSearchParams();

  return <ChatScreen key={id} threadId={id} />;
}
