import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect, useMemo, useState, useSyncExternalStore } from "react";
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { i18n, resolveLanguage } from "../i18n";
import { usePreferencesStore } from "../store/preferences.store";
import { createTheme, ThemeContext } from "../theme";
import { FONT_ASSETS } from "../theme/typography";
import { OverlayHost } from "./OverlayHost";

function useSystemReducedMotion() {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}

function usePreferredTheme() {
  const { theme, textScale, reducedMotion, highContrast } = usePreferencesStore();
  const systemScheme = useColorScheme();
  const { fontScale } = useWindowDimensions();
  const isDark = (theme === "system" ? systemScheme : theme) === "dark";
  const isMotionReduced = useSystemReducedMotion() || reducedMotion;

  return useMemo(
    () =>
      createTheme({
        isDark,
        isMotionReduced,
        textScale,
        isHighContrast: highContrast,
        systemFontScale: fontScale,
      }),
    [isDark, isMotionReduced, textScale, highContrast, fontScale],
  );
}

/** Supplies the theme, language, fonts and overlays. It renders `children` once they are loaded. */
export function AppearanceProvider({ children }) {
  const theme = usePreferredTheme();
  const languagePreference = usePreferencesStore((preferences) => preferences.language);
  const language = resolveLanguage(languagePreference, useLocales());
  const { onFinishHydration, hasHydrated } = usePreferencesStore.persist;
  const arePreferencesLoaded = useSyncExternalStore(onFinishHydration, hasHydrated);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  // After a font error the system font draws the text.
  if (!arePreferencesLoaded || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <StatusBar style={theme.isDark ? "light" : "dark"} />
            <OverlayHost>{children}</OverlayHost>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
