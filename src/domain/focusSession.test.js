import { endSessionAt, formatCountdown, sumWeekMinutes } from "./focusSession";

const start = new Date(2027, 2, 17, 23, 40);
const session = { id: "session", start: start.toISOString(), plannedMin: 50 };

test("a session found after its planned end is completed at that end", () => {
  const endedSession = endSessionAt(session, new Date(2027, 2, 18, 7, 0));

  expect(endedSession).toMatchObject({
    state: "completed",
    endedAt: new Date(2027, 2, 18, 0, 30).toISOString(),
  });
});

test("a session does not end before its start when the clock is set back", () => {
  expect(endSessionAt(session, new Date(2027, 2, 17, 9, 0)).endedAt).toBe(session.start);
});

test("minutes after midnight count for the following day", () => {
  const endedSession = endSessionAt(session, new Date(2027, 2, 18, 0, 30));

  const minutes = sumWeekMinutes([endedSession], new Date(2027, 2, 18, 9, 0)).map(
    (day) => day.minutes,
  );

  expect(minutes).toEqual([0, 0, 0, 0, 0, 20, 30]);
});

test.each([
  [600_000, "10:00"],
  [1, "0:01"],
  [-5, "0:00"],
  [3_725_000, "1:02:05"],
])("%d ms is shown as %s", (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
