import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../../../testing/actions";
import { buildAccount, buildCredential } from "../../../testing/accountFactories";
import { mockApi, renderScreen, STAFF_MEMBER } from "../../../testing/render";
import { RosterImportScreen } from "./RosterImportScreen";

const BATCH_PATH = "/accounts/roster/batches";

function buildRows(count) {
  return Array.from({ length: count }, (_, index) => ({
    displayName: `Student ${index}`,
    grade: 1,
    className: "1",
    action: "create",
    accountId: null,
    candidateIds: [],
  }));
}

function createAccounts({ data }) {
  const credentials = JSON.parse(data).rows.map(({ displayName }) =>
    buildCredential({ id: displayName, displayName }),
  );
  return [200, { credentials }];
}

const getSentBatches = () =>
  mockApi.history.post.filter(({ url }) => url === BATCH_PATH).map(({ data }) => JSON.parse(data));

async function openPreview(preview, status = 200) {
  const view = await renderScreen(<RosterImportScreen />, { user: STAFF_MEMBER });
  const defaults = { academicYear: 2027, academicYearOptions: [2026, 2027], rows: [] };
  const body = { ...defaults, errors: [], accounts: [], leaverIds: [], ...preview };
  mockApi.onPost("/accounts/roster/text-preview").reply(status, body);
  fireEvent.changeText(screen.getByLabelText("Or paste a list"), "10101 Student 0");
  await pressButton("Preview");
  return view;
}

test("a refused list keeps the pasted text and shows the reason", async () => {
  await openPreview({ code: "roster_empty" }, 422);

  expect(await screen.findByText(/No students were found/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("10101 Student 0")).toBeOnTheScreen();
});

test("the preview names the row and the reason of an error", async () => {
  await openPreview({ errors: [{ rowNumber: 7, code: "missing_class", text: "Zoe Han" }] });

  expect(await screen.findByText("Add the grade and class")).toBeOnTheScreen();
  expect(screen.getByText("Row 7 · Zoe Han")).toBeOnTheScreen();
});

test("1,000 students are sent in batches of 50", async () => {
  await openPreview({ rows: buildRows(1000) });
  mockApi.onPost(BATCH_PATH).reply(createAccounts);

  await pressButton("Apply to 1000 students");

  expect(await screen.findByText("1000 slips ready")).toBeOnTheScreen();
  expect(getSentBatches().map(({ rows }) => rows.length)).toEqual(Array(20).fill(50));
});

test("an interrupted import continues at the failed batch and keeps its passwords", async () => {
  await openPreview({ rows: buildRows(60) });
  mockApi.onPost(BATCH_PATH).replyOnce(createAccounts);
  mockApi.onPost(BATCH_PATH).networkErrorOnce();
  mockApi.onPost(BATCH_PATH).replyOnce(createAccounts);
  await pressButton("Apply to 60 students");

  await pressButton("Continue");

  expect(await screen.findByText("60 slips ready")).toBeOnTheScreen();
  expect(getSentBatches().map(({ rows }) => rows.length)).toEqual([50, 10, 10]);
});

test("passwords lost with a response are repaired by a reset", async () => {
  await openPreview({ rows: buildRows(1) });
  mockApi.onPost(BATCH_PATH).reply(200, { credentials: [], existingAccounts: [buildAccount()] });
  mockApi.onPost("/accounts/password-resets").reply(200, { items: [buildCredential()] });
  await pressButton("Apply to 1 student");

  await pressButton("Issue new passwords");

  expect(await screen.findByText("w7hc42xpa4")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Issue new passwords" })).toBeNull();
});

test("the account chosen for a namesake is the one that moves", async () => {
  const accounts = [buildAccount(), buildAccount({ id: "account-2", className: "4" })];
  const row = { ...buildRows(1)[0], action: "choose", candidateIds: ["account-1", "account-2"] };
  await openPreview({ rows: [row], accounts });
  mockApi.onPost(BATCH_PATH).reply(200, { updatedCount: 1 });

  await pressButton("Check 1 student");
  fireEvent.press(screen.getAllByRole("radio", { name: /Chloe Bae/ })[1]);
  await pressButton("Apply to 1 student");

  await screen.findByText("1 changed");
  expect(getSentBatches()[0].rows[0].accountId).toBe("account-2");
});

describe("a row that shares only its name with last year's account", () => {
  async function openNameMatches() {
    const accounts = ["Chloe Bae", "Ethan Choi"].map((name) =>
      buildAccount({ id: name, displayName: name }),
    );
    const rows = accounts.map(({ id, displayName }) => ({
      ...buildRows(1)[0],
      displayName,
      action: "choose",
      candidateIds: [id],
      suggestedAccountId: id,
    }));
    await openPreview({ rows, accounts });
    mockApi.onPost(BATCH_PATH).reply(200, {});
    await pressButton("Check 2 matching names");
  }

  async function applyNameMatches() {
    await pressButton("Done");
    await pressButton("Apply to 2 students");
    await screen.findByText("The list is applied");
    return getSentBatches()[0].rows.map((row) => [row.displayName, row.accountId]);
  }

  test("gets a new account unless it is selected", async () => {
    await openNameMatches();

    expect(await applyNameMatches()).toEqual([
      ["Chloe Bae", null],
      ["Ethan Choi", null],
    ]);
  });

  test("is a checked checkbox after all are selected", async () => {
    await openNameMatches();

    fireEvent.press(screen.getByRole("checkbox", { name: /Select all 2/ }));

    expect(screen.getByRole("checkbox", { name: /Ethan Choi/ })).toBeChecked();
  });

  test("can be searched for and excluded after all are selected", async () => {
    await openNameMatches();

    fireEvent.press(screen.getByRole("checkbox", { name: /Select all 2/ }));
    fireEvent.changeText(screen.getByLabelText("Search by name"), "ethan");
    fireEvent.press(screen.getByRole("checkbox", { name: /Ethan Choi/ }));

    expect(await applyNameMatches()).toEqual([
      ["Chloe Bae", "Chloe Bae"],
      ["Ethan Choi", null],
    ]);
  });
});

test("leavers are deactivated only after the switch is turned on", async () => {
  await openPreview({ accounts: [buildAccount()], leaverIds: ["account-1"] });
  mockApi.onPut("/accounts/activation").reply(204);
  expect(await screen.findByRole("button", { name: "Nothing to change" })).toBeDisabled();

  fireEvent.press(screen.getByRole("switch"));
  await pressButton("Apply to 1 student");

  expect(await screen.findByText("1 deactivated")).toBeOnTheScreen();
});

test("passwords reach the printer and not the phone's storage", async () => {
  const { adapters } = await openPreview({ rows: buildRows(1) });
  mockApi.onPost(BATCH_PATH).reply(createAccounts);
  await pressButton("Apply to 1 student");

  await pressButton("Print slips");

  await waitFor(() =>
    expect(adapters.printer.printHtml).toHaveBeenCalledWith(expect.stringContaining("w7hc42xpa4")),
  );
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain("w7hc42xpa4");
});

test("the shared spreadsheet is deleted when the screen closes", async () => {
  const { adapters } = await openPreview({ rows: buildRows(1) });
  mockApi.onPost(BATCH_PATH).reply(createAccounts);
  mockApi.onPost("/accounts/spreadsheet").reply(200, new ArrayBuffer(1));
  await pressButton("Apply to 1 student");
  await pressButton("Excel");
  await waitFor(() => expect(adapters.files.shareContent).toHaveBeenCalled());

  screen.unmount();

  expect(adapters.files.deleteTemporaryFiles).toHaveBeenCalled();
});
