export { SearchScreen as default } from "../../src/components/notes/SearchScreen";
