import { addYears } from "date-fns/addYears";

import { stubDepartments } from "../support/departments";
import { CLASS_STUDENT, NEW_STUDENT } from "../support/schoolDaySteps";

function searchSchool(app, text) {
  return app.getField("onboarding:school.searchLabel").fill(text);
}

export const screens = [
  { name: "school", login: NEW_STUDENT },
  {
    name: "school-results",
    login: NEW_STUDENT,
    steps: async (app, page) => {
      await searchSchool(app, "별솔");
      await page.getByRole("button", { name: "별솔중학교" }).first().waitFor();
    },
  },
  {
    name: "class-without-timetable",
    login: NEW_STUDENT,
    steps: async (app, page) => {
      await searchSchool(app, "별솔여고");
      await page.getByRole("button", { name: "별솔여자고등학교" }).click();
      await page.getByRole("radio").first().click();
    },
  },
  {
    name: "class-with-departments",
    login: CLASS_STUDENT,
    path: "/onboarding/class",
    arrange: (app) => stubDepartments(app, app.user),
    async steps(app) {
      await app.getField("onboarding:class.departmentLabel").waitFor();
      await app.getButton("common:next").click();
      await app.getText("onboarding:class.departmentRequired").scrollIntoViewIfNeeded();
    },
  },
  { name: "class", login: CLASS_STUDENT, path: "/onboarding/class" },
  { name: "bell-times", login: NEW_STUDENT, path: "/onboarding/bell-times" },
  { name: "electives", login: CLASS_STUDENT, path: "/onboarding/electives" },
  { name: "allergies", login: NEW_STUDENT, path: "/onboarding/allergies" },
  { name: "new-year", login: "personal", clock: addYears(new Date(), 1) },
  { name: "elective-review", login: "student", path: "/onboarding/new-year" },
  { name: "class-settings", login: "personal", path: "/settings/class" },
  { name: "class-settings-school-account", login: "student", path: "/settings/class" },
];
