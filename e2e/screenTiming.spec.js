import { test } from "./support/fixtures";

const SAMPLE_COUNT = 3;
const PATHS_BY_LOGIN = {
  student: [
    "/student/home",
    "/student/timetable",
    "/student/lunch",
    "/student/study",
    "/student/subject?subject=생명과학",
    "/student/bookmarks",
    "/student/wrong-answers",
    "/student/weak-standards",
    "/student/review",
    "/student/tutor",
    "/student/focus",
    "/student/school",
  ],
  teacher: ["/staff/notices", "/staff/assessments", "/staff/calendar", "/staff/accounts"],
};

/** Runs in the page. Resolves to the milliseconds from navigation to the last change on screen. */
function measureNavigation(path) {
  const QUIET_PERIOD_MS = 1000;
  return new Promise((resolve) => {
    const startTime = performance.now();
    let timer;
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, QUIET_PERIOD_MS, performance.now() - startTime);
    }).observe(document.body, { childList: true, subtree: true });
    globalThis.bellnoteDev.router.push(path);
  });
}

test.use({ language: "ko" });

for (const [login, paths] of Object.entries(PATHS_BY_LOGIN)) {
  for (const path of paths) {
    test(path, async ({ app, page }) => {
      await app.signIn(login);
      const durations = [];
      while (durations.length < SAMPLE_COUNT) {
        await app.open("/settings");
        durations.push(await page.evaluate(measureNavigation, path));
      }
      console.log(path, ...durations.map((duration) => `${Math.round(duration)} ms`));
    });
  }
}
