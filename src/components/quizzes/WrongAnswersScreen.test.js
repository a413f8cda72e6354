import { screen } from "@testing-library/react-native";

import { pressControl } from "../../../testing/actions";
import { CHOICE_QUESTION, createAttempt, listSentBodies } from "../../../testing/quizFixtures";
import { mockApi, renderScreen, setOnline } from "../../../testing/render";
import { WrongAnswersScreen } from "./WrongAnswersScreen";

async function renderNotebook() {
  mockApi
    .onGet("/wrong-items")
    .reply(({ params }) => [
      200,
      { items: params.status === "open" ? [createAttempt()] : [], nextCursor: null },
    ]);
  mockApi
    .onGet("/wrong-items/subjects")
    .reply(200, { items: [{ subject: "Biology", openCount: 1, masteredCount: 0 }] });
  const view = await renderScreen(<WrongAnswersScreen />);
  await screen.findByText(CHOICE_QUESTION.stem);
  return view;
}

test("lists the student's answer, the correct answer and the explanation", async () => {
  await renderNotebook();

  for (const text of ["Ribosome", "Nucleus", "Chromosomes are in the nucleus."]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("moves an item that is marked mastered offline out of the open list", async () => {
  await renderNotebook();
  await setOnline(false);

  await pressControl("button", "Mark mastered");

  expect(await screen.findByText("No wrong answers to go over")).toBeOnTheScreen();
});

test("counts and lists an item that is marked mastered offline under Mastered", async () => {
  await renderNotebook();
  await setOnline(false);
  await pressControl("button", "Mark mastered");

  await pressControl("radio", "Mastered 1");

  expect(await screen.findByText(CHOICE_QUESTION.stem)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "To review 0" })).not.toBeChecked();
});

test("announces mastery after the second correct retry", async () => {
  const attempt = createAttempt({ result: "correct", notebookStatus: "mastered" });
  mockApi.onPost("/attempts").reply(200, { items: [attempt] });
  await renderNotebook();

  await pressControl("button", "Retry");
  await pressControl("radio", /Nucleus/);
  await pressControl("button", "Check answer");

  expect(await screen.findByText("You'll find it under Mastered.")).toBeOnTheScreen();
});

test("the chosen subject is a checked radio button", async () => {
  await renderNotebook();

  await pressControl("radio", "Biology");

  expect(screen.getByRole("radio", { name: "Biology" })).toBeChecked();
});

test("retries the current filter as a quiz", async () => {
  mockApi.onPost("/wrong-items/quizzes").reply(201, { id: "quiz" });
  const view = await renderNotebook();

  await pressControl("radio", "Biology");
  await pressControl("button", "Retry as a quiz");

  expect(listSentBodies("post")).toEqual([{ subject: "Biology", status: "open" }]);
  expect(view.getPathname()).toBe("/student/quizzes/quiz");
});

test("opens the tutor with the question", async () => {
  const view = await renderNotebook();

  await pressControl("button", "Ask tutor");

  expect(view.getSearchParams()).toMatchObject({ noteId: "note", questionId: CHOICE_QUESTION.id });
});
