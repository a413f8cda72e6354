import { expect, test } from "../support/fixtures";
import { copySeedNote } from "../support/noteSteps";

test("deleting the account wipes the phone and ends its share links", async ({ app, page }) => {
  const { user } = await app.signIn({ kind: "school" });
  const note = await copySeedNote(app);
  const { token } = await app.api.put(`/notes/${note.id}/share`);
  await app.open(`/student/notes/${note.id}`);
  await page.getByRole("checkbox").first().click();

  await app.navigate("/settings/delete-account");
  await app.getButton("settings:deletion.action").click();
  await app.getButton("settings:deletion.confirm").click();

  await expect(page).toHaveURL(/\/auth\/sign-in/);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
  await expect(app.api.get(`/shared/${token}`)).rejects.toThrow(/404/);
});
