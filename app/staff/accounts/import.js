export { RosterImportScreen as default } from "../../../src/components/accounts/RosterImportScreen";
