import { act, screen } from "@testing-library/react-native";

import { pressControl } from "../../../testing/actions";
import { CHOICE_QUESTION, createAttempt, listSentBodies } from "../../../testing/quizFixtures";
import { mockApi, renderScreen, setOnline } from "../../../testing/render";
import { resetMemory } from "../../../testing/testApp";
import { submitAnswers } from "../../services/quizzes.service";
import { ReviewCard } from "./ReviewCard";
import { ReviewScreen } from "./ReviewScreen";
import { ReviewTile } from "./ReviewTile";

const NOW = new Date(2027, 2, 17, 20);
const REVIEW = {
  date: "2027-03-17",
  items: [{ ...CHOICE_QUESTION, subject: "Biology", reason: "exam" }],
  answeredCount: 0,
  nextDueDate: "2027-03-18",
};

async function answerReview() {
  await pressControl("radio", "1 Nucleus");
  await pressControl("button", "Submit");
}

test("records the answers under the phone's date and ends in the all-done state", async () => {
  mockApi.onGet("/reviews/today").replyOnce(200, REVIEW);
  mockApi.onGet("/reviews/today").reply(200, { ...REVIEW, items: [], answeredCount: 1 });
  mockApi.onGet("/reviews/results").reply(200, { items: [createAttempt()], standards: [] });
  mockApi.onPost("/attempts").reply(200, { items: [] });
  await renderScreen(<ReviewScreen />, { now: NOW });

  await answerReview();

  expect(await screen.findByText("All done for today")).toBeOnTheScreen();
  expect(listSentBodies("post")).toMatchObject([{ reviewDate: "2027-03-17" }]);
});

test("shows a review that was answered offline as done on its tile", async () => {
  mockApi.onGet("/reviews/today").reply(200, REVIEW);
  const element = (
    <>
      <ReviewTile />
      <ReviewScreen />
    </>
  );
  await renderScreen(element, { now: NOW });
  await screen.findByText("1 / 1");
  await setOnline(false);

  await answerReview();

  expect(screen.getByRole("button", { name: "Today's review" })).toHaveTextContent(/Done/);
});

test("names the next review when nothing is due", async () => {
  mockApi.onGet("/reviews/today").reply(200, { ...REVIEW, items: [], nextDueDate: "2027-03-22" });

  await renderScreen(<ReviewScreen />, { now: NOW });

  expect(await screen.findByText("Your next review is on Mon, Mar 22.")).toBeOnTheScreen();
});

describe("on a day without a connection", () => {
  async function cacheReviewOnPreviousDay() {
    mockApi.onGet("/reviews/today").reply(({ params }) => [200, { ...REVIEW, date: params.date }]);
    await renderScreen(<ReviewCard />, { now: new Date(2027, 2, 16, 20) });
    await screen.findByText("Today's review");
    await act(() => jest.advanceTimersByTimeAsync(10));
    await setOnline(false);
  }

  function relaunchOffline() {
    screen.unmount();
    resetMemory();
    mockApi.onGet("/reviews/today").networkError();
    return renderScreen(<ReviewScreen />, { now: NOW, isOnline: false });
  }

  test("opens the set that the Study tab cached the day before", async () => {
    await cacheReviewOnPreviousDay();

    await relaunchOffline();

    expect(await screen.findByText(CHOICE_QUESTION.stem)).toBeOnTheScreen();
  });

  test("omits the questions that were answered after the set was cached", async () => {
    await cacheReviewOnPreviousDay();
    const answers = [{ questionId: CHOICE_QUESTION.id, response: "Nucleus" }];
    await act(() => submitAnswers({ reviewDate: "2027-03-16", answers }));

    await relaunchOffline();

    expect(await screen.findByText("Your next review is tomorrow.")).toBeOnTheScreen();
    expect(screen.queryByText(CHOICE_QUESTION.stem)).toBeNull();
  });
});
