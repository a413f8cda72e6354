export { AccessibilityScreen as default } from "../../src/components/settings/AccessibilityScreen";
