import { requestEmailCode, signInWithPassword } from "../support/signInSteps";

export const screens = [
  { name: "welcome" },
  { name: "email", path: "/auth/email" },
  {
    name: "code",
    async steps(app) {
      await requestEmailCode(app);
      await app.getField("auth:code.label").fill("204");
    },
  },
  {
    name: "code-screen-reader",
    arrange: (app) => app.setDevSettings({ isScreenReaderEnabled: true }),
    steps: requestEmailCode,
  },
  {
    name: "school-refused",
    async steps(app) {
      await app.stubApi("/auth/school", { code: "invalid_credentials" }, 400);
      await signInWithPassword(app, "hanbit20315", "wrong password");
      await app.getText("auth:errors.invalid_credentials").waitFor();
    },
  },
  {
    name: "set-password",
    login: { kind: "school", mustChangePassword: true },
    async steps(app) {
      await app.getField("auth:password.new").fill("short");
      await app.getButton("auth:password.submit").click();
    },
  },
  { name: "not-found", path: "/no-such-page" },
];
