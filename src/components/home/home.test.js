import { act, fireEvent, screen } from "@testing-library/react-native";

import HomeScreen from "../../../app/student/(tabs)/home";
import { pressButton } from "../../../testing/actions";
import {
  mockApi,
  PERSONAL_STUDENT,
  renderScreen,
  SCHOOL_STUDENT,
  setOnline,
} from "../../../testing/render";
import { mockSchoolDays, WEDNESDAY_MORNING } from "../../../testing/schoolDayApi";
import { createDayStatus, createLessons, WEDNESDAY } from "../../../testing/schoolDayFactories";
import * as dayProgress from "../../domain/dayProgress";
import { createOverride } from "../../domain/timetablePlan";

const MINUTE_MS = 60_000;
const THURSDAY = "2027-03-18";
const WEDNESDAY_EVENING = new Date(2027, 2, 17, 19, 0);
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

test("opens Lunch at the date of the previewed menu on a holiday", async () => {
  const holiday = { status: createDayStatus({ kind: "holiday" }) };
  mockSchoolDays({ dayFields: { [WEDNESDAY]: holiday, "2027-03-22": { meals: [LUNCH] } } });
  const view = await renderHome();

  await pressButton("See all");

  expect(view.getSearchParams()).toMatchObject({ date: "2027-03-22" });
});

test("gives no start time for an unpublished next day that has only an elective", async () => {
  mockSchoolDays({
    plan: { overrides: [createOverride({ weekday: 4, period: 6 }, { subject: "Physics" })] },
    dayFields: { [THURSDAY]: { isPublished: false, lessons: [] } },
  });

  await renderHome({ now: WEDNESDAY_EVENING });

  expect(await screen.findByText("6 Physics")).toBeOnTheScreen();
  expect(screen.queryByText(/^Starts/)).toBeNull();
});

describe("cancellations", () => {
  function mockCancellations(date, cancelled) {
    mockSchoolDays({ dayFields: { [date]: { status: createDayStatus({ cancelled }) } } });
  }

  test("lists the cancelled periods that have not started", async () => {
    mockCancellations(WEDNESDAY, [1, 3, 5]);

    await renderHome();

    expect(await screen.findByText("Periods 3, 5 are cancelled")).toBeOnTheScreen();
  });

  test("names the subject of the current cancelled period", async () => {
    mockCancellations(WEDNESDAY, [2]);

    await renderHome();

    expect(await screen.findByText("Period 2 · Algebra")).toBeOnTheScreen();
  });

  test("are in the preview of the next day", async () => {
    mockCancellations(THURSDAY, [4]);

    await renderHome({ now: WEDNESDAY_EVENING });

    expect(await screen.findByText("Period 4 is cancelled")).toBeOnTheScreen();
  });
});

test("an exam day is over after the class's last period, despite a later elective", async () => {
  const status = createDayStatus({ kind: "exam" });
  mockSchoolDays({
    plan: { overrides: [createOverride({ weekday: 3, period: 5 }, { subject: "Physics" })] },
    dayFields: { [WEDNESDAY]: { status, lessons: createLessons(["Algebra"]) } },
  });

  await renderHome();

  expect(await findHeading("School's over")).toBeOnTheScreen();
});

test("offers no handout upload on an exam day", async () => {
  mockSchoolDays({ dayFields: { [WEDNESDAY]: { status: createDayStatus({ kind: "exam" }) } } });

  await renderHome();
  await findHeading("Algebra");

  expect(screen.queryByRole("button", { name: /handout/ })).toBeNull();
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
