import { PasswordChangeScreen } from "../../src/components/auth/PasswordChangeScreen";
import { closeWithSavedToast } from "../../src/components/timetable/closeWithSavedToast";

export default function PasswordRoute() {
  return <PasswordChangeScreen onChanged={closeWithSavedToast} />;
}
