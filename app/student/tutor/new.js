import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { ChatScreen } from "../../../src/components/tutor/ChatScreen";
import { useTextParams } from "../../../src/hooks/notes/useTextParams";
import { getFieldConstraints } from "../../../src/services/fieldRules";

export default function NewThreadRoute() {
  const { noteId, questionId, quote } = useTextParams();
  const [threadId] = useState(randomUUID);
  const { maxLength } = getFieldConstraints("ThreadCreate", "quote");
  // Cut by code point: half of a surrogate pair would be refused by the server.
  const shortQuote = quote && [...quote].slice(0, maxLength).join("");

  return <ChatScreen threadId={threadId} newThread={{ noteId, questionId, quote: shortQuote }} />;
}
