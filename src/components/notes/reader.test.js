import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { FlatList } from "react-native";

import SectionEditorRoute from "../../../app/student/notes/[id]/edit";
import ReaderRoute from "../../../app/student/notes/[id]/index";
import { buildNote, buildSection, NOTE_ID } from "../../../testing/noteFactories";
import { pressButton, pressControl } from "../../../testing/actions";
import { mockApi, renderRoutes, renderScreen } from "../../../testing/render";
import { getUserValue, setUserValue } from "../../store/userValues.store";
import { resetMemory, startTestApp } from "../../../testing/testApp";
import { createTheme, ThemeContext } from "../../theme";
import { ReaderScreen } from "./ReaderScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const NOTE_PATH = `/notes/${NOTE_ID}`;
const SHARE_URL = "https://bellnote.test/shared/token";
const ROUTES = {
  "student/notes/[id]/index": ReaderRoute,
  "student/notes/[id]/edit": SectionEditorRoute,
};

const listRequests = (method) => mockApi.history[method].map(({ url }) => url);

async function openReader(note, options) {
  mockApi.onGet(NOTE_PATH).reply(200, note);
  const view = await renderRoutes(ROUTES, { initialUrl: `/student${NOTE_PATH}`, ...options });
  await screen.findByText(note.title);
  return view;
}

/** Kills the app after its pending storage writes and opens the note again. */
async function reopenReader(view, options) {
  await act(() => jest.advanceTimersByTimeAsync(10));
  view.unmount();
  resetMemory();
  return renderRoutes(ROUTES, { initialUrl: `/student${NOTE_PATH}`, ...options });
}

function reopenReaderOffline(view) {
  mockApi.onGet(NOTE_PATH).networkError();
  return reopenReader(view, { isOnline: false });
}

async function goToSection4() {
  await pressButton("Contents 1/5");
  await pressButton("4. Topic 4");
}

describe("reading position", () => {
  test("ignores a scroll event that arrives after the tutor was opened", async () => {
    await openReader(buildNote());
    await goToSection4();
    const list = screen.UNSAFE_getByType(FlatList);
    list.instance.getLayout = (index) => ({ y: index * 400, height: 400 });
    list.instance.getFirstItemOffset = () => 0;
    list.instance.scrollToIndex = jest.fn();
    fireEvent(list, "load");
    await act(() => jest.advanceTimersByTimeAsync(200));

    await pressButton("Ask tutor");
    await act(async () => list.props.onScroll({ nativeEvent: { contentOffset: { y: 0 } } }));

    expect(getUserValue(`notes.position.${NOTE_ID}`).sectionId).toBe("section-4");
  });

  test("acceptance 12: a note read to section 4 reopens there, also offline", async () => {
    const view = await openReader(buildNote(), { isOnline: false });
    await goToSection4();

    await reopenReaderOffline(view);

    expect(await screen.findByText("Contents 4/5")).toBeOnTheScreen();
  });

  test("is sent to the server after a pause", async () => {
    mockApi.onPut(`${NOTE_PATH}/position`).reply(204);
    await openReader(buildNote());
    await goToSection4();

    await act(() => jest.advanceTimersByTimeAsync(2000));

    const sectionIds = mockApi.history.put.map(({ data }) => JSON.parse(data).sectionId);
    expect(sectionIds).toEqual(["section-4"]);
  });

  test("comes from the server on a new phone", async () => {
    const position = { sectionId: "section-3", offset: 0, readAt: "2027-03-02T10:00:00Z" };

    await openReader(buildNote({ position }));

    expect(screen.getByText("Contents 3/5")).toBeOnTheScreen();
  });

  test("follows another phone that read on after this one", async () => {
    const view = await openReader(buildNote());
    await goToSection4();
    const position = { sectionId: "section-2", offset: 0, readAt: "2099-01-01T00:00:00Z" };
    mockApi.onGet(NOTE_PATH).reply(200, buildNote({ position }));

    await reopenReader(view);

    expect(await screen.findByText("Contents 2/5")).toBeOnTheScreen();
  });

  test("is sent at the next opening when the app was killed before the pause", async () => {
    const position = { sectionId: "section-4", offset: 0, readAt: "2027-03-02T10:00:00Z" };
    await startTestApp();
    await setUserValue(`notes.position.${NOTE_ID}`, position);

    await openReader(buildNote());

    await waitFor(() => expect(mockApi.history.put[0].data).toBe(JSON.stringify(position)));
  });
});

describe("a deleted note", () => {
  const DELETED_MESSAGE = "This note is no longer in your library";

  test("leaves no cached copy when it is deleted on this phone", async () => {
    await openReader(buildNote(), { isOnline: false });

    await pressButton("Note options");
    await pressButton("Delete note");
    await pressButton("Delete");
    await act(() => jest.advanceTimersByTimeAsync(10));

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain("Body of topic");
  });

  test("does not come back offline after another phone deleted it", async () => {
    const firstView = await openReader(buildNote());
    mockApi.onGet(NOTE_PATH).reply(404, { code: "note_not_found" });
    const secondView = await reopenReader(firstView);
    await screen.findByText(DELETED_MESSAGE);

    await reopenReaderOffline(secondView);

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
  });
});

test("an opened note's subject list is cached for offline use", async () => {
  await openReader(buildNote());

  const request = mockApi.history.get.find(({ url }) => url === "/notes");
  expect(request.params.subject).toBe("Biology");
});

