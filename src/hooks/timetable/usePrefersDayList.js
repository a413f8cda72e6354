import { useTheme } from "../../theme";
import { useIsScreenReaderEnabled } from "../useIsScreenReaderEnabled";

export function usePrefersDayList() {
  const { isLargeText } = useTheme();
  return useIsScreenReaderEnabled() || isLargeText;
}
