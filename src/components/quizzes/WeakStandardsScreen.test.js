import { screen } from "@testing-library/react-native";

import { pressControl } from "../../../testing/actions";
import { PROGRESS } from "../../../testing/quizFixtures";
import { mockApi, renderScreen } from "../../../testing/render";
import { WeakStandardsScreen } from "./WeakStandardsScreen";

const WEAK_STAT = {
  standardCode: "[12생과01-02]",
  statement: "Explain metabolism",
  subject: "Biology",
  correct: 1,
  total: 4,
  accuracy: 0.25,
  isWeak: true,
  hasEnoughData: true,
};

async function renderStats(...stats) {
  mockApi.onGet("/progress").reply(200, PROGRESS);
  mockApi.onGet("/standard-stats").reply(200, { items: stats, nextCursor: null });
  const view = await renderScreen(<WeakStandardsScreen />);
  await screen.findByRole("img", { name: /Bar chart/ });
  return view;
}

test("gives each bar's statement, counts and status as text", async () => {
  await renderStats(WEAK_STAT);

  for (const text of ["Explain metabolism", "Biology · 1 of 4 correct", "Weak", "Weak below 60%"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("says so when the chart has room for only some of the standards", async () => {
  const stats = Array.from({ length: 30 }, (_, index) => ({
    ...WEAK_STAT,
    standardCode: `${index}`,
  }));

  await renderStats(...stats);

  expect(screen.getByRole("heading", { name: /Accuracy of the first \d+/ })).toBeOnTheScreen();
});

test("opens a weak-standards quiz from Practice these", async () => {
  const view = await renderStats(WEAK_STAT);

  await pressControl("button", "Practice these");

  expect(view.getPathnameWithParams()).toBe("/student/quiz-setup?weakOnly=1");
});

test("offers no practice while a standard has too few answers to be weak", async () => {
  await renderStats({ ...WEAK_STAT, total: 2, isWeak: false, hasEnoughData: false });

  expect(screen.getByText("No weak standards yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Practice these" })).toBeNull();
});
