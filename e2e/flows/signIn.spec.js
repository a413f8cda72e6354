import { expect, test } from "../support/fixtures";
import { requestEmailCode, signInWithPassword } from "../support/signInSteps";

test("an emailed code signs in, and the sign-in survives an offline restart", async ({
  app,
  page,
}) => {
  await app.open();
  await app.getField("auth:code.label").fill(await requestEmailCode(app));
  await expect(page).toHaveURL(/\/onboarding/);

  await app.setOffline(true);
  await app.open();

  await expect(page).toHaveURL(/\/onboarding/);
});

test("a first school sign-in replaces the temporary password", async ({ app, page }) => {
  const { user, password } = await app.createSession({ kind: "staff", mustChangePassword: true });
  await app.open();

  await signInWithPassword(app, user.loginId, password);
  await app.getField("auth:password.new").fill("chalk and quiet bells");
  await app.getField("auth:password.confirmation").fill("chalk and quiet bells");
  await app.getButton("auth:password.submit").click();

  await expect(page).toHaveURL("/staff/notices");
});
