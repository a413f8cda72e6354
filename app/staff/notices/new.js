export { NoticeEditor as default } from "../../../src/components/notices/NoticeEditor";
