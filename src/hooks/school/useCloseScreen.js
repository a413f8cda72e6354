import { useNavigation } from "expo-router";

import { navigateBack } from "../../components/ScreenHeader";

/** Returns a function that leaves this screen, unless the user left it during a slow request. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) navigateBack();
  };
}
