export { SetPasswordScreen as default } from "../../src/components/auth/SetPasswordScreen";
