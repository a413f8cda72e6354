import { CLASS_STUDENT, MANUAL_STUDENT } from "../support/schoolDaySteps";

const LUNCH = { login: "student", clock: "10:05", path: "/student/lunch" };

export const screens = [
  { name: "week", ...LUNCH },
  {
    name: "legend",
    ...LUNCH,
    steps: (app) => app.getText("meals:legend.possibleText").scrollIntoViewIfNeeded(),
  },
  { name: "no-allergies", ...LUNCH, login: CLASS_STUDENT },
  { name: "empty-week", ...LUNCH, clock: new Date(2020, 0, 15, 10, 5) },
  { name: "no-school", ...LUNCH, login: MANUAL_STUDENT },
  { name: "allergies", login: "student", path: "/settings/allergies" },
];
