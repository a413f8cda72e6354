import { Redirect, useIsFocused, usePathname } from "expo-router";
import { useEffect } from "react";

import { ThemedStack } from "../../src/components/ThemedStack";
import { selectCanUseApp, useSessionStore } from "../../src/store/session.store";

/** A shared link that opens before sign-in is remembered, and reopened by the start route. */
export default function SharedLayout() {
  const canUseApp = useSessionStore(selectCanUseApp);
  const setPendingPath = useSessionStore((state) => state.setPendingPath);
  const pathname = usePathname();
  const isOpen = useIsFocused() && pathname.startsWith("/shared/");

  useEffect(() => {
    if (isOpen) setPendingPath(canUseApp ? null : pathname);
  }, [isOpen, canUseApp, pathname, setPendingPath]);

  return canUseApp ? <ThemedStack /> : <Redirect href="/" />;
}
