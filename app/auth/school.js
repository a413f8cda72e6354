export { SchoolSignInScreen as default } from "../../src/components/auth/SchoolSignInScreen";
