export { StudyScreen as default } from "../../../src/components/notes/StudyScreen";
