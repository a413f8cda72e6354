export { ClubEditor as default } from "../../../src/components/clubs/ClubEditor";
