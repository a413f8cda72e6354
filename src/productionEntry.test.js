import "../testing/nativeModules";

import { act, render, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppRegistry } from "react-native";

import { fillField, pressButton } from "../testing/actions";
import { mockSchoolDays, WEDNESDAY_MORNING } from "../testing/schoolDayApi";
import { mockApi, resetMemory } from "../testing/testApp";
import { SCHOOL_STUDENT } from "../testing/users";
import { routeContext } from "./routeContext";

jest.unmock("@shopify/flash-list");
jest.mock("./routeContext", () => ({
  routeContext: require("expo-router/testing-library").getMockContext("app"),
}));

jest.useFakeTimers({ now: WEDNESDAY_MORNING });
globalThis.fetch = async (url) => ({ ok: url.endsWith("/health") });

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  require("../index");
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}

// Loading transpiles the whole app, so it stays outside the tests and their timeout.
const App = loadRootComponent();
const routeModules = routeContext.keys().map((path) => [path, routeContext(path)]);

async function launchApp() {
  render(<App />);
  await act(async () => {});
}

async function signIn() {
  await pressButton(/School account/);
  await fillField("ID", "jun");
  await fillField("Password", "a long phrase");
  await pressButton("Sign in");
}

const findCurrentLesson = () => screen.findByRole("heading", { name: "Algebra" });

async function signInAndQuit() {
  await launchApp();
  await signIn();
  await findCurrentLesson();
  // The query cache writes to storage on a timer.
  await act(() => jest.advanceTimersByTimeAsync(1000));
  screen.unmount();
  resetMemory();
}

beforeEach(() => {
  mockSchoolDays();
  mockApi.onGet("/me").reply(200, SCHOOL_STUDENT);
  mockApi.onPost("/auth/school").reply(200, { token: "token", user: SCHOOL_STUDENT });
});

test("every route module has a default export", () => {
  expect(routeModules.filter(([, routeModule]) => !routeModule.default)).toEqual([]);
});

test("the first launch opens the sign-in screen", async () => {
  await launchApp();

  expect(await screen.findByRole("button", { name: /School account/ })).toBeOnTheScreen();
});

test("signing in opens Home", async () => {
  await launchApp();

  await signIn();

  expect(await findCurrentLesson()).toBeOnTheScreen();
});

test("Home has no history, so Android's back button leaves the app", async () => {
  await launchApp();
  await signIn();
  await findCurrentLesson();

  expect(router.canGoBack()).toBe(false);
});

test("a relaunch without the server opens Home from the keychain and the cache", async () => {
  await signInAndQuit();
  mockApi.reset();
  mockApi.onAny().networkError();

  await launchApp();

  expect(await findCurrentLesson()).toBeOnTheScreen();
});

test("a launch from a reminder opens the reminder's screen", async () => {
  await signInAndQuit();
  const content = { data: { path: "/student/focus" } };
  globalThis.expo.modules.ExpoNotificationsEmitter.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });

  await launchApp();

  expect(await screen.findByRole("heading", { name: "Focus" })).toBeOnTheScreen();
});
