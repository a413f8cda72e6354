import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { createTestNotifications } from "../../../testing/focusAdapters";
import { pressControl } from "../../../testing/actions";
import { mockApi, renderRoutes, renderScreen } from "../../../testing/render";
import {
  createDay,
  createDayStatus,
  createPlan,
  WEDNESDAY,
} from "../../../testing/schoolDayFactories";
import { startFocusSession } from "../../services/focusTimer";
import { queryClient } from "../../services/queryClient";
import { addSignOutListener, endSession } from "../../services/session";
import { FocusSessionMonitor } from "../focus/FocusSessionMonitor";
import { ReminderScheduler } from "./ReminderScheduler";
import { ReminderSettingsScreen } from "./ReminderSettingsScreen";

function mockWednesday(day) {
  mockApi
    .onGet("/days")
    .reply(({ params }) => [200, { items: params.from <= WEDNESDAY ? [day] : [] }]);
}

async function renderReminders(notifications = createTestNotifications()) {
  const element = (
    <>
      <ReminderSettingsScreen />
      <FocusSessionMonitor />
      <ReminderScheduler />
    </>
  );
  const view = await renderScreen(element, {
    now: new Date(2027, 2, 17, 10, 5),
    adapters: { notifications },
  });
  return { notifications, getPathname: view.getPathname };
}

const turnOnNextClass = () => pressControl("switch", "Next class");

function waitForTitles(notifications, expectedTitles) {
  return waitFor(() => {
    const titles = notifications.replaceReminders.mock.lastCall[0].map(({ title }) => title);
    expect(titles).toEqual(expectedTitles);
  });
}

const REMAINING_LESSONS = ["Period 3: English", "Period 4: History", "Period 5: Music"];

beforeEach(() => {
  mockApi.onGet("/timetable-plan").reply(200, createPlan());
  mockWednesday(createDay());
});

test("permission is requested only when a reminder is turned on", async () => {
  const { notifications } = await renderReminders();
  expect(notifications.requestPermission).not.toHaveBeenCalled();

  await turnOnNextClass();

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test("a denied permission is explained", async () => {
  await renderReminders({ ...createTestNotifications(), hasPermission: async () => false });

  await turnOnNextClass();

  expect(await screen.findByText("Notifications are off for Bellnote")).toBeOnTheScreen();
});

test("a cancellation removes its scheduled reminder", async () => {
  const { notifications } = await renderReminders();
  await turnOnNextClass();
  await waitForTitles(notifications, REMAINING_LESSONS);

  mockWednesday(createDay({ status: createDayStatus({ cancelled: [4] }) }));
  await act(() => queryClient.invalidateQueries({ queryKey: ["days"] }));

  await waitForTitles(notifications, ["Period 3: English", "Period 5: Music"]);
});

test("signing out cancels every reminder", async () => {
  mockApi.onPost("/auth/sign-out").reply(204);
  const { notifications } = await renderReminders();
  await turnOnNextClass();
  await waitForTitles(notifications, REMAINING_LESSONS);

  await act(() => endSession());

  await waitForTitles(notifications, []);
});

test("a focus session that ends during sign-out schedules no reminder again", async () => {
  mockApi.onPut().networkError();
  const { notifications } = await renderReminders();
  await turnOnNextClass();
  await pressControl("switch", "End of focus");
  await act(() => startFocusSession(10));
  await waitForTitles(notifications, ["You focused for 10 minutes", ...REMAINING_LESSONS]);
  const removePendingListener = addSignOutListener(() => new Promise(() => {}));

  await act(async () => void endSession());
  removePendingListener();

  await waitForTitles(notifications, []);
});

test("a phone that delays inexact alarms is offered the system setting", async () => {
  const { notifications } = await renderReminders();
  await turnOnNextClass();

  await pressControl("button", /Get reminders on time/);

  expect(notifications.openExactAlarmSettings).toHaveBeenCalled();
});

test("a tapped reminder opens its screen", async () => {
  const { notifications, getPathname } = await renderReminders();

  act(() => notifications.onReminderOpen.mock.lastCall[0]("/student/timetable"));

  expect(getPathname()).toBe("/student/timetable");
});

test("a reminder for a tab closes the screens above that tab", async () => {
  const routes = { "student/home": ReminderScheduler, "student/lunch": () => null };
  const { adapters } = await renderRoutes(routes, { initialUrl: "/student/home" });
  act(() => router.push("/student/lunch"));

  await act(async () => adapters.notifications.onReminderOpen.mock.lastCall[0]("/student/home"));

  expect(router.canGoBack()).toBe(false);
});
