import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import BellTimeSettingsScreen from "../../../app/settings/bell-times";
import TimetableScreen from "../../../app/student/(tabs)/timetable";
import ElectivesScreen from "../../../app/student/electives";
import { pressButton } from "../../../testing/actions";
import { mockApi, renderScreen, SCHOOL_STUDENT, setOnline } from "../../../testing/render";
import { listPutRequests, mockSchoolDays, WEDNESDAY_MORNING } from "../../../testing/schoolDayApi";
import {
  createDayStatus,
  createLessons,
  PERIODS,
  WEDNESDAY,
} from "../../../testing/schoolDayFactories";
import { SCHOOL_WEEKDAYS, shiftDate } from "../../domain/schoolCalendar";
import { createOverride } from "../../domain/timetablePlan";
import { i18n } from "../../i18n";
import { useWriteQueueStore } from "../../store/writeQueue.store";

const CHEMISTRY = { id: "chemistry", name: "Chemistry", room: "Lab 1" };
const WEDNESDAY_FIFTH = { weekday: 3, period: 5 };
const ELECTIVE_PLAN = {
  electives: [CHEMISTRY],
  overrides: [createOverride(WEDNESDAY_FIFTH, { electiveId: CHEMISTRY.id })],
};

function renderStudentScreen(element, options) {
  return renderScreen(element, { user: SCHOOL_STUDENT, now: WEDNESDAY_MORNING, ...options });
}

function findButton(name) {
  return screen.findByRole("button", { name });
}

describe("the week", () => {
  test("marks the current period", async () => {
    mockSchoolDays();

    await renderStudentScreen(<TimetableScreen />);

    expect(await screen.findByLabelText(/^Wednesday Period 2, Algebra.*Now$/)).toBeOnTheScreen();
  });

  test("labels a cancelled cell", async () => {
    mockSchoolDays({ dayFields: { [WEDNESDAY]: { status: createDayStatus({ cancelled: [3] }) } } });

    await renderStudentScreen(<TimetableScreen />);

    expect(
      await screen.findByLabelText(/^Wednesday Period 3, Cancelled, English/),
    ).toBeOnTheScreen();
  });

  test("says which days of the next week are not published", async () => {
    mockSchoolDays({ dayFields: { "2027-03-23": { isPublished: false, lessons: [] } } });
    await renderStudentScreen(<TimetableScreen />);

    await pressButton("Next week");

    expect(await screen.findByText("Your school hasn't posted these days: Tue.")).toBeOnTheScreen();
  });

  test("lists no weekdays when the whole week is unpublished", async () => {
    const dates = SCHOOL_WEEKDAYS.map((weekday) => shiftDate("2027-03-14", weekday));
    const entries = dates.map((date) => [date, { isPublished: false, lessons: [] }]);
    mockSchoolDays({ dayFields: Object.fromEntries(entries) });

    await renderStudentScreen(<TimetableScreen />);

    expect(await screen.findByText("Your school hasn't posted this week.")).toBeOnTheScreen();
  });

  test("is a list of today's periods with a screen reader", async () => {
    mockSchoolDays();

    await renderStudentScreen(<TimetableScreen />, { isScreenReaderEnabled: true });

    expect(await screen.findByLabelText(/^Wednesday Period 1/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Monday Period 1/)).toBeNull();
  });
});

describe("the cell sheet", () => {
  async function openWednesdayFifth(plan, day) {
    mockSchoolDays({ plan, dayFields: { [WEDNESDAY]: day } });
    mockApi.onPut().reply(204);
    const view = await renderStudentScreen(<TimetableScreen />);
    fireEvent.press(await screen.findByLabelText(/^Wednesday Period 5/));
    return view;
  }

  test("sends only the edited cell, with no subject for a memo alone", async () => {
    await openWednesdayFifth();

    fireEvent.changeText(screen.getByLabelText("Memo"), "Bring a recorder");
    await pressButton("Save");

    const overrides = [createOverride(WEDNESDAY_FIFTH, { memo: "Bring a recorder" })];
    await waitFor(() =>
      expect(listPutRequests()).toEqual([{ url: "/overrides", data: { overrides } }]),
    );
  });

  test("shows an edit made offline", async () => {
    await openWednesdayFifth();
    await setOnline(false);

    fireEvent.changeText(screen.getByLabelText("Subject"), "Debate");
    await pressButton("Save");

    expect(await screen.findByLabelText(/^Wednesday Period 5, Debate/)).toBeOnTheScreen();
    expect(listPutRequests()).toEqual([]);
  });

  test("shows an edit of a period after the class's last exam", async () => {
    const status = createDayStatus({ kind: "exam" });
    await openWednesdayFifth({}, { status, lessons: createLessons(["Algebra"]) });
    await setOnline(false);

    fireEvent.changeText(screen.getByLabelText("Subject"), "Debate");
    await pressButton("Save");

    expect(await findButton(/^Wednesday Period 5, Debate/)).toBeOnTheScreen();
  });

  test("an unsent edit is described by its weekday and period", async () => {
    await openWednesdayFifth();
    await setOnline(false);

    fireEvent.changeText(screen.getByLabelText("Memo"), "Bring a recorder");
    await pressButton("Save");

    const [{ description }] = useWriteQueueStore.getState().writes;
    expect(i18n.t(description.key, description.values)).toBe("Edit period 5 on Wed");
  });

  test("refuses a memo over the server's limit", async () => {
    await openWednesdayFifth();

    fireEvent.changeText(screen.getByLabelText("Memo"), "a".repeat(201));
    await pressButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(/200/);
  });

  test("restores the class's lesson", async () => {
    await openWednesdayFifth(ELECTIVE_PLAN);
    await setOnline(false);

    await pressButton("Restore lesson");

    expect(await screen.findByLabelText(/^Wednesday Period 5, Music/)).toBeOnTheScreen();
  });

  test("cancels one date's period without changing the weekly cell", async () => {
    await openWednesdayFifth();

    fireEvent.press(screen.getByRole("switch", { name: "Cancelled on Mar 17" }));
    await pressButton("Save");

    await waitFor(() =>
      expect(listPutRequests()).toEqual([{ url: "/cancellations/2027-03-17/5" }]),
    );
  });

  test("links to the notes of the student's subject", async () => {
    const view = await openWednesdayFifth(ELECTIVE_PLAN);

    await pressButton(/Chemistry notes/);

    expect(view.getPathnameWithParams()).toBe("/student/subject?subject=Chemistry");
  });
});

