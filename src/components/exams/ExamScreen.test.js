import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressControl } from "../../../testing/actions";
import { listSentBodies } from "../../../testing/quizFixtures";
import { mockApi, renderScreen } from "../../../testing/render";
import { ExamListScreen } from "./ExamListScreen";
import { ExamScreen } from "./ExamScreen";
import { ExamTile } from "./ExamTile";

const NOW = new Date(2027, 2, 17, 23, 50);
const PLAN = { subject: "Biology", date: "2027-03-29", units: ["Cells"] };
const EXAM = {
  id: "exam",
  name: "Midterms",
  startDate: "2027-03-29",
  endDate: "2027-03-31",
  isFromCalendar: true,
  subjects: [],
};

function renderWithExams(element, exams) {
  mockApi.onGet("/exams").reply(200, { items: exams });
  mockApi.onGet("/library").reply(200, { subjects: [{ name: "Biology" }], lastReadNote: null });
  mockApi.onGet("/library/units").reply(200, { items: [{ name: "Cells", noteCount: 2 }] });
  mockApi.onPut().networkError();
  return renderScreen(element, { now: NOW });
}

test.each([
  ["2027-03-29", "D-12"],
  ["2027-03-17", "D-Day"],
  ["2027-03-16", "Now"],
])("an exam that starts on %s shows %s on its tile", async (startDate, expectedText) => {
  await renderWithExams(<ExamTile />, [{ ...EXAM, startDate }]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("adds an exam two weeks ahead by default", async () => {
  await renderWithExams(<ExamListScreen />, []);
  await pressControl("button", "Add exam");

  await act(async () => fireEvent.changeText(screen.getByLabelText("Exam name"), " Unit test "));
  await pressControl("button", "Save");

  expect(listSentBodies("put")).toEqual([
    { name: "Unit test", startDate: "2027-03-31", subjects: [] },
  ]);
});

test("shows a subject's units in scope before the server has them", async () => {
  await renderWithExams(<ExamScreen examId="exam" />, [EXAM]);
  await pressControl("button", "Add subject");

  await pressControl("checkbox", /Cells/);
  await pressControl("button", "Save");

  expect(await screen.findByRole("button", { name: /Biology.*D-12/ })).toBeOnTheScreen();
  expect(listSentBodies("put")).toMatchObject([{ subjects: [PLAN] }]);
});

test("does not save a subject without units", async () => {
  await renderWithExams(<ExamScreen examId="exam" />, [EXAM]);
  await pressControl("button", "Add subject");

  await pressControl("button", "Save");

  expect(await screen.findByText("Choose at least one unit.")).toBeOnTheScreen();
});

test("starts a quiz on a weak unit from its next action", async () => {
  const unit = { subject: "Biology", unit: "Cells", correct: 1, total: 4 };
  mockApi
    .onGet("/exams/exam/units")
    .reply(200, { items: [{ ...unit, readiness: "weak", nextAction: "quiz" }] });
  mockApi.onPost("/exams/exam/quizzes").reply(201, { id: "quiz" });
  const view = await renderWithExams(<ExamScreen examId="exam" />, [{ ...EXAM, subjects: [PLAN] }]);

  await pressControl("button", "Practice, Cells");

  expect(listSentBodies("post")).toEqual([{ subject: "Biology", unit: "Cells" }]);
  expect(view.getPathname()).toBe("/student/quizzes/quiz");
});
