import { fireEvent, screen } from "@testing-library/react-native";

import {
  mockApi,
  renderScreen,
  SCHOOL_STUDENT,
  setOnline,
  STAFF_MEMBER,
} from "../../../testing/render";
import { ClubScreen } from "./ClubScreen";
import { StaffClubScreen } from "./StaffClubScreen";

const NOW = new Date("2027-03-17T01:00:00Z");
const CLUB = {
  id: "ba5e",
  name: "Band",
  description: "",
  capacity: 2,
  acceptedCount: 1,
  deadline: "2027-03-20T00:00:00Z",
  audience: [],
  application: null,
};

async function renderClub(overrides) {
  mockApi.onGet("/clubs/ba5e").reply(200, { ...CLUB, ...overrides });
  await renderScreen(<ClubScreen id="ba5e" />, { user: SCHOOL_STUDENT, now: NOW });
  await screen.findByText("Band");
}

function applyToClub() {
  fireEvent.changeText(screen.getByLabelText("Your application"), "I play bass.");
  fireEvent.press(screen.getByRole("button", { name: "Apply" }));
}

test("shows the server's reason for a refusal and keeps the typed text", async () => {
  mockApi.onPost("/clubs/ba5e/application").reply(409, { code: "club_full" });
  await renderClub();

  applyToClub();

  expect(await screen.findByText("This club is full.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("I play bass.")).toBeOnTheScreen();
});

test("says that an application made offline is not sent yet", async () => {
  await renderClub();
  await setOnline(false);

  applyToClub();

  expect(await screen.findByText("Not sent yet")).toBeOnTheScreen();
});

test.each([
  [{ acceptedCount: 2 }, "This club is full."],
  [{ deadline: "2027-03-16T00:00:00Z" }, "The application deadline has passed."],
  [{ application: { status: "rejected", note: "Hello" } }, "Not accepted"],
])("has no Apply form for %j", async (overrides, expectedText) => {
  await renderClub(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Apply" })).toBeNull();
});

test("tells a teacher when a colleague took the last place first", async () => {
  const application = { id: "1", clubId: "ba5e", status: "pending", createdAt: NOW.toISOString() };
  const items = [{ student: { displayName: "Noah" }, application }];
  mockApi.onGet("/staff/clubs/ba5e").reply(200, { ...CLUB, pendingCount: 1, rejectedCount: 0 });
  mockApi.onGet("/staff/clubs/ba5e/applications").reply(200, { items, nextCursor: null });
  mockApi.onPut("/staff/clubs/ba5e/applications/1").reply(409, { code: "club_full" });
  await renderScreen(<StaffClubScreen id="ba5e" />, { user: STAFF_MEMBER, now: NOW });

  fireEvent.press(await screen.findByRole("button", { name: "Accept, Noah" }));

  expect(await screen.findByText("This club is full.")).toBeOnTheScreen();
});
