import { act, fireEvent, screen } from "@testing-library/react-native";

import HomeScreen from "../../../app/student/(tabs)/home";
import {
  mockApi,
  PERSONAL_STUDENT,
  renderScreen,
  SCHOOL_STUDENT,
  setOnline,
} from "../../../testing/render";
import { mockSchoolDays, WEDNESDAY_MORNING } from "../../../testing/schoolDayApi";
import { createDayStatus, WEDNESDAY } from "../../../testing/schoolDayFactories";
import * as dayProgress from "../../domain/dayProgress";
import { createOverride } from "../../domain/timetablePlan";

const MINUTE_MS = 60_000;
const LUNCH = { type: "lunch", kcal: 700, items: [{ name: "Fish cake soup", allergens: [5, 6] }] };

function renderHome(options) {
  return renderScreen(<HomeScreen />, { user: SCHOOL_STUDENT, now: WEDNESDAY_MORNING, ...options });
}

function findHeading(name) {
  return screen.findByRole("heading", { name });
}

function advanceMinutes(minuteCount) {
  return act(() => jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS));
}

test("shows the current period with its countdown and the next class", async () => {
  mockSchoolDays();

  await renderHome();

  expect(await findHeading("Algebra")).toBeOnTheScreen();
  expect(screen.getByText("25 min")).toBeOnTheScreen();
  expect(screen.getByText(/Period 3 English/)).toBeOnTheScreen();
});

test("changes to the break when the bell rings", async () => {
  mockSchoolDays();
  await renderHome();
  await findHeading("Algebra");

  await advanceMinutes(25);

  expect(screen.getByRole("heading", { name: "Break" })).toBeOnTheScreen();
});

test("a countdown tick does not re-render the rest of Home", async () => {
  mockSchoolDays();
  await renderHome();
  await findHeading("Algebra");
  await advanceMinutes(1);
  const progressSpy = jest.spyOn(dayProgress, "getDayProgress");

  await advanceMinutes(1);

  expect(screen.getByText("23 min")).toBeOnTheScreen();
  expect(progressSpy).not.toHaveBeenCalled();
});

test("moves to the new date at midnight", async () => {
  mockSchoolDays();
  await renderHome({ now: new Date(2027, 2, 17, 23, 59) });
  await findHeading("School's over");

  await advanceMinutes(1);

  expect(screen.getByRole("heading", { name: "Thursday, Mar 18" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Before school" })).toBeOnTheScreen();
});

test("catches up after a return from the background", async () => {
  mockSchoolDays();
  const { adapters } = await renderHome();
  await findHeading("Algebra");

  await act(async () => adapters.clock.setNow(new Date(2027, 2, 17, 12, 45)));

  expect(screen.getByRole("heading", { name: "Lunch time" })).toBeOnTheScreen();
});

test("previews Monday on a weekend", async () => {
  mockSchoolDays();

  await renderHome({ now: new Date(2027, 2, 20, 10, 5) });

  expect(await screen.findByText("Next · Mon, Mar 22")).toBeOnTheScreen();
});

test("links to Lunch on a weekend that has no menu ahead", async () => {
  mockSchoolDays();

  await renderHome({ now: new Date(2027, 2, 20, 10, 5) });

  expect(await screen.findByRole("button", { name: "This week" })).toBeOnTheScreen();
});

test("labels an exam day", async () => {
  mockSchoolDays({ dayFields: { [WEDNESDAY]: { status: createDayStatus({ kind: "exam" }) } } });

  await renderHome();

  expect(await screen.findByText("Exam schedule")).toBeOnTheScreen();
});

test("asks for a timetable when nothing is set up", async () => {
  mockSchoolDays({ plan: { hasClassTimetable: false } });

  await renderHome({ user: PERSONAL_STUDENT });

  expect(await screen.findByText("Set up your timetable")).toBeOnTheScreen();
});

test("warns about a matching dish", async () => {
  mockSchoolDays({ dayFields: { [WEDNESDAY]: { meals: [LUNCH] } }, allergenCodes: [5] });

  await renderHome();

  expect(
    await screen.findByLabelText(/^Soybean allergy warning. Fish cake soup/),
  ).toBeOnTheScreen();
});

test("says so when the menu is shown without the student's allergies", async () => {
  mockSchoolDays({ dayFields: { [WEDNESDAY]: { meals: [LUNCH] } } });
  mockApi.onGet("/allergies").networkError();

  await renderHome();

  expect(await screen.findByText(/Your allergies couldn't be loaded/)).toBeOnTheScreen();
});

test("lists every dish of a long menu while the allergies are unknown", async () => {
  const items = Array.from({ length: 9 }, (_, index) => ({ name: `Dish ${index}`, allergens: [] }));
  mockSchoolDays({ dayFields: { [WEDNESDAY]: { meals: [{ ...LUNCH, items }] } } });
  mockApi.onGet("/allergies").networkError();

  await renderHome();

  expect(await screen.findByText("Dish 8")).toBeOnTheScreen();
});

test("one tap opens the camera for a finished elective", async () => {
  const overrides = [createOverride({ weekday: 3, period: 1 }, { subject: "Biology" })];
  mockSchoolDays({ plan: { overrides } });
  const view = await renderHome();

  fireEvent.press(await screen.findByRole("button", { name: /Add your Biology handout/ }));

  expect(view.getPathname()).toBe("/student/upload");
  expect(view.getSearchParams()).toMatchObject({ subject: "Biology", source: "camera" });
});

describe("offline", () => {
  async function loadHomeAndGoOffline() {
    jest.useFakeTimers({ now: WEDNESDAY_MORNING });
    mockSchoolDays();
    const view = await renderHome();
    await findHeading("Algebra");
    await setOnline(false);
    return view;
  }

  test("shows the time of the last update", async () => {
    await loadHomeAndGoOffline();

    expect(screen.getByText("Updated 10:05")).toBeOnTheScreen();
  });

  test("adds the date to an update from an earlier day", async () => {
    const { adapters } = await loadHomeAndGoOffline();

    await act(async () => adapters.clock.setNow(new Date(2027, 2, 18, 8, 0)));

    expect(screen.getByText("Updated Wed, Mar 17, 10:05")).toBeOnTheScreen();
  });

  test("still shows the lessons in the following week", async () => {
    const { adapters } = await loadHomeAndGoOffline();
    mockApi.onGet("/days").networkError();

    await act(async () => adapters.clock.setNow(new Date(2027, 2, 22, 9, 0)));

    expect(await findHeading("Literature")).toBeOnTheScreen();
  });
});
