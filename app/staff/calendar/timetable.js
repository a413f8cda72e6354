export { ClassTimetableScreen as default } from "../../../src/components/calendar/ClassTimetableScreen";