test("reading mode shows one section a page", async () => {
  await openReader(buildNote());

  fireEvent.press(screen.getByRole("switch", { name: "Reading mode" }));
  await pressButton("Next");

  expect(screen.getAllByText(/^Body of topic/)).toHaveLength(1);
  expect(screen.getByText("Body of topic 2.")).toBeOnTheScreen();
});

test("reading mode is a switch", async () => {
  await openReader(buildNote());

  await pressControl("switch", "Reading mode");

  expect(screen.getByRole("switch", { name: "Reading mode" })).toBeChecked();
});

test("reading mode enlarges the heading with the text", async () => {
  await openReader(buildNote());

  await pressControl("switch", "Reading mode");

  expect(screen.getByRole("heading", { name: "1. Topic 1" })).toHaveStyle({ fontSize: 25 });
});

test("reading mode still turns the page while a sentence is selected", async () => {
  await openReader(buildNote());
  fireEvent.press(screen.getByRole("switch", { name: "Reading mode" }));
  fireEvent.press(screen.getByText("Body of topic 1."));

  await pressButton("Next");

  expect(screen.getByText("Body of topic 2.")).toBeOnTheScreen();
});

test("a bookmark applies at once while offline", async () => {
  await openReader(buildNote(), { isOnline: false });

  fireEvent.press(screen.getByRole("checkbox", { name: "Bookmark: Topic 2" }));

  await waitFor(() => expect(screen.getByLabelText("Bookmark: Topic 2")).toBeChecked());
});

describe("sentence selection", () => {
  async function selectTwoSentences() {
    const body = "First one. Second **one**. Third one.";
    const view = await openReader(buildNote({ sections: [buildSection(1, { body })] }));
    fireEvent(screen.getByText("Second one."), "longPress");
    fireEvent.press(screen.getByText("Third one."));
    return view;
  }

  test("opens the tutor with the quote", async () => {
    const view = await selectTwoSentences();

    await pressButton("Ask tutor");

    expect(view.getPathname()).toBe("/student/tutor/new");
    expect(view.getSearchParams()).toMatchObject({
      noteId: NOTE_ID,
      quote: "Second one. Third one.",
    });
  });

  test("copies the sentences", async () => {
    await selectTwoSentences();

    await pressButton("Copy");

    await screen.findByText("Copied");
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith("Second one. Third one.");
  });
});

test("each section has a button that asks the tutor about it", async () => {
  const view = await openReader(buildNote());

  await pressButton("Ask tutor: Topic 2");

  expect(view.getSearchParams().quote).toBe("Topic 2\nBody of topic 2.");
});

describe("correction", () => {
  async function submitCorrection() {
    await pressButton("Edit section: Topic 1");
    fireEvent.changeText(await screen.findByLabelText("Text"), "Corrected.");
    await pressButton("Save");
  }

  test("shows in the reader while offline", async () => {
    await openReader(buildNote(), { isOnline: false });

    await submitCorrection();

    expect(await screen.findByText("Corrected.")).toBeOnTheScreen();
  });

  test("keeps the typed text when the server refuses it", async () => {
    mockApi.onPut().reply(404, { code: "note_not_found" });
    await openReader(buildNote());

    await submitCorrection();

    await screen.findByText("This note is no longer in your library");
    expect(screen.getByDisplayValue("Corrected.")).toBeOnTheScreen();
  });

  test("sends the tables, flow and exam points unchanged", async () => {
    const content = {
      tables: [{ headers: ["A", "B"], rows: [["1", ""]] }],
      flow: ["One", "Two"],
      examPoints: ["Point"],
    };
    mockApi.onPut().reply(204);
    await openReader(buildNote({ sections: [buildSection(1, content)] }));

    await submitCorrection();

    await screen.findByText("Saved");
    const request = mockApi.history.put.find(({ url }) => url.includes("/sections/"));
    expect(JSON.parse(request.data)).toEqual({
      heading: "Topic 1",
      body: "Corrected.",
      ...content,
    });
  });
});

describe("sharing", () => {
  test("sends the link through the share sheet", async () => {
    const { adapters } = await openReader(buildNote({ shareUrl: SHARE_URL }));

    await pressButton("Share note");
    await pressButton("Send link");

    expect(adapters.shareSheet.shareText).toHaveBeenCalledWith({
      title: "Respiration",
      message: `Respiration\n${SHARE_URL}`,
    });
  });

  test("is in the note's menu at large text sizes", async () => {
    await renderScreen(
      <ThemeContext value={createTheme({ systemFontScale: 2 })}>
        <ReaderScreen note={buildNote()} />
      </ThemeContext>,
    );

    await pressButton("Note options");
    await pressButton("Share note");

    expect(await screen.findByRole("button", { name: "Create link" })).toBeOnTheScreen();
  });

  test("does not revoke the link when the dialog is cancelled", async () => {
    await openReader(buildNote({ shareUrl: SHARE_URL }));

    await pressButton("Share note");
    await pressButton("Stop sharing");
    await pressButton("Cancel");

    expect(listRequests("delete")).toEqual([]);
  });

  test("cannot create a link offline", async () => {
    await openReader(buildNote(), { isOnline: false });

    await pressButton("Share note");

    expect(screen.getByRole("button", { name: "Create link" })).toBeDisabled();
  });
});