test("a personal holiday replaces the day's cells", async () => {
  mockSchoolDays();
  await renderStudentScreen(<TimetableScreen />);
  await pressButton("Thu 18");
  await setOnline(false);

  fireEvent.press(screen.getByRole("radio", { name: "Holiday" }));
  await pressButton("Save");

  expect(await findButton("Thu 18, Holiday")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Thursday Period/)).toBeNull();
});

describe("electives", () => {
  async function renderElectivesOffline() {
    mockSchoolDays({ plan: ELECTIVE_PLAN });
    await renderStudentScreen(<ElectivesScreen />);
    await findButton("Edit Chemistry");
    await setOnline(false);
  }

  test("tapping a cell places the selected elective", async () => {
    await renderElectivesOffline();

    fireEvent.press(screen.getByLabelText(/^Monday Period 1/));

    expect(await screen.findByLabelText(/^Monday Period 1, Chemistry, Lab 1/)).toBeChecked();
  });

  test("editing an elective changes its cells", async () => {
    await renderElectivesOffline();

    await pressButton("Edit Chemistry");
    fireEvent.changeText(screen.getByLabelText("Room"), "Lab 3");
    await pressButton("Save");

    expect(await screen.findByLabelText(/^Wednesday Period 5, Chemistry, Lab 3/)).toBeChecked();
  });

  describe("suggestions", () => {
    const cells = [1, 4].map((weekday) => ({ weekday, period: 2 }));
    const suggestions = ["Chemistry", "Economics", "Physics"].map((name) => ({
      name,
      room: null,
      cells,
    }));

    beforeEach(async () => {
      mockSchoolDays({ plan: ELECTIVE_PLAN, suggestions });
      await renderStudentScreen(<ElectivesScreen />);
      await pressButton("Add subject");
      await screen.findByText("Physics");
    });

    test("leave out the electives that the student has", () => {
      expect(screen.getAllByText("Mon 2, Thu 2")).toHaveLength(2);
    });

    test("follow the typed name", () => {
      fireEvent.changeText(screen.getByLabelText("Subject"), "phy");

      expect(screen.getByText("Physics")).toBeOnTheScreen();
      expect(screen.queryByText("Economics")).toBeNull();
    });

    test("add an elective with all of its cells", async () => {
      await setOnline(false);

      await pressButton("Physics");

      expect(await screen.findAllByLabelText(/Period 2, Physics/)).toHaveLength(2);
    });
  });

  test("a second elective with the same name is refused", async () => {
    await renderElectivesOffline();

    await pressButton("Add subject");
    fireEvent.changeText(screen.getByLabelText("Subject"), " Chemistry ");
    await pressButton("Save");

    expect(await screen.findByText("You already added this subject.")).toBeOnTheScreen();
  });
});

describe("bell times", () => {
  async function pickTime(label, hours, minutes) {
    await pressButton(new RegExp(`^${label}, `));
    fireEvent(screen.getByLabelText(label), "change", new Date(2000, 0, 12, hours, minutes));
  }

  beforeEach(() => {
    mockSchoolDays();
    mockApi.onPut().reply(204);
  });

  test("a new first bell moves every period", async () => {
    await renderStudentScreen(<BellTimeSettingsScreen />);

    await pickTime("First bell", 9, 0);

    expect(screen.getByText("14:50–15:40")).toBeOnTheScreen();
  });

  test("an unchanged estimate is not saved as the student's own", async () => {
    mockSchoolDays({ plan: { schoolBellSchedule: { periods: PERIODS, source: "estimate" } } });
    await renderStudentScreen(<BellTimeSettingsScreen />);

    await pressButton("Save");

    await screen.findByText("Saved");
    expect(listPutRequests()).toEqual([]);
  });

  test("overlapping periods are refused with the reason", async () => {
    await renderStudentScreen(<BellTimeSettingsScreen />);

    await pressButton(/Period 2/);
    await pickTime("Start", 9, 20);
    await pressButton("Save");

    expect(screen.getByText("It starts before period 1 ends at 09:30.")).toBeOnTheScreen();
    expect(await screen.findByText("Fix the times of period 2 to save.")).toBeOnTheScreen();
    expect(listPutRequests()).toEqual([]);
  });
});
