const CALENDAR_PATH = "/staff/calendar";
const TIMETABLE_PATH = "/staff/calendar/timetable";
const IMPORT_PATH = "/staff/calendar/import";
const SAMPLE_FILE = { name: "neis.csv", mimeType: "text/csv", buffer: Buffer.from("a,b") };

function createScreen(name, path, options) {
  return { name, path, login: "teacher", clock: "10:05", ...options };
}

function chooseOption(app, key, values) {
  return app.page
    .getByRole("radio", { name: app.t(key, values), exact: true })
    .last()
    .click();
}

async function openNewStatus(app, kind) {
  await app.getButton("calendar:status.add").click();
  await chooseOption(app, `calendar:kinds.${kind}`);
}

async function openMenu(app) {
  await app.getButton("calendar:menu.titles.lunch").click();
  await app.getButton("calendar:menu.addDish").waitFor();
}

function createImportScreen(name, body, status) {
  return createScreen(name, IMPORT_PATH, {
    arrange: (app) => app.stubApi("/calendar/imports", body, status),
    async steps(app) {
      await app.chooseFiles(app.getButton("calendar:import.choose"), SAMPLE_FILE);
      await app.getButton("calendar:import.chooseAnother").waitFor();
    },
  });
}

export const screens = [
  createScreen("month", CALENDAR_PATH),
  createScreen("month-error", CALENDAR_PATH, {
    arrange: (app) => app.stubApi("/calendar/days*", { code: "internal_error" }, 500),
    steps: (app) => app.getButton("common:retry").scrollIntoViewIfNeeded(),
  }),
  createScreen("new-cancellation", CALENDAR_PATH, {
    async steps(app) {
      await openNewStatus(app, "cancelledPeriods");
      await chooseOption(app, "calendar:status.levels.class");
      await chooseOption(app, "onboarding:class.grade", { grade: 2 });
      await chooseOption(app, "onboarding:class.name", { className: "3" });
      await app.page
        .getByRole("checkbox", { name: app.t("timetable:period", { period: 6 }) })
        .click();
    },
  }),
  createScreen("new-holiday-offline", CALENDAR_PATH, {
    async steps(app) {
      await openNewStatus(app, "holiday");
      await app.setOffline(true);
    },
  }),
  createScreen("edit-exam", CALENDAR_PATH, {
    async steps(app, page) {
      const examName = /중간고사|Midterms/;
      const examDate = page.getByRole("radio", { name: examName }).first();
      await app.getButton("calendar:status.add").waitFor();
      if (!(await examDate.isVisible())) await app.getButton("calendar:nextMonth").click();
      await examDate.click();
      await page.getByRole("button", { name: examName }).click();
    },
  }),
  createScreen("bells", "/staff/calendar/bells"),
  createScreen("timetable", TIMETABLE_PATH),
  createScreen("timetable-empty", TIMETABLE_PATH, {
    arrange: (app) => app.stubApi("/calendar/classes", { items: [], gradeCount: 3 }),
  }),
  createScreen("timetable-class", TIMETABLE_PATH, {
    steps: (app) => app.getButton("calendar:timetable.chooseClass").click(),
  }),
  createScreen("lesson", TIMETABLE_PATH, {
    async steps(app) {
      await app.getButton("timetable:period", { period: 2 }).first().click();
      await app.getField("calendar:lesson.weekly").click();
    },
  }),
  createScreen("menu", CALENDAR_PATH, { steps: openMenu }),
  createScreen("menu-empty", CALENDAR_PATH, {
    async steps(app) {
      await openMenu(app);
      await chooseOption(app, "meals:types.breakfast");
    },
  }),
  createScreen("dish", CALENDAR_PATH, {
    async steps(app) {
      await openMenu(app);
      await app.getButton("meals:allergens.2").first().click();
    },
  }),
  createScreen("import", IMPORT_PATH),
  createImportScreen("import-done", {
    kind: "timetable",
    rowCount: 840,
    savedCount: 840,
    removedCount: 0,
    skippedCount: 0,
    expectedRowCount: null,
  }),
  createImportScreen(
    "import-refused",
    {
      code: "school_file_refused",
      details: { reason: "invalid_value", rowNumber: 14, column: "시간표일자" },
    },
    422,
  ),
];
