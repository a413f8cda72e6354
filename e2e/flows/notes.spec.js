import { expect, test } from "../support/fixtures";
import { copySeedNote, shareSeedNote } from "../support/noteSteps";
import { signInWithPassword } from "../support/signInSteps";

const LONG_NOTE_SECTION_COUNT = 60;

const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });

async function scrollToHeading(page, name) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 150);
    expect((await getHeading(page, name).boundingBox({ timeout: 200 })).y).toBeLessThan(140);
  }).toPass({ intervals: [100] });
}

test("acceptance 12: a note scrolled to section 4 reopens at the same line", async ({
  app,
  page,
}) => {
  await app.signIn({ kind: "personal" });
  const note = await copySeedNote(app);
  await app.open(`/student/notes/${note.id}`);
  await scrollToHeading(page, "4. The three stages");
  const getServerPosition = async () => (await app.api.get(`/notes/${note.id}`)).position;
  await expect.poll(getServerPosition).toMatchObject({ sectionId: note.sections[3].id });
  const getTextTop = async () => (await page.getByText(/^Exams often ask/).boundingBox()).y;
  const expectedTop = await getTextTop();

  await app.open("/student/study");
  await app.getButton("notes:library.continueReading").click();

  await expect(page.getByText("Contents 4/7")).toBeVisible();
  await expect.poll(async () => Math.abs((await getTextTop()) - expectedTop)).toBeLessThan(40);
});

test("a 60-section note opens at its saved section without rendering the rest", async ({
  app,
  page,
}) => {
  await app.signIn({ kind: "personal" });
  const note = await copySeedNote(app);
  const sections = Array.from({ length: LONG_NOTE_SECTION_COUNT }, (_, index) => ({
    ...note.sections[index % note.sections.length],
    id: `section-${index + 1}`,
    heading: `Part ${index + 1}`,
  }));
  const position = { sectionId: "section-45", offset: 0, readAt: note.createdAt };
  await app.stubApi(`/notes/${note.id}`, { ...note, sections, position });

  await app.open(`/student/notes/${note.id}`);

  await expect(getHeading(page, "45. Part 45")).toBeInViewport();
  await expect(getHeading(page, "44. Part 44")).not.toBeInViewport();
  expect(await page.getByRole("heading", { name: /Part \d+/ }).count()).toBeLessThan(12);
});

test("a shared link opens after sign-in and is saved to the library", async ({ app, page }) => {
  const token = await shareSeedNote(app);
  const { user, password } = await app.createSession({ kind: "school" });

  await app.open(`/shared/${token}`);
  await signInWithPassword(app, user.loginId, password);
  await app.getButton("notes:shared.save").click();
  await app.getButton("notes:shared.openCopy").click();

  await expect(page).toHaveURL(/\/student\/notes\//);
  await expect(page.getByText("Contents 1/7")).toBeVisible();
});
