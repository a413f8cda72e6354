import { waitFor } from "@testing-library/react-native";

import { mockApi, renderAppHook } from "../../../testing/render";
import { mockSchoolDays, WEDNESDAY_MORNING } from "../../../testing/schoolDayApi";
import { createLessons, WEDNESDAY } from "../../../testing/schoolDayFactories";
import { useSubjectNames } from "./useSubjectNames";

async function getSubjectNames({ libraryNames = [], dayFields }) {
  mockSchoolDays({ dayFields });
  const subjects = libraryNames.map((name) => ({ name, unitCount: 1, noteCount: 1 }));
  mockApi.onGet("/library").reply(200, { subjects, lastReadNote: null });
  const { result } = await renderAppHook(useSubjectNames, { now: WEDNESDAY_MORNING });
  await waitFor(() => expect(result.current).toContain("Music"));
  return result.current;
}

test("lists the timetable's subjects after the library's, in the library's spelling", async () => {
  const names = await getSubjectNames({ libraryNames: ["ALGEBRA", "Biology"] });

  expect(names).toEqual(["ALGEBRA", "Biology", "Literature", "English", "History", "Music"]);
});

test("omits activities", async () => {
  const dayFields = { [WEDNESDAY]: { lessons: createLessons(["Homeroom"]) } };

  expect(await getSubjectNames({ dayFields })).not.toContain("Homeroom");
});
