import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "../../../testing/actions";
import { mockApi, renderScreen, STAFF_MEMBER } from "../../../testing/render";
import { StaffAssessmentScreen } from "./StaffAssessmentScreen";
import { SubmissionScreen } from "./SubmissionScreen";

const ASSESSMENT_PATH = "/staff/assessments/assessment-1";
const ASSESSMENT = {
  id: "assessment-1",
  title: "Lab report",
  subject: "",
  dueAt: "2026-03-10T14:59:59Z",
  audience: [],
  submittedCount: 0,
  lateCount: 1,
  missingCount: 1,
};
const LATE_ITEM = {
  student: { id: "student-1", displayName: "Chloe Bae", grade: 2, className: "3" },
  submission: { id: "submission-1", submittedAt: "2026-03-11T00:00:00Z", late: true, files: [] },
};
const MISSING_ITEM = {
  student: { id: "student-2", displayName: "Ethan Choi", grade: 2, className: "3" },
  submission: null,
};

function renderAssessment(assessment = ASSESSMENT) {
  mockApi.onGet(ASSESSMENT_PATH).reply(200, assessment);
  mockApi
    .onGet(`${ASSESSMENT_PATH}/students`)
    .reply(({ params }) => [
      200,
      { items: params.status === "missing" ? [MISSING_ITEM] : [LATE_ITEM, MISSING_ITEM] },
    ]);
  return renderScreen(<StaffAssessmentScreen id={assessment.id} />, { user: STAFF_MEMBER });
}

test("only a student who has submitted is a button", async () => {
  await renderAssessment();

  expect(await screen.findByRole("button", { name: /Chloe Bae/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Ethan Choi/ })).toBeNull();
});

test("the Missing filter hides the students who have submitted", async () => {
  await renderAssessment();
  await screen.findByText("Chloe Bae");

  fireEvent.press(screen.getByRole("radio", { name: "Missing 1" }));

  expect(await screen.findByText("Ethan Choi")).toBeOnTheScreen();
  expect(screen.queryByText("Chloe Bae")).toBeNull();
});

test("the ZIP download is disabled without submissions", async () => {
  await renderAssessment({ ...ASSESSMENT, lateCount: 0 });
  await screen.findByText("Ethan Choi");

  expect(screen.getByRole("button", { name: "Download all" })).toBeDisabled();
});

test("a comment that fails to save stays in its field", async () => {
  mockApi.onGet("/staff/submissions/submission-1").reply(200, LATE_ITEM);
  mockApi
    .onPut("/staff/submissions/submission-1/comment")
    .reply(503, { code: "service_unavailable" });
  await renderScreen(<SubmissionScreen id="submission-1" />, { user: STAFF_MEMBER });
  fireEvent.changeText(await screen.findByLabelText("Comment"), "Cite your sources.");

  await pressButton("Save comment");

  expect(await screen.findByText(/The server is busy/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Cite your sources.")).toBeOnTheScreen();
});
