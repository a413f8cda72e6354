import { act, screen } from "@testing-library/react-native";
import { addMinutes } from "date-fns/addMinutes";

import { createTestFocusLock } from "../../../testing/focusAdapters";
import { pressControl } from "../../../testing/actions";
import { mockApi, renderScreen } from "../../../testing/render";
import { resetMemory } from "../../../testing/testApp";
import { endSession } from "../../services/session";
import { setUserValue } from "../../store/userValues.store";
import { FocusScreen } from "./FocusScreen";
import { FocusSessionMonitor } from "./FocusSessionMonitor";

const START = new Date(2027, 2, 17, 23, 55);

async function renderFocus({ now = START, focusLock = createTestFocusLock(), ...options } = {}) {
  const element = (
    <>
      <FocusScreen />
      <FocusSessionMonitor />
    </>
  );
  const view = await renderScreen(element, { now, adapters: { focusLock }, ...options });
  await screen.findByRole("button", { name: /Start|End early/ });
  return view.adapters;
}

async function startTenMinuteSession() {
  await act(() => setUserValue("focus.plannedMin", 10));
  await pressControl("button", /Apps to lock/);
  await pressControl("checkbox", "Videos");
  await pressControl("button", "Done");
  await pressControl("button", "Start");
}

function createFocusLockWithStatus(status) {
  return { ...createTestFocusLock(), getPermissionStatus: async () => status };
}

beforeEach(() => {
  mockApi.onGet("/focus-sessions").reply(200, { items: [], nextCursor: null });
  mockApi.onPut().networkError();
});

test("acceptance 9: a 10-minute session shields the chosen app and completes at 10 minutes", async () => {
  const { focusLock, clock } = await renderFocus();
  await startTenMinuteSession();
  const { startsAt, endsAt, sessionId } = focusLock.startShield.mock.lastCall[0];

  await act(async () => clock.setNow(addMinutes(startsAt, 9)));
  expect(focusLock.stopShield).not.toHaveBeenCalled();
  await act(async () => clock.setNow(addMinutes(startsAt, 10)));

  expect(endsAt).toEqual(addMinutes(startsAt, 10));
  expect(focusLock.stopShield).toHaveBeenCalledWith(sessionId);
  expect(await screen.findByText("Completed")).toBeOnTheScreen();
});

test("the countdown is a timer that is named in whole minutes", async () => {
  await renderFocus();

  await startTenMinuteSession();

  expect(await screen.findByRole("timer")).toHaveAccessibleName("10 minutes left");
});

test("a chosen app is a checked checkbox", async () => {
  await renderFocus();
  await pressControl("button", /Apps to lock/);

  await pressControl("checkbox", "Videos");

  expect(screen.getByRole("checkbox", { name: "Videos" })).toBeChecked();
});

test("Start is disabled until an app is chosen", async () => {
  await renderFocus();

  await screen.findByText("Choose at least one app to start");

  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
});

test.each([
  ["undetermined", "Allow Bellnote to lock apps"],
  ["denied", "App locking isn't allowed yet"],
  ["unavailable", "This phone can't lock apps"],
])("permission %s is explained and blocks Start", async (status, expectedText) => {
  await renderFocus({ focusLock: createFocusLockWithStatus(status) });

  await screen.findByText(expectedText);

  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
});

test("a denied permission offers the system settings", async () => {
  const { focusLock } = await renderFocus({ focusLock: createFocusLockWithStatus("denied") });

  await pressControl("button", "Open settings");

  expect(focusLock.openPermissionSettings).toHaveBeenCalled();
});

test("a failed start leaves nothing blocked", async () => {
  const { focusLock } = await renderFocus();
  focusLock.startShield.mockRejectedValue(new Error("startMonitoring failed"));

  await startTenMinuteSession();

  expect(await screen.findByText(/nothing is blocked/)).toBeOnTheScreen();
  expect(focusLock.stopShield).toHaveBeenCalled();
});

test("ending early after the confirmation records an abandoned session", async () => {
  await renderFocus();
  await startTenMinuteSession();

  await pressControl("button", "End early");
  await pressControl("button", "End session");

  expect(await screen.findByText("Ended early")).toBeOnTheScreen();
});

test("a running session survives a restart", async () => {
  await renderFocus();
  await startTenMinuteSession();
  screen.unmount();
  resetMemory();

  await renderFocus({ now: addMinutes(START, 4) });

  expect(screen.getByRole("button", { name: "End early" })).toBeOnTheScreen();
});

test("a session that ended while the app was closed is recorded once", async () => {
  await renderFocus();
  await startTenMinuteSession();
  screen.unmount();
  resetMemory();

  await renderFocus({ now: addMinutes(START, 480) });

  expect(await screen.findAllByText("Completed")).toHaveLength(1);
});

test("signing out lifts the shield", async () => {
  mockApi.onPost("/auth/sign-out").reply(204);
  const { focusLock } = await renderFocus();
  await startTenMinuteSession();

  await act(() => endSession());

  expect(focusLock.stopShield).toHaveBeenCalled();
});
