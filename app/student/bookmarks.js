export { BookmarksScreen as default } from "../../src/components/notes/BookmarksScreen";
