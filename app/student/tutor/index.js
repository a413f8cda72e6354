export { ThreadListScreen as default } from "../../../src/components/tutor/ThreadListScreen";
