import { act, screen, waitFor } from "@testing-library/react-native";
import { Text } from "react-native";

import RootLayout from "../../../app/_layout";
import AuthLayout from "../../../app/auth/_layout";
import CodeRoute from "../../../app/auth/code";
import StartRoute from "../../../app/index";
import SharedLayout from "../../../app/shared/_layout";
import UnsentChangesRoute from "../../../app/unsent-changes";
import { fillField, pressButton } from "../../../testing/actions";
import {
  mockApi,
  PERSONAL_STUDENT,
  renderRoutes,
  SCHOOL_STUDENT,
  STAFF_MEMBER,
} from "../../../testing/render";
import { apiClient } from "../../services/apiClient";
import { ThemedStack } from "../ThemedStack";
import { EmailScreen } from "./EmailScreen";
import { SchoolSignInScreen } from "./SchoolSignInScreen";
import { SetPasswordScreen } from "./SetPasswordScreen";
import { WelcomeScreen } from "./WelcomeScreen";

const Stack = () => <ThemedStack />;
const Page = () => <Text>Page</Text>;

// The real routing and sign-in screens, in front of empty pages.
const ROUTES = {
  _layout: RootLayout,
  index: StartRoute,
  "auth/_layout": AuthLayout,
  "auth/sign-in": WelcomeScreen,
  "auth/email": EmailScreen,
  "auth/code": CodeRoute,
  "auth/school": SchoolSignInScreen,
  "auth/set-password": SetPasswordScreen,
  "shared/_layout": SharedLayout,
  "shared/[token]": Page,
  "student/_layout": Stack,
  "student/home": Page,
  "staff/_layout": Stack,
  "staff/notices": Page,
  settings: Page,
  onboarding: Page,
  "unsent-changes": UnsentChangesRoute,
};

const renderApp = (options) => renderRoutes(ROUTES, { user: null, ...options });
const expectPathname = (view, pathname) => waitFor(() => expect(view.getPathname()).toBe(pathname));

async function enterEmail(email) {
  await pressButton(/Personal account/);
  await fillField("Email", email);
  await pressButton("Send code");
}

async function signInByCode() {
  mockApi.onPost("/auth/email-code").reply(204);
  await enterEmail("mina@example.com");
  await fillField("6-digit code", "123456");
}

async function signInByPassword() {
  await pressButton(/School account/);
  await fillField("ID", "jun");
  await fillField("Password", "temporary");
  await pressButton("Sign in");
}

async function openSetPassword() {
  mockApi
    .onPost("/auth/school")
    .reply(200, { token: "first", user: SCHOOL_STUDENT, mustChangePassword: true });
  const view = await renderApp();
  await signInByPassword();
  await fillField("New password", "a long phrase");
  return view;
}

test("a correct code opens Home", async () => {
  mockApi.onPost("/auth/verify").reply(200, { token: "token", user: PERSONAL_STUDENT });
  const view = await renderApp();

  await signInByCode();

  await expectPathname(view, "/student/home");
});

test("a wrong code shows the remaining tries and clears the field", async () => {
  mockApi
    .onPost("/auth/verify")
    .reply(400, { code: "invalid_code", details: { remainingAttemptCount: 4 } });
  await renderApp();

  await signInByCode();

  expect(await screen.findByRole("alert")).toHaveTextContent(/Tries left: 4/);
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
});

test("a screen reader gets no digit boxes", async () => {
  await renderApp({ isScreenReaderEnabled: true });

  await signInByCode();

  expect(screen.queryByTestId("otp-input")).not.toBeOnTheScreen();
});

test("the code typed with a screen reader is sent", async () => {
  mockApi.onPost("/auth/verify").networkError();
  await renderApp({ isScreenReaderEnabled: true });
  await signInByCode();

  await pressButton("Sign in");

  expect(JSON.parse(mockApi.history.post.at(-1).data).code).toBe("123456");
});

test("an unreachable server keeps the entered code", async () => {
  mockApi.onPost("/auth/verify").networkError();
  await renderApp();

  await signInByCode();

  expect(await screen.findByRole("alert")).toHaveTextContent(/Can't reach the server/);
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("123456");
});

test("a malformed address is explained beside the field", async () => {
  mockApi.onPost("/auth/email-code").reply(422, { code: "invalid_request" });
  await renderApp();

  await enterEmail("mina@");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Enter an address like/);
});

test("the sign-in button is busy and disabled until the server responds", async () => {
  mockApi.onPost("/auth/school").reply(() => new Promise(() => {}));
  await renderApp();

  await signInByPassword();

  expect(await screen.findByRole("button", { name: "Sign in", busy: true })).toBeDisabled();
});

test("staff land on Notices", async () => {
  mockApi.onPost("/auth/school").reply(200, { token: "token", user: STAFF_MEMBER });
  const view = await renderApp();

  await signInByPassword();

  await expectPathname(view, "/staff/notices");
});

test("a first school sign-in changes the temporary password without asking for it again", async () => {
  mockApi
    .onPost("/auth/password", { currentPassword: "temporary", newPassword: "a long phrase" })
    .reply(200, { token: "second", user: SCHOOL_STUDENT, mustChangePassword: false });
  const view = await openSetPassword();

  await fillField("New password again", "a long phrase");
  await pressButton("Save password");

  await expectPathname(view, "/student/home");
});

test("different new passwords are refused on the phone", async () => {
  await openSetPassword();

  await fillField("New password again", "another phrase");
  await pressButton("Save password");

  expect(await screen.findByRole("alert")).toHaveTextContent(/don't match/);
});

test("a shared link opened while signed out opens after sign-in", async () => {
  mockApi.onPost("/auth/verify").reply(200, { token: "token", user: PERSONAL_STUDENT });
  const view = await renderApp({ initialUrl: "/shared/abc" });

  await signInByCode();

  await expectPathname(view, "/shared/abc");
});

test("a student cannot open a staff route", async () => {
  const view = await renderApp({ user: SCHOOL_STUDENT, initialUrl: "/staff/notices" });

  await expectPathname(view, "/student/home");
});

test("a revoked token returns to sign-in with an explanation", async () => {
  await renderApp({ user: PERSONAL_STUDENT });
  mockApi.onGet("/day").reply(401);

  await act(() => expect(apiClient.get("/day")).rejects.toMatchObject({ status: 401 }));

  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
});
