import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { OverlayHost } from "../src/components/OverlayHost";
import { ThemedStack } from "../src/components/ThemedStack";
import { AdapterProvider } from "../src/device/AdapterContext";
import { queryClient } from "../src/services/queryClient";
import { recordRenderedView } from "./accessibility";
import { startTestApp } from "./testApp";

export { mockApi, setOnline } from "./testApp";
export * from "./users";

function createWrapper(adapters) {
  return function Providers({ children }) {
    return (
      <AdapterProvider value={adapters}>
        <QueryClientProvider client={queryClient}>
          <OverlayHost>{children}</OverlayHost>
        </QueryClientProvider>
      </AdapterProvider>
    );
  };
}

/**
 * Renders `routes` (route name to component) in a router, with fake timers. Any other path renders
 * nothing, so `getPathname()` shows where a screen navigated. See `startTestApp` for the options.
 */
export async function renderRoutes(routes, { initialUrl, ...options } = {}) {
  const adapters = await startTestApp(options);
  const view = renderRouter(
    { _layout: () => <ThemedStack />, "[...path]": () => null, ...routes },
    { initialUrl, wrapper: createWrapper(adapters) },
  );
  recordRenderedView(view);
  await act(async () => {});
  return Object.assign(view, { adapters });
}

export function renderScreen(element, options) {
  return renderRoutes({ index: () => element }, options);
}

export async function renderAppHook(useHook, options) {
  const adapters = await startTestApp(options);
  return { ...renderHook(useHook, { wrapper: createWrapper(adapters) }), adapters };
}
