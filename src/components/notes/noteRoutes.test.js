import { act, screen } from "@testing-library/react-native";

import SubjectRoute from "../../../app/student/subject";
import NewThreadRoute from "../../../app/student/tutor/new";
import UploadRoute from "../../../app/student/upload";
import { NOTE_ID } from "../../../testing/noteFactories";
import { renderRoutes } from "../../../testing/render";
import { openSubject, openTutor, openUpload } from "./noteRoutes";

const ROUTES = {
  index: () => null,
  "student/subject": SubjectRoute,
  "student/upload": UploadRoute,
  "student/tutor/new": NewThreadRoute,
};

describe.each([
  ["openSubject", openSubject],
  ["openUpload", openUpload],
  ["openTutor", (quote) => openTutor(NOTE_ID, quote)],
])("%s", (_name, openRoute) => {
  test.each(["50%25", "a/b #1? C++ & 100%"])("passes %j unchanged", async (text) => {
    await renderRoutes(ROUTES);

    await act(async () => openRoute(text));

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

test("a link's percent-encoded subject is decoded once", async () => {
  const initialUrl = `/student/subject?subject=${encodeURIComponent("생명과학 Ⅰ")}`;

  await renderRoutes(ROUTES, { initialUrl });

  expect(await screen.findByText("생명과학 Ⅰ")).toBeOnTheScreen();
});
