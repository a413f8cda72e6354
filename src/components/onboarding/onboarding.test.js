import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import ClassSettingsScreen from "../../../app/settings/class";
import {
  mockApi,
  PERSONAL_STUDENT,
  renderAppHook,
  renderScreen,
  SCHOOL_STUDENT,
} from "../../../testing/render";
import { listPutRequests, mockSchoolDays, WEDNESDAY_MORNING } from "../../../testing/schoolDayApi";
import { dismissNewYearQuestion, useDueSetupRoute } from "../../hooks/onboarding/useDueSetupRoute";
import { completeOnboarding } from "../../services/onboarding.service";

const SCHOOL = { id: "school-1", name: "Riverside High", address: "1 River Road" };
const LAST_YEAR_STUDENT = {
  ...PERSONAL_STUDENT,
  onboardingCompleted: true,
  schoolId: SCHOOL.id,
  academicYear: 2026,
};

describe("choosing a class", () => {
  async function selectSchool({ classes, plan }) {
    mockSchoolDays({ plan });
    mockApi.onGet("/schools").reply(200, { items: [SCHOOL] });
    mockApi.onGet("/schools/school-1/classes").reply(200, { items: classes, gradeCount: 3 });
    mockApi.onPut("/me/class").reply(200, PERSONAL_STUDENT);
    await renderScreen(<ClassSettingsScreen />);
    fireEvent.changeText(screen.getByLabelText("School name"), "River");
    fireEvent.press(await screen.findByRole("button", { name: /1 River Road/ }));
    fireEvent.press(await screen.findByRole("radio", { name: "Grade 1" }));
  }

  function pressSave() {
    fireEvent.press(screen.getByRole("button", { name: "Save" }));
  }

  test("a class name that two departments share needs the department", async () => {
    const classes = ["Design", "Robotics"].map((department) => ({
      grade: 1,
      className: "1",
      department,
    }));
    await selectSchool({ classes });

    fireEvent.press(screen.getByRole("radio", { name: "Class 1" }));
    pressSave();

    expect(await screen.findByText("Choose your department.")).toBeOnTheScreen();
  });

  test("only the chosen grade is a checked radio button", async () => {
    await selectSchool({ classes: [] });

    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Grade 1");
  });

  test("the class is typed for a school without a timetable", async () => {
    await selectSchool({ classes: [] });

    fireEvent.changeText(screen.getByLabelText("Class name"), "가");
    pressSave();

    await waitFor(() =>
      expect(listPutRequests()[0].data).toMatchObject({ grade: 1, className: "가" }),
    );
  });

  test("a student with electives can clear them", async () => {
    const electives = [{ id: "art", name: "Art", room: null }];
    await selectSchool({
      classes: [{ grade: 1, className: "1", department: null }],
      plan: { electives },
    });

    fireEvent.press(screen.getByRole("radio", { name: "Class 1" }));
    fireEvent.press(screen.getByRole("radio", { name: /Clear them/ }));
    pressSave();

    await waitFor(() => expect(listPutRequests()[0].data.keepElectives).toBe(false));
  });

  test("a school account cannot change its class", async () => {
    await renderScreen(<ClassSettingsScreen />, { user: SCHOOL_STUDENT });

    expect(screen.getByText(/Your school sets your class/)).toBeOnTheScreen();
  });
});

describe("useDueSetupRoute", () => {
  async function renderDueRoute({ plan, ...options }) {
    mockSchoolDays({ plan });
    const { result } = await renderAppHook(useDueSetupRoute, {
      now: WEDNESDAY_MORNING,
      ...options,
    });
    await act(async () => {});
    return result;
  }

  test("is onboarding for a new student", async () => {
    const result = await renderDueRoute({
      user: { ...PERSONAL_STUDENT, onboardingCompleted: false },
    });

    expect(result.current).toBe("/onboarding");
  });

  test("is null once onboarding is finished offline", async () => {
    const user = { ...PERSONAL_STUDENT, onboardingCompleted: false };
    const result = await renderDueRoute({ user, isOnline: false });

    await act(completeOnboarding);

    expect(result.current).toBeNull();
  });

  test("asks for the class in a new academic year", async () => {
    const result = await renderDueRoute({ user: LAST_YEAR_STUDENT });

    expect(result.current).toBe("/onboarding/new-year");
  });

  test("does not ask for the class offline", async () => {
    const result = await renderDueRoute({ user: LAST_YEAR_STUDENT, isOnline: false });

    expect(result.current).toBeNull();
  });

  test("does not ask again on the date of a dismissal", async () => {
    const result = await renderDueRoute({ user: LAST_YEAR_STUDENT });

    await act(() => dismissNewYearQuestion("2027-03-17"));

    expect(result.current).toBeNull();
  });

  test("asks about the electives after staff change the class", async () => {
    const user = { ...SCHOOL_STUDENT, onboardingCompleted: true };

    const result = await renderDueRoute({ user, plan: { needsElectiveReview: true } });

    await waitFor(() => expect(result.current).toBe("/onboarding/new-year"));
  });
});
