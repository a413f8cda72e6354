import * as Notifications from "expo-notifications";

import { createNotifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW = new Date(2027, 2, 17, 10, 35).getTime();
const notifications = createNotifications();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
});

test("a reminder whose time has passed is not scheduled", async () => {
  await notifications.replaceReminders([
    { date: new Date(NOW - 1000), title: "Past" },
    { date: new Date(NOW + 60_000), title: "Future" },
  ]);

  const requests = Notifications.scheduleNotificationAsync.mock.calls.flat();
  expect(requests.map(({ content }) => content.title)).toEqual(["Future"]);
});

test("a reminder that is due but undelivered is not cancelled", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: "due", content: { data: { dueAt: NOW } } },
    { identifier: "future", content: { data: { dueAt: NOW + 60_000 } } },
  ]);

  await notifications.replaceReminders([]);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([["future"]]);
});

test("the reminder that launched the app is delivered to the listener", () => {
  const content = { data: { path: "/student/review" } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });
  const listener = jest.fn();

  notifications.onReminderOpen(listener);

  expect(listener).toHaveBeenCalledWith("/student/review");
});
