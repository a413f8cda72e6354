import { fireEvent, render, screen } from "@testing-library/react-native";
import { addMinutes } from "date-fns/addMinutes";
import * as DeviceActivity from "react-native-device-activity";

import { createIosFocusLock } from "./iosFocusLock";

jest.mock("react-native-device-activity", () => ({
  AuthorizationStatus: { notDetermined: 0, denied: 1, approved: 2 },
  DeviceActivitySelectionSheetViewPersisted: "SystemPicker",
  blockSelection: jest.fn(),
  cleanUpAfterActivity: jest.fn(),
  configureActions: jest.fn(),
  isAvailable: () => true,
  isShieldActive: jest.fn(() => true),
  pollAuthorizationStatus: jest.fn(async () => 2),
  resetBlocks: jest.fn(),
  startMonitoring: jest.fn(),
  stopMonitoring: jest.fn(),
  updateShield: jest.fn(),
}));

const focusLock = createIosFocusLock(18);

function startShield(startsAt = new Date(2027, 2, 17, 20, 0), plannedMin = 10) {
  const endsAt = addMinutes(startsAt, plannedMin);
  return focusLock.startShield({ sessionId: "1", startsAt, endsAt, texts: {} });
}

function createComponents(month, day, hour, minute) {
  return { year: 2027, month, day, hour, minute, second: 0 };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ["10 minutes", new Date(2027, 2, 17, 20, 0), 10, [3, 17, 19, 44], [3, 17, 20, 10]],
  ["180 minutes", new Date(2027, 2, 17, 14, 0), 180, [3, 17, 13, 44], [3, 17, 17, 0]],
  ["a session across midnight", new Date(2027, 2, 31, 23, 30), 60, [3, 31, 23, 14], [4, 1, 0, 30]],
  ["a session just after midnight", new Date(2027, 3, 1, 0, 5), 10, [3, 31, 23, 49], [4, 1, 0, 15]],
])(
  "the schedule for %s is backdated and ends on time",
  async (_name, startsAt, plannedMin, start, end) => {
    await startShield(startsAt, plannedMin);

    const expectedSchedule = {
      intervalStart: createComponents(...start),
      intervalEnd: createComponents(...end),
      repeats: false,
    };
    expect(DeviceActivity.startMonitoring).toHaveBeenCalledWith("focus-1", expectedSchedule, []);
  },
);

test("the end of the interval resets the blocks", async () => {
  await startShield();

  expect(DeviceActivity.configureActions).toHaveBeenCalledWith({
    activityName: "focus-1",
    callbackName: "intervalDidEnd",
    actions: [{ type: "resetBlocks" }],
  });
});

test("nothing is blocked when monitoring cannot start", async () => {
  DeviceActivity.startMonitoring.mockRejectedValueOnce(new Error("intervalTooShort"));

  await expect(startShield()).rejects.toThrow("intervalTooShort");

  expect(DeviceActivity.blockSelection).not.toHaveBeenCalled();
});

test("starting fails when the shield does not activate", async () => {
  DeviceActivity.isShieldActive.mockReturnValueOnce(false);

  await expect(startShield()).rejects.toThrow("did not activate");
});

test("stopping resets the blocks and ends the session's monitoring", async () => {
  await focusLock.stopShield("1");

  expect(DeviceActivity.resetBlocks).toHaveBeenCalled();
  expect(DeviceActivity.stopMonitoring).toHaveBeenCalledWith(["focus-1"]);
});

test.each([
  [17, "unavailable"],
  [18, "granted"],
])("an approved lock on iOS %d is %s", async (iosVersion, expectedStatus) => {
  expect(await createIosFocusLock(iosVersion).getPermissionStatus()).toBe(expectedStatus);
});

test("the picker closes only after the library's 100 ms delay in storing the selection", () => {
  jest.useFakeTimers();
  const onClose = jest.fn();
  render(<focusLock.AppPicker onClose={onClose} />);

  fireEvent(screen.root, "dismissRequest");
  jest.advanceTimersByTime(100);
  expect(onClose).not.toHaveBeenCalled();
  jest.runOnlyPendingTimers();

  expect(onClose).toHaveBeenCalledTimes(1);
});
