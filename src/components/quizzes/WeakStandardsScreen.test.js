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

async function renderStats(stat) {
  mockApi.onGet("/progress").reply(200, PROGRESS);
  mockApi.onGet("/standard-stats").reply(200, { items: [stat], nextCursor: null });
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
