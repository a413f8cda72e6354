export { ImportScreen as default } from "../../../src/components/calendar/ImportScreen";
