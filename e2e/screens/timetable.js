import { addElective, MANUAL_STUDENT, setClockToSeededDay } from "../support/schoolDaySteps";

const TIMETABLE = { login: "student", clock: "10:05", path: "/student/timetable" };
const SEEDED_WEEK_COUNT = 9;

function getPeriodControl(app, period, role = "button") {
  const name = `${app.t("timetable:period", { period })},`;
  return app.page.getByRole(role, { name }).filter({ visible: true });
}

/** The day list is the default with large text, so the view is chosen only where it differs. */
async function showView(app, buttonKey) {
  await getPeriodControl(app, 1).first().waitFor();
  if (await app.getButton(buttonKey).isVisible()) {
    await app.getButton(buttonKey).click();
  }
}

export const screens = [
  { name: "week", ...TIMETABLE },
  {
    name: "class-view",
    ...TIMETABLE,
    steps: (app, page) => page.getByRole("radio", { name: app.t("timetable:views.class") }).click(),
  },
  { name: "day-list", ...TIMETABLE, steps: (app) => showView(app, "timetable:showDayList") },
  {
    name: "exam-week",
    ...TIMETABLE,
    arrange: (app) => setClockToSeededDay(app, (day) => day.status.kind === "exam", "09:20"),
  },
  {
    name: "unpublished",
    ...TIMETABLE,
    steps: (app) =>
      app.getButton("timetable:nextWeek").click({ clickCount: SEEDED_WEEK_COUNT + 1, delay: 50 }),
  },
  { name: "cell-sheet", ...TIMETABLE, steps: (app) => getPeriodControl(app, 4).first().click() },
  {
    name: "exam-day-sheet",
    ...TIMETABLE,
    steps: async (app, page) => {
      await showView(app, "timetable:showDayList");
      await app.getButton("timetable:dayStatus.open").click();
      await page.getByRole("radio", { name: app.t("timetable:dayStatus.kinds.exam") }).click();
    },
  },
  { name: "electives", ...TIMETABLE, path: "/student/electives" },
  {
    name: "elective-sheet",
    ...TIMETABLE,
    path: "/student/electives",
    steps: (app) => app.getButton("timetable:electives.add").click(),
  },
  { name: "setup", ...TIMETABLE, login: MANUAL_STUDENT },
  {
    name: "manual-editor",
    login: MANUAL_STUDENT,
    path: "/student/electives",
    steps: async (app) => {
      await addElective(app, app.language === "ko" ? "수학" : "Maths");
      await getPeriodControl(app, 1, "checkbox").first().click();
      await getPeriodControl(app, 3, "checkbox").last().click();
    },
  },
  { name: "bell-times", login: "student", path: "/settings/bell-times" },
  {
    name: "bell-times-overlap",
    login: "student",
    path: "/settings/bell-times",
    steps: async (app, page) => {
      await page.getByRole("radio", { name: app.t("timetable:bells.modes.periods") }).click();
      await app.getButton("timetable:period", { period: 2 }).click();
      await app.getButton("timetable:bells.start").click();
      await app.getField("timetable:bells.start").fill("09:20");
      await app.getButton("timetable:bells.start").click();
    },
  },
];
