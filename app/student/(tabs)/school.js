export { SchoolScreen as default } from "../../../src/components/school/SchoolScreen";
