import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { Fragment } from "react";

import { AdapterProvider } from "./device/AdapterContext";
import { routeContext } from "./routeContext";
import { startServices } from "./startServices";

/** Starts the app with `adapters`. `Wrapper` is rendered around the router. */
export function registerApp(adapters, Wrapper = Fragment) {
  SplashScreen.preventAutoHideAsync();
  startServices(adapters);

  registerRootComponent(function App() {
    return (
      <AdapterProvider value={adapters}>
        <Wrapper>
          <ExpoRoot context={routeContext} />
        </Wrapper>
      </AdapterProvider>
    );
  });
}
