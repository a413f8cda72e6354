export { AccountScreen as default } from "../../src/components/settings/AccountScreen";
