export { ExamListScreen as default } from "../../../src/components/exams/ExamListScreen";
