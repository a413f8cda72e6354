export { FocusScreen as default } from "../../../src/components/focus/FocusScreen";
