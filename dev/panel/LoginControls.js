import { router } from "expo-router";
import { useEffect, useState } from "react";

import { apiClient } from "../../src/services/apiClient";
import { endSession, startSession } from "../../src/services/session";
import { useSessionStore } from "../../src/store/session.store";
import { PanelButton, PanelSection, PanelText } from "./PanelParts";

const POLL_INTERVAL_MS = 2_000;

/** Polls, because the dev server may start after the app and mail arrives at any time. */
function useDevItems(path) {
  const [result, setResult] = useState({ items: [] });

  useEffect(() => {
    const fetchItems = () =>
      apiClient.get(path).then(
        (response) => setResult(response.data),
        (error) => setResult({ items: [], error }),
      );
    fetchItems();
    const timer = setInterval(fetchItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);

  return result;
}

export function LoginControls({ onSignedIn }) {
  const logins = useDevItems("/dev/logins");
  const [lastMail] = useDevItems("/dev/mail").items;

  async function signIn(key) {
    const { data: session } = await apiClient.post(`/dev/logins/${key}`);
    if (useSessionStore.getState().user) await endSession();
    await startSession(session);
    router.replace("/");
    onSignedIn();
  }

  return (
    <>
      <PanelSection title="Test logins">
        {logins.error && <PanelText>{logins.error.message}</PanelText>}
        {logins.items.map(({ key, user }) => (
          <PanelButton
            key={key}
            label={`${user.displayName} (${key})`}
            onPress={() => signIn(key)}
          />
        ))}
      </PanelSection>
      <PanelSection title="Last emailed code">
        <PanelText>{lastMail?.text.match(/\d{6}/)?.[0] ?? "None yet"}</PanelText>
      </PanelSection>
    </>
  );
}
