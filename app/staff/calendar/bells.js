export { SchoolBellsScreen as default } from "../../../src/components/calendar/SchoolBellsScreen";
