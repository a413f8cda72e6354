import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestNotifications } from "../../../testing/focusAdapters";
import { mockApi, renderScreen } from "../../../testing/render";
import {
  createDay,
  createDayStatus,
  createPlan,
  WEDNESDAY,
} from "../../../testing/schoolDayFactories";
import { queryClient } from "../../services/queryClient";
import { endSession } from "../../services/session";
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
      <ReminderScheduler />
    </>
  );
  const view = await renderScreen(element, {
    now: new Date(2027, 2, 17, 10, 5),
    adapters: { notifications },
  });
  return { notifications, getPathname: view.getPathname };
}

function turnOnNextClass() {
  return act(async () =>
    fireEvent.press(screen.getByRole("switch", { name: "Next class", checked: false })),
  );
}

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

test("a tapped reminder opens its screen", async () => {
  const { notifications, getPathname } = await renderReminders();

  act(() => notifications.onReminderOpen.mock.lastCall[0]("/student/timetable"));

  expect(getPathname()).toBe("/student/timetable");
});
