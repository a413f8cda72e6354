import { Redirect } from "expo-router";

import { FocusSessionMonitor } from "../../src/components/focus/FocusSessionMonitor";
import { ReminderScheduler } from "../../src/components/reminders/ReminderScheduler";
import { LiveEvents } from "../../src/components/school/LiveEvents";
import { ThemedStack } from "../../src/components/ThemedStack";
import { useDueSetupRoute } from "../../src/hooks/onboarding/useDueSetupRoute";

export { ErrorScreen as ErrorBoundary } from "../../src/components/ErrorScreen";

export default function StudentLayout() {
  const setupRoute = useDueSetupRoute();

  if (setupRoute) {
    return <Redirect href={setupRoute} />;
  }
  return (
    <>
      <ThemedStack />
      <FocusSessionMonitor />
      <ReminderScheduler />
      <LiveEvents />
    </>
  );
}
