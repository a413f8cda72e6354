import { fireEvent, screen } from "@testing-library/react-native";

import { pressControl } from "../../../testing/actions";
import { mockApi, renderScreen, STAFF_MEMBER } from "../../../testing/render";
import { WEDNESDAY_MORNING } from "../../../testing/schoolDayApi";
import { createDay, PERIODS, WEDNESDAY } from "../../../testing/schoolDayFactories";
import { shiftDate } from "../../domain/schoolCalendar";
import { WHOLE_SCHOOL } from "../../domain/staffCalendar";
import { CalendarScreen } from "./CalendarScreen";
import { ClassTimetableScreen } from "./ClassTimetableScreen";
import { ImportScreen } from "./ImportScreen";
import { MenuScreen } from "./MenuScreen";
import { SchoolBellsScreen } from "./SchoolBellsScreen";

const SCHOOL_CLASS = { grade: 2, className: "3", department: null };
const ONE_DAY = { from: WEDNESDAY, to: WEDNESDAY };
const LUNCH = { type: "lunch", kcal: 700, items: [{ name: "Tofu stew", allergens: [5] }] };

function createStatus(fields) {
  return { ...WHOLE_SCHOOL, date: WEDNESDAY, label: null, periods: null, cancelled: [], ...fields };
}

function renderStaffScreen(element, { statuses = [], ...options } = {}) {
  mockApi.onGet("/calendar/classes").reply(200, { items: [SCHOOL_CLASS], gradeCount: 3 });
  mockApi.onGet("/calendar/bell-schedule").reply(200, { periods: PERIODS, source: "estimate" });
  mockApi.onGet("/calendar/days").reply(({ params }) => {
    const days = [];
    for (let date = params.from; date <= params.to; date = shiftDate(date, 1)) {
      days.push(createDay({ date, meals: [LUNCH], editedPeriods: [], editedMealTypes: [] }));
    }
    return [200, { days, statuses, events: [] }];
  });
  mockApi.onPut().reply(204);
  mockApi.onDelete().reply(204);
  return renderScreen(element, { user: STAFF_MEMBER, now: WEDNESDAY_MORNING, ...options });
}

async function saveAndListRequests() {
  await pressControl("button", "Save");
  await screen.findByText("Updated for your students");
  return mockApi.history.put.map(({ url, data }) => ({ url, ...JSON.parse(data) }));
}

describe("the month", () => {
  test("cancels a period for one class", async () => {
    await renderStaffScreen(<CalendarScreen />);

    await pressControl("button", "Add entry");
    await pressControl("radio", "Class");
    await pressControl("radio", "Grade 2");
    await pressControl("radio", "Class 3");
    await pressControl("checkbox", "Period 6");

    expect(await saveAndListRequests()).toMatchObject([
      { ...SCHOOL_CLASS, ...ONE_DAY, kind: "cancelledPeriods", cancelled: [6] },
    ]);
  });

  test("keeps the periods that are already cancelled", async () => {
    const statuses = [createStatus({ kind: "cancelledPeriods", cancelled: [2] })];
    await renderStaffScreen(<CalendarScreen />, { statuses });

    await pressControl("button", "Add entry");
    await pressControl("checkbox", "Period 6");

    expect(await saveAndListRequests()).toMatchObject([{ cancelled: [2, 6] }]);
  });

  test("refuses a cancellation without a period", async () => {
    await renderStaffScreen(<CalendarScreen />);

    await pressControl("button", "Add entry");
    await pressControl("button", "Save");

    expect(await screen.findByText("Choose at least one period.")).toBeOnTheScreen();
  });

  test("saves a school-wide exam after another scope was left incomplete", async () => {
    await renderStaffScreen(<CalendarScreen />);

    await pressControl("button", "Add entry");
    await pressControl("radio", "Class");
    await pressControl("radio", "School");
    await pressControl("radio", "Exam");
    await pressControl("switch", "Use different bell times");

    const [request] = await saveAndListRequests();
    expect(request).toMatchObject({ ...WHOLE_SCHOOL, kind: "exam" });
    expect(request.periods).toHaveLength(3);
  });

  test("requires a class after the grade scope was shown", async () => {
    await renderStaffScreen(<CalendarScreen />);

    await pressControl("button", "Add entry");
    await pressControl("radio", "Holiday");
    await pressControl("radio", "Grade");
    await pressControl("radio", "Class");
    await pressControl("button", "Save");

    expect(await screen.findByRole("alert")).toBeOnTheScreen();
    expect(mockApi.history.put).toEqual([]);
  });

  test("deletes all days of a repeated holiday after a confirmation", async () => {
    const statuses = [WEDNESDAY, "2027-03-18"].map((date) =>
      createStatus({ date, kind: "holiday", label: "Spring break" }),
    );
    await renderStaffScreen(<CalendarScreen />, { statuses });

    await pressControl("button", /Spring break/);
    await pressControl("button", "Delete Mar 17–18");
    await pressControl("button", "Delete");

    await screen.findByText("Updated for your students");
    expect(mockApi.history.delete[0].params).toMatchObject({ from: WEDNESDAY, to: "2027-03-18" });
  });

  test("cannot save without a connection", async () => {
    await renderStaffScreen(<CalendarScreen />, { isOnline: false });

    await pressControl("button", "Add entry");

    expect(await screen.findByRole("button", { name: "Save" })).toBeDisabled();
  });
});

