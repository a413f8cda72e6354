import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import AllergySettingsScreen from "../../../app/settings/allergies";
import LunchScreen from "../../../app/student/lunch";
import { mockApi, renderRoutes, renderScreen, SCHOOL_STUDENT } from "../../../testing/render";
import { listPutRequests, mockSchoolDays, WEDNESDAY_MORNING } from "../../../testing/schoolDayApi";
import { WEDNESDAY } from "../../../testing/schoolDayFactories";

const MEALS = [
  { type: "lunch", kcal: 696.8, items: [{ name: "Peanut stir-fry", allergens: [5, 6] }] },
  { type: "dinner", kcal: null, items: [{ name: "Rice", allergens: [] }] },
];

async function renderLunch(allergenCodes) {
  mockSchoolDays({ dayFields: { [WEDNESDAY]: { meals: MEALS } }, allergenCodes });
  await renderScreen(<LunchScreen />, { user: SCHOOL_STUDENT, now: WEDNESDAY_MORNING });
  await screen.findByText("697 kcal");
}

test("a match comes first in the dish's accessible name", async () => {
  await renderLunch([5]);

  expect(
    screen.getByLabelText("Soybean allergy warning. Peanut stir-fry. Allergen numbers 5, 6"),
  ).toBeOnTheScreen();
});

test("an allergen that is only in the name gets a may-contain warning", async () => {
  await renderLunch([4]);

  expect(screen.getByText("May contain Peanut")).toBeOnTheScreen();
});

test("there is no warning when no allergies are saved", async () => {
  await renderLunch([]);

  expect(screen.getByLabelText("Peanut stir-fry. Allergen numbers 5, 6")).toBeOnTheScreen();
});

test("dinner is listed where it is served", async () => {
  await renderLunch([]);

  expect(screen.getByRole("heading", { name: "Dinner" })).toBeOnTheScreen();
});

test("starts at the week of the date in the route", async () => {
  mockSchoolDays({ dayFields: { "2027-03-23": { meals: MEALS } } });

  await renderRoutes(
    { lunch: LunchScreen },
    { user: SCHOOL_STUDENT, now: WEDNESDAY_MORNING, initialUrl: "/lunch?date=2027-03-23" },
  );

  expect(await screen.findByText("697 kcal")).toBeOnTheScreen();
});

test("only a saved allergen is a checked checkbox", async () => {
  mockSchoolDays({ allergenCodes: [2] });

  await renderScreen(<AllergySettingsScreen />);

  expect(await screen.findByRole("checkbox", { checked: true })).toHaveAccessibleName("2 Milk");
});

test("saving allergies sends the selected codes in order", async () => {
  mockSchoolDays({ allergenCodes: [9] });
  mockApi.onPut().reply(200, {});
  await renderScreen(<AllergySettingsScreen />);

  fireEvent.press(await screen.findByRole("checkbox", { name: "2 Milk" }));
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  await waitFor(() =>
    expect(listPutRequests()).toEqual([{ url: "/allergies", data: { allergenCodes: [2, 9] } }]),
  );
});
