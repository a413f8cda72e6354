import { SUBMISSION_FILES } from "../support/submissionFiles";

const NEW_STUDENT = { kind: "school", joinsSchool: true };
const EMPTY_PAGE = { items: [], nextCursor: null };
const LARGE_SCHOOL_CLASSES = Array.from({ length: 24 }, (_, index) => ({
  grade: Math.floor(index / 8) + 1,
  className: String((index % 8) + 1),
  department: null,
  studentCount: 27,
}));
const LONG_NAME = "Maximiliana Featherstonehaugh-Papadakis";
const MISSING_ID = "00000000-0000-4000-8000-000000000000";

/** Returns a catalogue `path`: the screen of the first item in the list `apiPath` that matches. */
function buildItemPath(screenPath, apiPath, matchesItem = () => true, suffix = "") {
  return async (app) => {
    const { items } = await app.api.get(apiPath);
    return `${screenPath}/${items.find(matchesItem).id}${suffix}`;
  };
}

const buildAssessmentPath = (deadline, matchesItem) =>
  buildItemPath("/student/assessments", `/assessments?deadline=${deadline}`, matchesItem);
const buildClubPath = (matchesItem) => buildItemPath("/student/clubs", "/clubs", matchesItem);
const isFull = (club) => club.acceptedCount === club.capacity;
const isOpen = (club) => !club.application && !isFull(club);
const OPEN_ASSESSMENT_PATH = buildAssessmentPath("upcoming", (item) => !item.submission);
const REVIEW_PATH = buildItemPath("/staff/assessments", "/staff/assessments?deadline=past");

async function chooseSubmissionFiles(app, files = SUBMISSION_FILES) {
  await app.chooseFiles(app.getButton("assessments:draft.addFiles"), files);
}

const studentScreens = [
  { name: "notices", path: "/student/school" },
  {
    name: "notices-empty",
    path: "/student/school",
    async arrange(app) {
      await app.stubApi("/notices", EMPTY_PAGE);
      await app.stubApi("/notices/unread", { noticeIds: [] });
    },
  },
  {
    name: "notices-no-match",
    path: "/student/school",
    async steps(app) {
      await app.getField("notices:search").fill("zebra");
      await app.getText("notices:empty.search", { searchText: "zebra" }).waitFor();
    },
  },
  { name: "notice", path: buildItemPath("/student/notices", "/notices") },
  {
    name: "notice-deleted",
    path: `/student/notices/${MISSING_ID}`,
    steps: (app) => app.getText("notices:unavailable").waitFor(),
  },
  { name: "assessments", path: "/student/school?section=assessments" },
  { name: "assessments-missed", login: NEW_STUDENT, path: "/student/school?section=assessments" },
  { name: "assessment", path: OPEN_ASSESSMENT_PATH },
  {
    name: "assessment-draft",
    path: OPEN_ASSESSMENT_PATH,
    async steps(app) {
      const program = { name: "game.exe", mimeType: "text/plain", buffer: Buffer.from("MZ") };
      await chooseSubmissionFiles(app, [...SUBMISSION_FILES, program]);
      await app.getText("assessments:draft.limits").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "assessment-queued",
    path: OPEN_ASSESSMENT_PATH,
    async steps(app) {
      await chooseSubmissionFiles(app);
      await app.setOffline(true);
      await app.getButton("assessments:submit").click();
      await app.getText("assessments:unsent.title").waitFor();
    },
  },
  {
    name: "assessment-submitted",
    path: buildAssessmentPath("upcoming", (item) => item.submission),
  },
  { name: "assessment-comment", path: buildAssessmentPath("past", (item) => item.submission) },
  { name: "assessment-overdue", login: NEW_STUDENT, path: buildAssessmentPath("past") },
  { name: "clubs", path: "/student/school?section=clubs" },
  { name: "club-apply", path: buildClubPath(isOpen) },
  { name: "club-accepted", path: buildClubPath((club) => club.application?.status === "accepted") },
  { name: "club-full", path: buildClubPath(isFull) },
];

const staffScreens = [
  { name: "staff-notices", path: "/staff/notices" },
  { name: "staff-notice", path: buildItemPath("/staff/notices", "/notices") },
  {
    name: "staff-notice-menu",
    path: buildItemPath("/staff/notices", "/notices"),
    steps: (app) => app.getButton("common:more").click(),
  },
  {
    name: "staff-notice-edit",
    path: buildItemPath("/staff/notices", "/notices", Boolean, "/edit"),
  },
  {
    name: "staff-audience",
    path: "/staff/notices/new",
    arrange: (app) => app.stubApi("/staff/audience-classes", { items: LARGE_SCHOOL_CLASSES }),
    async steps(app, page) {
      await app.getButton("notices:audience.label").click();
      await page.getByRole("checkbox").last().click();
    },
  },
  { name: "staff-assessments", path: "/staff/assessments" },
  { name: "staff-assessment", path: REVIEW_PATH },
  {
    name: "staff-assessment-long",
    path: `/staff/assessments/${MISSING_ID}`,
    async arrange(app) {
      const { items } = await app.api.get("/staff/assessments");
      const counts = { submittedCount: 512, lateCount: 128, missingCount: 260 };
      const title = Array(3).fill(items[0].title).join(", ");
      const student = { id: MISSING_ID, displayName: LONG_NAME, grade: 2, className: "10" };
      const path = `/staff/assessments/${MISSING_ID}`;
      await app.stubApi(path, { ...items[0], ...counts, id: MISSING_ID, title });
      await app.stubApi(`${path}/students*`, { items: [{ student, submission: null }] });
    },
  },
  {
    name: "staff-submission",
    path: REVIEW_PATH,
    async steps(app) {
      await app.getButton("assessments:comment.badge").click();
      await app.getButton("assessments:comment.save").waitFor();
    },
  },
  {
    name: "staff-assessment-invalid",
    path: "/staff/assessments/new",
    steps: (app) => app.getButton("assessments:editor.create").click(),
  },
  { name: "staff-clubs", path: "/staff/clubs" },
  {
    name: "staff-club",
    path: buildItemPath("/staff/clubs", "/staff/clubs", (club) => club.pendingCount > 3),
  },
  { name: "staff-club-full", path: buildItemPath("/staff/clubs", "/staff/clubs", isFull) },
  { name: "staff-club-offline", path: "/staff/clubs/new", steps: (app) => app.setOffline(true) },
];

export const screens = [
  ...studentScreens.map((screen) => ({ login: "student", ...screen })),
  ...staffScreens.map((screen) => ({ login: "teacher", ...screen })),
];
