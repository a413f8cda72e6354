import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../../../testing/actions";
import { buildAccount, buildCredential } from "../../../testing/accountFactories";
import { mockApi, renderScreen, setOnline, STAFF_MEMBER } from "../../../testing/render";
import { AccountList } from "./AccountList";
import { AccountScreen } from "./AccountScreen";
import { AddAccountsScreen } from "./AddAccountsScreen";
import { ReissueScreen } from "./ReissueScreen";

const renderAsStaff = (element) => renderScreen(element, { user: STAFF_MEMBER });

async function renderAccount(overrides) {
  const account = buildAccount({ log: [], ...overrides });
  mockApi.onGet(`/accounts/${account.id}`).reply(200, account);
  await renderAsStaff(<AccountScreen id={account.id} />);
  await screen.findByText(account.loginId);
}

test("choosing a class requests its students", async () => {
  const counts = { studentCount: 1, signedInCount: 0 };
  const classes = [{ grade: 2, className: "3", ...counts }];
  mockApi.onGet("/accounts/summary").reply(200, { ...counts, classes });
  mockApi.onGet("/accounts").reply(200, { items: [buildAccount()], nextCursor: null });
  await renderAsStaff(<AccountList />);
  await screen.findByText("Not signed in");

  await pressButton("All classes");
  fireEvent.press(screen.getByRole("radio", { name: /0 of 1 signed in/ }));

  await waitFor(() =>
    expect(mockApi.history.get.at(-1).params).toMatchObject({ grade: 2, className: "3" }),
  );
});

test("a school without students is offered the import instead of a search", async () => {
  mockApi.onGet("/accounts/summary").reply(200, { studentCount: 0, signedInCount: 0, classes: [] });
  mockApi.onGet("/accounts").reply(200, { items: [], nextCursor: null });

  await renderAsStaff(<AccountList />);

  await screen.findByRole("button", { name: "Import a student list" });
  await waitFor(() => expect(screen.queryByLabelText("Search name or ID")).toBeNull());
});

test("a confirmed reset shows the new password", async () => {
  await renderAccount();
  mockApi.onPost("/accounts/password-resets").reply(200, { items: [buildCredential()] });

  await pressButton("Reset password");
  await pressButton("Reset");

  expect(await screen.findByText("w7hc42xpa4")).toBeOnTheScreen();
});

test("a reset is disabled offline", async () => {
  await renderAccount();

  await setOnline(false);

  expect(screen.getByRole("button", { name: "Reset password" })).toBeDisabled();
});

test("staff cannot deactivate their own account", async () => {
  await renderAccount({ id: STAFF_MEMBER.id, role: "staff" });

  expect(screen.queryByRole("button", { name: "Deactivate account" })).toBeNull();
});

test("a taken login ID is shown in the form, which keeps its values", async () => {
  await renderAsStaff(<AddAccountsScreen />);
  mockApi.onPost("/accounts/staff").reply(409, { code: "login_id_taken" });
  await pressButton(/Add a colleague/);
  fireEvent.changeText(screen.getByLabelText("Name"), "Sujin Lee");
  fireEvent.changeText(screen.getByLabelText("Login ID"), "sujin");

  await pressButton("Create account");

  expect(await screen.findByText("This login ID is already in use.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Sujin Lee")).toBeOnTheScreen();
});

describe("the department of a new student", () => {
  async function enterStudent(className) {
    const items = [
      { grade: 1, className: "1", department: "Baking" },
      { grade: 1, className: "1", department: "Cooking" },
      { grade: 1, className: "2", department: null },
    ];
    mockApi.onGet(`/schools/${STAFF_MEMBER.schoolId}/classes`).reply(200, { items });
    await renderAsStaff(<AddAccountsScreen />);
    await pressButton(/Add one student/);
    fireEvent.changeText(screen.getByLabelText("Name"), "Zoe Han");
    fireEvent.changeText(screen.getByLabelText("Grade"), "1");
    fireEvent.changeText(screen.getByLabelText("Class"), className);
  }

  test("is chosen from those that share the class name", async () => {
    await enterStudent("1");
    mockApi.onPost().reply(201, buildCredential());

    fireEvent.press(await screen.findByRole("radio", { name: "Cooking" }));
    await pressButton("Create account");

    await screen.findByText("w7hc42xpa4");
    expect(JSON.parse(mockApi.history.post[0].data).department).toBe("Cooking");
  });

  test("is not asked for a class that needs none", async () => {
    await enterStudent("2");

    await waitFor(() => expect(screen.queryByLabelText(/Department/)).toBeNull());
  });

  test("is typed for a class without a timetable", async () => {
    await enterStudent("3");

    expect(screen.getByLabelText("Department (optional)")).toBeOnTheScreen();
  });
});

test("reissuing resets the waiting students of every page", async () => {
  mockApi.onGet("/accounts").reply(({ params }) => {
    const nextCursor = params.cursor ? null : "second";
    return [200, { items: [buildAccount({ id: params.cursor ?? "first" })], nextCursor }];
  });
  mockApi.onPost("/accounts/password-resets").reply(200, { items: [buildCredential()] });
  await renderAsStaff(<ReissueScreen grade="2" className="3" />);

  await pressButton("Issue 2 new passwords");

  await screen.findByText("w7hc42xpa4");
  expect(JSON.parse(mockApi.history.post[0].data)).toEqual({ accountIds: ["first", "second"] });
});
