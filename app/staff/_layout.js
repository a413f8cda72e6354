import { LiveEvents } from "../../src/components/school/LiveEvents";
import { ThemedStack } from "../../src/components/ThemedStack";

export { ErrorScreen as ErrorBoundary } from "../../src/components/ErrorScreen";

export default function StaffLayout() {
  return (
    <>
      <ThemedStack />
      <LiveEvents />
    </>
  );
}
