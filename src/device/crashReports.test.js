import * as Sentry from "@sentry/react-native";

import { createCrashReports } from "./crashReports";

jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));

const stacktrace = { frames: [{ function: "renderSection", lineno: 12 }] };

function filterEvent(event) {
  createCrashReports("https://key@sentry.test/1");
  return Sentry.init.mock.lastCall[0].beforeSend(event);
}

beforeEach(() => Sentry.init.mockClear());

test("Sentry stays off without a DSN", () => {
  createCrashReports(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test("a report carries none of the user's data", () => {
  const report = filterEvent({
    message: "PRIVATE chat text",
    user: { email: "PRIVATE@example.test" },
    request: { headers: { Authorization: "Bearer PRIVATE" } },
    extra: { allergies: "PRIVATE" },
    breadcrumbs: [{ data: { url: "/shared/PRIVATE" } }],
    contexts: { device: { name: "PRIVATE phone", model: "Phone 1" } },
    exception: { values: [{ type: "Error", value: "PRIVATE note text", stacktrace }] },
  });

  expect(JSON.stringify(report)).not.toContain("PRIVATE");
});

test("a report keeps the error's type and stack trace", () => {
  const report = filterEvent({ exception: { values: [{ type: "TypeError", stacktrace }] } });

  expect(report.exception.values).toEqual([{ type: "TypeError", stacktrace }]);
});
