export { AddAccountsScreen as default } from "../../../src/components/accounts/AddAccountsScreen";
