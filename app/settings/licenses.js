export { LicensesScreen as default } from "../../src/components/settings/LicensesScreen";
