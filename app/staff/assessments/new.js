export { AssessmentEditor as default } from "../../../src/components/assessments/AssessmentEditor";
