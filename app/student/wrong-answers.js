export { WrongAnswersScreen as default } from "../../src/components/quizzes/WrongAnswersScreen";
