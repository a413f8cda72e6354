import { getISODay } from "date-fns/getISODay";
import { nextWednesday } from "date-fns/nextWednesday";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";

import { expect, test } from "../support/fixtures";
import {
  addElective,
  CLASS_STUDENT,
  findSeededDay,
  getCell,
  isOrdinaryDay,
  NEW_STUDENT,
  SCHOOL_STUDENT,
  setClockToSeededDay,
} from "../support/schoolDaySteps";

function isOrdinaryWednesday(day) {
  return isOrdinaryDay(day) && getISODay(parseISO(day.date)) === 3;
}

function findSoybeanAndWheatDish(day) {
  const lunch = day.meals.find((meal) => meal.type === "lunch");
  return lunch?.items.find((dish) => dish.allergens.join() === "5,6");
}

test("acceptance 1: after onboarding, Home shows the period at 10:05 and the next subject", async ({
  app,
  page,
}) => {
  const classmate = await app.createSession(CLASS_STUDENT);
  const day = await findSeededDay(classmate.api, isOrdinaryDay);
  await app.signIn(NEW_STUDENT);
  await app.setClock(parseISO(`${day.date}T10:05`));
  await app.open();

  await app.getField("onboarding:school.searchLabel").fill(classmate.user.schoolName);
  await page.getByRole("button", { name: classmate.user.schoolName }).click();
  await page.getByRole("radio", { name: "Grade 2" }).click();
  await page.getByRole("radio", { name: "Class 3" }).click();
  for (const nextTitle of ["Bell times", "Electives", "Allergies"]) {
    await app.getButton("common:next").click();
    await expect(page.getByRole("heading", { name: nextTitle, exact: true })).toBeVisible();
  }
  await app.getButton("onboarding:finish").click();

  await expect(page.getByText("Period 2 now")).toBeVisible();
  await expect(page.getByRole("heading", { name: day.lessons[1].subject })).toBeVisible();
  await expect(page.getByText(`Period 3 ${day.lessons[2].subject}`)).toBeVisible();
});

test("acceptance 2: an elective shows in my view and not in the class view", async ({
  app,
  page,
}) => {
  await app.signIn(SCHOOL_STUDENT);
  const day = await setClockToSeededDay(app, isOrdinaryWednesday, "10:05");
  await app.open("/student/timetable");

  await app.getButton("timetable:electives.manage").click();
  await addElective(app, "Physics");
  await getCell(app, "Wednesday", 5, "checkbox").click();
  await app.getButton("common:done").click();

  await expect(getCell(app, "Wednesday", 5)).toContainText("Physics");
  await page.getByRole("radio", { name: "Class view" }).click();
  await expect(getCell(app, "Wednesday", 5)).toHaveText(day.lessons[4].subject);
});

test("acceptance 3: a holiday has no periods and no countdown", async ({ app, page }) => {
  await app.signIn("student");
  await setClockToSeededDay(app, (day) => day.status.kind === "holiday", "10:05");

  await app.open();

  await expect(page.getByRole("heading", { name: "Holiday" })).toBeVisible();
  await expect(page.getByText(/Period \d/)).toHaveCount(0);
  await expect(app.getText("home:untilBell")).toHaveCount(0);
});

test("acceptance 4: a saved allergy marks today's dish", async ({ app, page }) => {
  await app.signIn(SCHOOL_STUDENT);
  const day = await setClockToSeededDay(app, findSoybeanAndWheatDish, "10:05");
  await app.open();

  await app.navigate("/settings/allergies");
  await page.getByRole("checkbox", { name: "5 Soybean" }).click();
  await app.getButton("common:save").click();

  const name = `Soybean allergy warning. ${findSoybeanAndWheatDish(day).name}`;
  await expect(page.getByRole("listitem", { name }).getByText("Soybean")).toBeVisible();
});

test("a student without a school builds a timetable during onboarding", async ({ app, page }) => {
  await app.signIn(NEW_STUDENT);
  await app.setClock(nextWednesday(parse("10:05", "HH:mm", new Date())));
  await app.open();

  await app.getButton("onboarding:class.manual").click();
  await app.getButton("timetable:bells.confirmEstimate").click();
  await addElective(app, "Physics");
  await getCell(app, "Wednesday", 2, "checkbox").click();
  await app.getButton("common:next").click();
  await app.getButton("onboarding:finish").click();

  await expect(page.getByRole("heading", { name: "Physics" })).toBeVisible();
});

test("an offline edit survives a restart and joins another phone's edit", async ({ app }) => {
  await app.signIn(SCHOOL_STUDENT);
  await setClockToSeededDay(app, isOrdinaryWednesday, "10:05");
  await app.open("/student/timetable");
  await getCell(app, "Wednesday", 1).click();
  await app.setOffline(true);
  await app.getField("timetable:fields.subject").fill("Debate");
  await app.getButton("common:save").click();
  await expect(getCell(app, "Wednesday", 1)).toContainText("Debate");
  await app.api.put("/overrides", { overrides: [{ weekday: 3, period: 2, subject: "Drama" }] });

  await app.open("/student/timetable");
  await expect(app.page.getByText(/^Updated /)).toBeVisible();
  await expect(getCell(app, "Wednesday", 1)).toContainText("Debate");
  await app.setOffline(false);

  await expect(getCell(app, "Wednesday", 2)).toContainText("Drama");
  await expect.poll(async () => (await app.api.get("/timetable-plan")).overrides).toHaveLength(2);
});
