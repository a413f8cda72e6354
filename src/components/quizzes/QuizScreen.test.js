import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressControl } from "../../../testing/actions";
import {
  CHOICE_QUESTION,
  createAttempt,
  listSentBodies,
  PROGRESS,
  SHORT_QUESTION,
} from "../../../testing/quizFixtures";
import { mockApi, renderScreen, setOnline } from "../../../testing/render";
import { resetMemory } from "../../../testing/testApp";
import { getWrites } from "../../store/writeQueue.store";
import { QuizScreen } from "./QuizScreen";
import { QuizSetupScreen } from "./QuizSetupScreen";

const QUIZ = {
  id: "quiz",
  kind: "note",
  title: "Cells",
  status: "ready",
  error: null,
  isCompleted: false,
  questions: [CHOICE_QUESTION, SHORT_QUESTION],
};

function renderQuiz(changes, attempt = createAttempt()) {
  mockApi.onGet("/quizzes/quiz").reply(() => {
    const isCompleted = mockApi.history.post.some((request) => request.url === "/attempts");
    return [200, { ...QUIZ, isCompleted, ...changes }];
  });
  mockApi.onGet("/quizzes/quiz/results").reply(200, { items: [attempt], standards: [] });
  return renderScreen(<QuizScreen quizId="quiz" />);
}

async function answerBothQuestions() {
  await pressControl("radio", "2 Ribosome");
  await pressControl("button", "Next");
  await act(async () => fireEvent.changeText(screen.getByLabelText("Your answer"), "enzyme"));
  await pressControl("button", "Submit");
}

beforeEach(() => {
  mockApi.onGet("/progress").reply(200, PROGRESS);
  mockApi.onPost("/attempts").reply(200, { items: [] });
  mockApi.onPut().networkError();
});

test("submits the answers of all questions together and shows the results", async () => {
  await renderQuiz();

  await answerBothQuestions();

  expect(await screen.findByText("1 wrong answer saved to your notebook")).toBeOnTheScreen();
  expect(listSentBodies("post")).toEqual([
    {
      quizId: "quiz",
      answers: [
        { questionId: CHOICE_QUESTION.id, response: "Ribosome" },
        { questionId: SHORT_QUESTION.id, response: "enzyme" },
      ],
    },
  ]);
});

test("resumes at the same question with its earlier answers after a restart", async () => {
  const view = await renderQuiz();
  await pressControl("radio", "1 Nucleus");
  await pressControl("button", "Next");
  view.unmount();
  resetMemory();

  await renderQuiz();

  expect(await screen.findByText("2 / 2")).toBeOnTheScreen();
  await pressControl("button", "Previous");
  expect(screen.getByRole("radio", { name: "1 Nucleus" })).toBeChecked();
});

test("keeps answers given offline and grades them on reconnect", async () => {
  await renderQuiz();
  await screen.findByText("1 / 2");
  await setOnline(false);
  await answerBothQuestions();
  expect(await screen.findByText("Your answers are saved")).toBeOnTheScreen();

  await setOnline(true);

  expect(await screen.findByText("1 wrong answer saved to your notebook")).toBeOnTheScreen();
});

test("lets the student drop the answers of a quiz whose note was deleted", async () => {
  mockApi.onPost("/attempts").reply(404, { code: "quiz_not_found" });
  await renderQuiz();
  await answerBothQuestions();

  await pressControl("button", "OK");

  expect(getWrites()).toEqual([]);
});

test("returns to the first unanswered question instead of submitting when asked", async () => {
  await renderQuiz();
  await pressControl("button", "Next");
  await pressControl("button", "Submit");

  await pressControl("button", "Keep going");

  expect(screen.getByText("1 / 2")).toBeOnTheScreen();
  expect(mockApi.history.post).toEqual([]);
});

test("removes a reported question before the server has answered", async () => {
  await renderQuiz();
  await pressControl("button", "Report this question");

  await pressControl("button", "The question is unclear");

  expect(await screen.findByText("1 / 1")).toBeOnTheScreen();
  expect(screen.getByText(SHORT_QUESTION.stem)).toBeOnTheScreen();
});

test("says so when the note gave fewer questions than requested", async () => {
  await renderQuiz({ error: "note_too_short" });

  expect(await screen.findByText(/there are only 2 questions/)).toBeOnTheScreen();
});

test("opens a preparing quiz once it is ready", async () => {
  mockApi.onGet("/quizzes/quiz").replyOnce(200, { ...QUIZ, status: "preparing", questions: [] });
  await renderQuiz();
  await screen.findByText("Writing your questions");

  await act(() => jest.advanceTimersByTimeAsync(2_000));

  expect(await screen.findByText("1 / 2")).toBeOnTheScreen();
});

test("a result exposes that its explanation is expanded", async () => {
  await renderQuiz({ isCompleted: true });

  await pressControl("button", /Explanation · Note p. 5/);

  expect(screen.getByRole("button", { name: /Note p. 5/, expanded: true })).toBeOnTheScreen();
});

test("links an explanation to its section of the note", async () => {
  const view = await renderQuiz({ isCompleted: true });
  await pressControl("button", /Explanation · Note p. 5/);

  await pressControl("button", "Open note");

  expect(view.getPathnameWithParams()).toBe("/student/notes/note?sectionId=section");
});

test("lets the student decide a pending answer", async () => {
  await renderQuiz({ isCompleted: true }, createAttempt({ result: "pending" }));

  await pressControl("button", "I was right");

  expect(await screen.findByText("You got 1 right")).toBeOnTheScreen();
  expect(listSentBodies("put")).toEqual([{ isCorrect: true }]);
});

test("starts a weak-standards quiz with the chosen count", async () => {
  mockApi.onPost("/quizzes").reply(201, QUIZ);
  const view = await renderScreen(<QuizSetupScreen isInitiallyWeakOnly />);

  await pressControl("radio", "5");
  await pressControl("button", "Start");

  expect(listSentBodies("post")).toEqual([{ weakOnly: true, questionCount: 5 }]);
  expect(view.getPathname()).toBe("/student/quizzes/quiz");
});

test("cannot start a weak-standards quiz without weak standards", async () => {
  mockApi.onGet("/progress").reply(200, { ...PROGRESS, weakStandardCount: 0 });

  await renderScreen(<QuizSetupScreen isInitiallyWeakOnly />);

  expect(await screen.findByText("No weak standards yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
});