test("saving the estimated bell times confirms them", async () => {
  await renderStaffScreen(<SchoolBellsScreen />);

  expect(await saveAndListRequests()).toEqual([
    { url: "/calendar/bell-schedule", periods: PERIODS },
  ]);
});

describe("a class's timetable", () => {
  test("repeats a lesson until the end of the semester", async () => {
    await renderStaffScreen(<ClassTimetableScreen />);

    await pressControl("button", /^Wednesday Period 2/);
    fireEvent.changeText(screen.getByLabelText("Subject"), "Physics");
    await pressControl("switch", "Repeat subject and room weekly");

    expect(await saveAndListRequests()).toMatchObject([
      { ...SCHOOL_CLASS, period: 2, subject: "Physics", from: WEDNESDAY, to: "2027-07-31" },
    ]);
  });

  test("cancels a period without overriding its lesson", async () => {
    await renderStaffScreen(<ClassTimetableScreen />);

    await pressControl("button", /^Wednesday Period 2/);
    await pressControl("switch", "Cancel on this day");

    expect(await saveAndListRequests()).toMatchObject([
      { url: "/calendar/statuses", cancelled: [2] },
    ]);
  });
});

describe("the menu", () => {
  async function addDish(name, allergenName) {
    await pressControl("button", "Add dish");
    fireEvent.changeText(screen.getByLabelText("Dish name"), name);
    await pressControl("checkbox", allergenName);
    await pressControl("button", "Done");
    await screen.findByText(name);
  }

  test("saves a new dish with its allergens", async () => {
    await renderStaffScreen(<MenuScreen date={WEDNESDAY} />);

    await addDish("Yogurt", /^2 /);

    expect(await saveAndListRequests()).toEqual([
      {
        url: `/calendar/meals/${WEDNESDAY}/lunch`,
        kcal: 700,
        items: [...LUNCH.items, { name: "Yogurt", allergens: [2] }],
      },
    ]);
  });

  test("does not carry a discarded dish to another meal", async () => {
    await renderStaffScreen(<MenuScreen date={WEDNESDAY} />);
    await addDish("Yogurt", /^2 /);

    await pressControl("radio", "Dinner");
    await pressControl("button", "Discard");

    expect(await screen.findByText("No dishes")).toBeOnTheScreen();
  });
});

describe("a NEIS upload", () => {
  async function uploadFile(size = 100) {
    const { adapters } = await renderStaffScreen(<ImportScreen />);
    adapters.documentPicker.pickDocuments.mockResolvedValue([{ name: "meals.csv", size }]);
    await pressControl("button", "Choose a file");
  }

  test("names the row and column of a refused file", async () => {
    const details = { reason: "invalid_value", rowNumber: 14, column: "급식일자" };
    mockApi.onPost("/calendar/imports").reply(422, { code: "school_file_refused", details });

    await uploadFile();

    expect(await screen.findByRole("alert")).toHaveTextContent(/“급식일자” in row 14/);
  });

  test("warns about an incomplete file", async () => {
    const summary = { kind: "meals", rowCount: 5, expectedRowCount: 20 };
    mockApi.onPost("/calendar/imports").reply(200, summary);

    await uploadFile();

    expect(await screen.findByText(/only 5 of 20 rows/)).toBeOnTheScreen();
  });

  test("refuses an oversized file without sending it", async () => {
    await uploadFile(21 * 1024 * 1024);

    expect(await screen.findByText(/up to 20.0 MB/)).toBeOnTheScreen();
    expect(mockApi.history.post).toEqual([]);
  });
});
