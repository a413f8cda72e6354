const CHOSEN_APPS = { permissionStatus: "granted", selectedAppIds: ["Games", "Videos"] };
const NEW_STUDENT = { kind: "personal" };

function createFocusScreen(name, lockState, options) {
  return {
    name,
    login: "student",
    path: "/student/focus",
    arrange: (app) =>
      app.page.evaluate(
        (state) =>
          localStorage.setItem("bellnote.dev.focusLock", JSON.stringify({ state, version: 0 })),
        lockState,
      ),
    ...options,
  };
}

async function startSession(app) {
  await app.getButton("focus:start").click();
  await app.getButton("focus:endEarly").waitFor();
}

export const screens = [
  createFocusScreen("ready", CHOSEN_APPS),
  createFocusScreen("permission-not-asked", {}, { login: NEW_STUDENT }),
  createFocusScreen("permission-denied", { permissionStatus: "denied" }),
  createFocusScreen("unavailable", { permissionStatus: "unavailable" }),
  createFocusScreen("no-apps", { permissionStatus: "granted" }, { login: NEW_STUDENT }),
  createFocusScreen("app-picker", CHOSEN_APPS, {
    steps: (app) => app.getButton("focus:apps.title").click(),
  }),
  createFocusScreen("history", CHOSEN_APPS, {
    steps: (app) => app.getText("focus:states.abandoned").first().scrollIntoViewIfNeeded(),
  }),
  createFocusScreen("running", CHOSEN_APPS, { login: NEW_STUDENT, steps: startSession }),
  createFocusScreen("end-early", CHOSEN_APPS, {
    login: NEW_STUDENT,
    async steps(app) {
      await startSession(app);
      await app.getButton("focus:endEarly").click();
    },
  }),
  {
    name: "reminders",
    login: "student",
    path: "/settings/notifications",
    steps: (app) => app.getField("reminders:morningSummary.label").click(),
  },
];
