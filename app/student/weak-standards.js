export { WeakStandardsScreen as default } from "../../src/components/quizzes/WeakStandardsScreen";
