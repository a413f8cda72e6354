import { i18n } from "../../i18n";
import { showToast } from "../../store/overlay.store";
import { navigateBack } from "../ScreenHeader";

export function closeWithSavedToast() {
  showToast(i18n.t("saved"));
  navigateBack();
}
