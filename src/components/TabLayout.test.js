import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import StudentTabsLayout from "../../app/student/(tabs)/_layout";
import { pressControl } from "../../testing/actions";
import { PERSONAL_STUDENT, renderRoutes, SCHOOL_STUDENT } from "../../testing/render";

const TAB_ROLE = Platform.select({ ios: "button", android: "tab" });
const TAB_NAMES = ["home", "timetable", "study", "focus", "school"];

function renderTabs(user) {
  const routes = Object.fromEntries(TAB_NAMES.map((name) => [`(tabs)/${name}`, () => null]));
  return renderRoutes(
    { "(tabs)/_layout": StudentTabsLayout, ...routes },
    { user, initialUrl: "/home" },
  );
}

test("only the open tab is selected", async () => {
  await renderTabs(SCHOOL_STUDENT);

  await pressControl(TAB_ROLE, "School");

  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName("School");
});

test("a personal account has no School tab", async () => {
  await renderTabs(PERSONAL_STUDENT);

  expect(screen.getByRole(TAB_ROLE, { name: "Home" })).toBeOnTheScreen();
  expect(screen.queryByRole(TAB_ROLE, { name: "School" })).toBeNull();
});
