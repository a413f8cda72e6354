export { ReviewScreen as default } from "../../src/components/reviews/ReviewScreen";
