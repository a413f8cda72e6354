import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildNote, buildNoteSummary, NOTE_ID } from "../../../testing/noteFactories";
import { pressButton } from "../../../testing/actions";
import {
  mockApi,
  PERSONAL_STUDENT,
  renderScreen,
  setOnline,
  STAFF_MEMBER,
} from "../../../testing/render";
import { startTestApp } from "../../../testing/testApp";
import { endSession } from "../../services/session";
import { SearchScreen } from "./SearchScreen";
import { SharedNoteScreen } from "./SharedNoteScreen";
import { StudyScreen } from "./StudyScreen";
import { SubjectScreen } from "./SubjectScreen";

const SUBJECTS = [{ name: "Biology", unitCount: 1, noteCount: 1 }];

test("Continue reading opens the note read last", async () => {
  const lastReadNote = buildNoteSummary({ sectionIndex: 3 });
  mockApi.onGet("/library").reply(200, { subjects: SUBJECTS, lastReadNote });
  const view = await renderScreen(<StudyScreen />);

  fireEvent.press(await screen.findByText("Biology · Section 4 of 5"));

  expect(view.getPathname()).toBe(`/student/notes/${NOTE_ID}`);
});

test("an empty library offers the tutor, and no tiles that need notes", async () => {
  mockApi.onGet("/library").reply(200, { subjects: [], lastReadNote: null });

  await renderScreen(<StudyScreen />);

  expect(await screen.findByRole("button", { name: /Tutor/ })).toBeOnTheScreen();
  expect(screen.queryByText("Wrong answers")).toBeNull();
});

describe("a subject", () => {
  async function openSubject(subjectName) {
    mockApi.onGet("/library").reply(200, { subjects: SUBJECTS, lastReadNote: null });
    mockApi.onGet("/notes").reply(({ params }) => {
      const items = params.subject === "Biology" ? [buildNoteSummary()] : [];
      return [200, { items, nextCursor: null }];
    });
    return renderScreen(<SubjectScreen subjectName={subjectName} />);
  }

  async function chooseNoteActionOffline(name) {
    await openSubject("Biology");
    await pressButton("Note options: Respiration");
    await setOnline(false);
    await pressButton(name);
  }

  test("is found under the timetable's spelling", async () => {
    await openSubject("BIOLOGY");

    expect(await screen.findByText("Respiration")).toBeOnTheScreen();
  });

  test("shows a note's new name while offline", async () => {
    await chooseNoteActionOffline("Rename");

    fireEvent.changeText(screen.getByLabelText("Note name"), "Energy");
    await pressButton("Save");

    expect(await screen.findByText("Energy")).toBeOnTheScreen();
  });

  test("names the destination of a moved note", async () => {
    await chooseNoteActionOffline("Move to a subject or unit");

    fireEvent.changeText(screen.getByLabelText("Subject"), "Chemistry");
    await pressButton("Save");

    expect(await screen.findByText("Moved to Chemistry · Metabolism")).toBeOnTheScreen();
  });

  test("refuses a blank name", async () => {
    await chooseNoteActionOffline("Rename");

    fireEvent.changeText(screen.getByLabelText("Note name"), "  ");
    await pressButton("Save");

    expect(await screen.findByRole("alert")).toBeOnTheScreen();
  });

  test("no longer lists a note deleted while offline", async () => {
    await chooseNoteActionOffline("Delete note");

    await pressButton("Delete");

    expect(await screen.findByText("No notes in this subject yet")).toBeOnTheScreen();
  });

  async function deleteListedNote() {
    mockApi.onDelete(`/notes/${NOTE_ID}`).reply(204);
    await pressButton("Note options: Respiration");
    await pressButton("Delete note");
    await pressButton("Delete");
  }

  test("clears the cached page scans when a note is deleted", async () => {
    const { adapters } = await openSubject("Biology");

    await deleteListedNote();

    await waitFor(() => expect(adapters.images.clearCache).toHaveBeenCalled());
  });

  test("refetches the uploads when a note is deleted", async () => {
    await openSubject("Biology");
    mockApi.resetHistory();

    await deleteListedNote();

    await waitFor(() => expect(mockApi.history.get.map(({ url }) => url)).toContain("/uploads"));
  });
});

test.each([
  ["sign-out", false],
  ["account deletion", true],
])("%s clears the cached page scans", async (_event, isAccountDeleted) => {
  mockApi.onAny().reply(204);
  const { images } = await startTestApp();

  await endSession({ isAccountDeleted });

  expect(images.clearCache).toHaveBeenCalled();
});

test("a search result opens the matching section", async () => {
  const snippet = { before: "미토", match: "콘드리", after: "아" };
  const matches = [{ sectionId: "section-3", heading: "Topic 3", snippet }];
  mockApi.onGet("/library/search").reply(200, { items: [buildNoteSummary({ matches })] });
  const view = await renderScreen(<SearchScreen />);

  fireEvent.changeText(screen.getByLabelText("Keyword"), "콘드리");
  fireEvent.press(await screen.findByText("미토콘드리아"));

  expect(view.getSearchParams().sectionId).toBe("section-3");
});

describe("a shared note", () => {
  test("says that a revoked link is no longer shared", async () => {
    mockApi.onGet("/shared-notes/token").reply(404, { code: "note_not_shared" });

    await renderScreen(<SharedNoteScreen token="token" />);

    expect(await screen.findByText("This note is no longer shared")).toBeOnTheScreen();
  });

  test("opens the student's saved copy", async () => {
    mockApi.onGet("/shared-notes/token").reply(200, buildNote({ libraryNoteId: "copy" }));
    const view = await renderScreen(<SharedNoteScreen token="token" />);

    await pressButton("Open in my library");

    expect(view.getPathname()).toBe("/student/notes/copy");
  });

  test("leads a new student who has saved it to onboarding", async () => {
    mockApi.onGet("/shared-notes/token").reply(200, buildNote({ libraryNoteId: "copy" }));
    const user = { ...PERSONAL_STUDENT, onboardingCompleted: false };
    const view = await renderScreen(<SharedNoteScreen token="token" />, { user });

    await pressButton("Finish setting up Bellnote");

    expect(view.getPathname()).toBe("/onboarding");
  });

  test("can be read but not saved by staff", async () => {
    mockApi.onGet("/shared-notes/token").reply(200, buildNote({ libraryNoteId: null }));

    await renderScreen(<SharedNoteScreen token="token" />, { user: STAFF_MEMBER });

    expect(await screen.findByText("Body of topic 1.")).toBeOnTheScreen();
    expect(screen.queryByText("Save to my library")).toBeNull();
  });
});
