import { API_URL } from "../support/environment";
import { buildRosterCsv, chooseRosterFile } from "../support/rosters";
import { stubDepartments } from "../support/departments";

const LIST_PATH = "/staff/accounts";
const ADD_PATH = "/staff/accounts/new";
const IMPORT_PATH = "/staff/accounts/import";

// Other tests add students to the seeded school, but give them no student number.
async function fetchSeededAccounts(app) {
  const { items } = await app.api.get("/accounts?limit=200");
  return items.filter((account) => account.studentNumber !== null);
}

// Writes are stubbed, so that the seeded school stays the same for every other screen.
async function stubCredentials(app, path, buildBody) {
  const items = await fetchSeededAccounts(app);
  const credentials = items.map((account, index) => ({
    account: { ...account, loginId: `km${427356 + index * 1111}` },
    temporaryPassword: `w7hc${index + 20}kpa4`,
  }));
  await app.stubApi(path, buildBody(credentials));
}

async function getAccountPath(app) {
  const items = await fetchSeededAccounts(app);
  return `${LIST_PATH}/${items[1].id}`;
}

async function previewChangedRoster(app) {
  const items = await fetchSeededAccounts(app);
  const names = items.map((account) => account.displayName);
  const newName = app.language === "ko" ? "한소율" : "Zoe Han";
  const lines = [
    ...names.slice(0, 5).map((name, index) => `3020${index + 1} ${name}`),
    `30507 ${names[1]}`,
    `10101 ${newName}`,
    newName,
  ];
  await app.getField("accounts:import.paste").fill(lines.join("\n"));
  await app.getButton("accounts:import.preview").click();
  await app.getText("accounts:preview.yearLabel").waitFor();
}

async function startImport(app) {
  await chooseRosterFile(app, buildRosterCsv(12));
  await app.getButton("accounts:preview.submit", { count: 12 }).click();
}

const accountScreens = [
  { name: "list", path: LIST_PATH },
  {
    name: "list-empty",
    path: LIST_PATH,
    async arrange(app) {
      await app.stubApi("/accounts?*", { items: [], nextCursor: null });
      await app.stubApi("/accounts/summary", { studentCount: 0, signedInCount: 0, classes: [] });
    },
  },
  {
    name: "class-filter",
    path: LIST_PATH,
    steps: (app) => app.getButton("accounts:filters.allClasses").click(),
  },
  { name: "detail", path: getAccountPath },
  {
    name: "detail-reset",
    path: getAccountPath,
    async steps(app, page) {
      await stubCredentials(app, "/accounts/password-resets", (items) => ({ items: [items[1]] }));
      await app.getButton("accounts:reset.action").click();
      await page
        .getByRole("button", { name: app.t("accounts:reset.confirm"), exact: true })
        .click();
      await app.getText("accounts:slips.shownOnce").waitFor();
    },
  },
  { name: "add", path: ADD_PATH },
  {
    name: "add-student",
    path: ADD_PATH,
    async steps(app) {
      await app.getButton("accounts:add.student").click();
      await app.getField("accounts:fields.grade").fill("9");
      await app.getButton("accounts:add.submit").click();
    },
  },
  {
    name: "add-student-department",
    path: ADD_PATH,
    arrange: (app) => stubDepartments(app, { grade: 2, className: "3" }),
    async steps(app) {
      await app.getButton("accounts:add.student").click();
      await app.getField("accounts:fields.grade").fill("2");
      await app.getField("accounts:fields.className").fill("3");
      await app.getField("accounts:fields.department").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "add-staff",
    path: ADD_PATH,
    steps: (app) => app.getButton("accounts:add.staff").click(),
  },
  { name: "import", path: IMPORT_PATH },
  { name: "import-preview", path: IMPORT_PATH, steps: previewChangedRoster },
  {
    name: "import-choice",
    path: IMPORT_PATH,
    async steps(app) {
      await previewChangedRoster(app);
      await app.getButton("accounts:preview.decide", { count: 2 }).click();
    },
  },
  {
    name: "import-name-matches",
    path: IMPORT_PATH,
    async steps(app, page) {
      await previewChangedRoster(app);
      await app.getButton("accounts:preview.decide", { count: 2 }).click();
      await page.getByRole("radio", { name: app.t("accounts:choice.new") }).click();
      await page.getByRole("radio", { name: app.t("accounts:choice.skip") }).click();
      await app.getButton("accounts:preview.reviewNames", { count: 4 }).click();
      await page.getByRole("checkbox").nth(1).click();
    },
  },
  {
    name: "import-progress",
    path: IMPORT_PATH,
    async steps(app, page) {
      const batchUrl = `${API_URL}/accounts/roster/batches`;
      await page.route(batchUrl, () => {});
      await page.route(batchUrl, (route) => route.fulfill({ json: {} }), { times: 1 });
      await chooseRosterFile(app, buildRosterCsv(120));
      await app.getButton("accounts:preview.submit", { count: 120 }).click();
      await app.getText("accounts:run.progress", { completedCount: 50, totalCount: 120 }).waitFor();
    },
  },
  {
    name: "import-stopped",
    path: IMPORT_PATH,
    async steps(app) {
      await app.stubApi("/accounts/roster/batches", { code: "service_unavailable" }, 503);
      await startImport(app);
      await app.getButton("accounts:run.resume").waitFor();
    },
  },
  {
    name: "import-done",
    path: IMPORT_PATH,
    async steps(app) {
      await stubCredentials(app, "/accounts/roster/batches", (credentials) => ({ credentials }));
      await startImport(app);
      await app.getButton("accounts:slips.print").waitFor();
    },
  },
  { name: "reissue", path: "/staff/accounts/reissue" },
];

export const screens = accountScreens.map((screen) => ({ login: "teacher", ...screen }));
