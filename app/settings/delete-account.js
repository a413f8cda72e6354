export { DeleteAccountScreen as default } from "../../src/components/settings/DeleteAccountScreen";
