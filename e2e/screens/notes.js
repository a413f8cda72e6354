import { API_URL } from "../support/environment";
import { copySeedNote, getSeedNote, shareSeedNote } from "../support/noteSteps";

const NEW_STUDENT = { kind: "personal" };

async function getReaderPath(app) {
  const note = await getSeedNote(app);
  return `/student/notes/${note.id}?sectionId=${note.sections[3].id}`;
}

const getCopyPath = async (app) => `/student/notes/${(await copySeedNote(app)).id}`;

const LONG_LABELS = {
  subject: "과학탐구실험/생명과학 (심화) 100% Biology",
  unit: "Ⅱ. 세포와 물질대사: 세포 호흡과 발효, 그리고 광합성의 명반응과 탄소 고정 반응 비교",
  title: "Cellular respiration, fermentation and photosynthesis: 중간고사 대비 총정리 학습지",
};

async function saveNoteWithLongLabels(app) {
  const { id } = await copySeedNote(app);
  await app.api.patch(`/notes/${id}`, LONG_LABELS);
}

async function getSubjectPath(app) {
  return `/student/subject?subject=${encodeURIComponent((await getSeedNote(app)).subject)}`;
}

function describeReaderState(name, ...buttonKeys) {
  async function steps(app) {
    for (const key of buttonKeys) await app.getButton(key).click();
  }
  return { name, login: "student", path: getReaderPath, steps };
}

/** At large text sizes the share action is in the note's menu. */
async function openShareSheet(app) {
  const shareButton = app.getButton("notes:share.title");
  const menuButton = app.getButton("notes:menu.label");
  await menuButton.waitFor();
  if (!(await shareButton.isVisible())) await menuButton.click();
  await shareButton.click();
}

function describeSearch(name, textByLanguage, getResult) {
  async function steps(app, page) {
    const text = textByLanguage[app.language];
    await app.getField("notes:search.field").fill(text);
    await getResult(app, page, text).first().waitFor();
  }
  return { name, login: "student", path: "/student/search", steps };
}

export const screens = [
  { name: "study", login: "student", path: "/student/study" },
  { name: "study-empty", login: NEW_STUDENT, path: "/student/study" },
  {
    name: "study-error",
    login: NEW_STUDENT,
    arrange: (app) => app.stubApi("/library", { code: "internal_error" }, 500),
    path: "/student/study",
  },
  { name: "subject", login: "student", path: getSubjectPath },
  {
    name: "subject-long-names",
    login: NEW_STUDENT,
    arrange: saveNoteWithLongLabels,
    path: "/student/study",
    async steps(app, page) {
      await page.getByText(LONG_LABELS.subject).click();
      await page.getByText(LONG_LABELS.title).waitFor();
    },
  },
  { name: "subject-empty", login: NEW_STUDENT, path: "/student/subject?subject=Music" },
  { name: "bookmarks", login: "student", path: "/student/bookmarks" },
  { name: "bookmarks-empty", login: NEW_STUDENT, path: "/student/bookmarks" },
  { name: "search", login: "student", path: "/student/search" },
  describeSearch("search-results", { ko: "산소", en: "oxyg" }, (app, page, text) =>
    page.getByText(text, { exact: true }),
  ),
  describeSearch("search-empty", { ko: "블랙홀", en: "quasar" }, (app) =>
    app.getText("notes:search.emptyMessage"),
  ),
  describeReaderState("reader"),
  {
    name: "reader-loading",
    login: "student",
    arrange: (app) => app.page.route(`${API_URL}/notes/*`, () => {}),
    path: getReaderPath,
    isLoading: true,
  },
  {
    name: "reader-offline",
    login: "student",
    path: "/student/study",
    async steps(app) {
      const note = await getSeedNote(app, "logarithms");
      await app.setOffline(true);
      await app.navigate(`/student/notes/${note.id}`);
      await app.getText("common:states.offlineTitle").first().waitFor();
    },
  },
  {
    name: "reader-formulas",
    login: "student",
    async path(app) {
      const note = await getSeedNote(app, "logarithms");
      return `/student/notes/${note.id}?sectionId=${note.sections[0].id}`;
    },
  },
  {
    name: "reader-selection",
    login: "student",
    path: getReaderPath,
    steps: (app, page) => page.getByText(/^(ATP는 대부분|Most ATP)/).click(),
  },
  {
    name: "reading-mode",
    login: NEW_STUDENT,
    path: getCopyPath,
    steps: (app) => app.getField("notes:reader.readingMode").click(),
  },
  {
    name: "reading-mode-selection",
    login: NEW_STUDENT,
    path: getCopyPath,
    async steps(app, page) {
      await app.getField("notes:reader.readingMode").click();
      await page.getByText(/^(물질대사에는|Each reaction)/).click();
    },
  },
  {
    name: "contents",
    login: "student",
    path: getReaderPath,
    steps: (app) => app.getButton("notes:reader.contentsButton", { number: 4, total: 7 }).click(),
  },
  describeReaderState("menu", "notes:menu.label"),
  describeReaderState("rename", "notes:menu.label", "notes:rename.title"),
  describeReaderState("move", "notes:menu.label", "notes:move.title"),
  describeReaderState("delete", "notes:menu.label", "notes:delete.action"),
  { name: "share", login: "student", path: getReaderPath, steps: openShareSheet },
  {
    name: "share-link",
    login: NEW_STUDENT,
    path: getCopyPath,
    async steps(app) {
      await openShareSheet(app);
      await app.getButton("notes:share.create").click();
      await app.getButton("notes:share.copy").waitFor();
    },
  },
  {
    name: "correct",
    login: "student",
    path: async (app) => (await getReaderPath(app)).replace("?", "/edit?"),
  },
  {
    name: "original-page",
    login: "student",
    path: async (app) => `/student/notes/${(await getSeedNote(app)).id}/pages?pageNumber=4`,
  },
  {
    name: "deleted",
    login: "student",
    path: "/student/notes/00000000-0000-4000-8000-000000000000",
  },
  {
    name: "shared",
    login: NEW_STUDENT,
    path: async (app) => `/shared/${await shareSeedNote(app)}`,
  },
  { name: "shared-revoked", login: "student", path: "/shared/revoked" },
];
