import { act, screen, waitFor } from "@testing-library/react-native";

import SubjectRoute from "../../../app/student/subject";
import UploadRoute from "../../../app/student/upload";
import ProcessingRoute from "../../../app/student/uploads/[id]";
import { pressButton, pressControl } from "../../../testing/actions";
import { TEST_PHOTO } from "../../../testing/createTestAdapters";
import { buildNoteSummary } from "../../../testing/noteFactories";
import { mockApi, renderRoutes } from "../../../testing/render";
import { setUserValue } from "../../store/userValues.store";
import { getWrites } from "../../store/writeQueue.store";
import { StudyScreen } from "../notes/StudyScreen";

const ROUTES = {
  index: StudyScreen,
  "student/subject": SubjectRoute,
  "student/upload": UploadRoute,
  "student/uploads/[id]": ProcessingRoute,
};
const PDF = {
  uri: "file:///cache/cells.pdf",
  name: "cells.pdf",
  mimeType: "application/pdf",
  size: 2048,
};
const UPLOAD = {
  id: "u1",
  fileName: "cells.pdf",
  subject: null,
  status: "processing",
  stage: "writing",
  pages: 12,
  readPageCount: 12,
  writtenPageCount: 8,
  skippedPages: [],
  error: null,
  noteIds: [],
  notes: [],
};
const DONE_UPLOAD = {
  ...UPLOAD,
  status: "done",
  noteIds: ["n1"],
  notes: [{ id: "n1", subject: "Biology", unit: "Cells", title: "Respiration" }],
};

const createPhoto = (name) => ({ ...TEST_PHOTO, name });

const renderComposer = (options) =>
  renderRoutes(ROUTES, { initialUrl: "/student/upload", ...options });

async function choosePhotos({ adapters }, photos) {
  adapters.photoLibrary.pickImages.mockResolvedValue(photos);
  await pressButton(/Photo library/);
}

async function chooseDocuments({ adapters }, documents) {
  adapters.documentPicker.pickDocuments.mockResolvedValue(documents);
  await pressButton(/Choose a PDF/);
}

async function submitUpload() {
  await act(() => setUserValue("uploads.isDisclosureAccepted", true));
  await pressButton("Make notes");
}

function renderProcessing(upload) {
  mockApi.onGet("/uploads/u1").reply(200, upload);
  return renderRoutes(ROUTES, { initialUrl: "/student/uploads/u1" });
}

describe("choosing pages", () => {
  test("queues photos in the order the student arranged", async () => {
    const view = await renderComposer({ isOnline: false });
    await choosePhotos(view, ["a.jpg", "b.jpg", "c.jpg"].map(createPhoto));

    await pressButton("Move Photo 3 up");
    await pressButton("Remove Photo 1");
    await submitUpload();

    expect(getWrites()[0].files.map((file) => file.name)).toEqual(["c.jpg", "b.jpg"]);
  });

  test("the camera takes several downscaled pages for the given subject", async () => {
    const { adapters } = await renderComposer({
      initialUrl: "/student/upload?source=camera&subject=Biology",
      isOnline: false,
    });
    adapters.images.downscaleImage.mockResolvedValue(createPhoto("small.jpg"));

    for (const count of ["1 / 30", "2 / 30"]) {
      await pressButton("Take photo");
      await screen.findByText(count);
    }
    await pressButton("Done");
    await submitUpload();

    expect(getWrites()).toMatchObject([
      {
        request: { data: { subject: "Biology" } },
        files: [{ name: "small.jpg" }, { name: "small.jpg" }],
      },
    ]);
  });

  test("the camera's flashlight is a switch", async () => {
    await renderComposer({ initialUrl: "/student/upload?source=camera" });

    await pressControl("switch", "Flashlight");

    expect(screen.getByRole("switch", { name: "Flashlight" })).toBeChecked();
  });

  test("the first upload queues nothing until the AI disclosure is accepted", async () => {
    await chooseDocuments(await renderComposer(), [PDF]);

    await pressButton("Make notes");

    expect(await screen.findByText("Pages go to an AI provider")).toBeOnTheScreen();
    expect(getWrites()).toEqual([]);
  });

  test.each([
    [{ name: "report.hwp" }, /Save it as PDF/],
    [{ size: 101 * 1024 * 1024 }, /up to 100 MB/],
  ])("refuses a document with %o before sending", async (changes, reason) => {
    await chooseDocuments(await renderComposer(), [{ ...PDF, ...changes }]);

    expect(screen.getByRole("alert")).toHaveTextContent(reason);
  });

  test("queues the original of a photo that the phone cannot decode", async () => {
    const view = await renderComposer({ isOnline: false });
    view.adapters.images.downscaleImage.mockRejectedValue(new Error("decode failed"));

    await choosePhotos(view, [createPhoto("page.heic")]);
    await submitUpload();

    expect(getWrites()[0].files).toMatchObject([{ name: "page.heic" }]);
  });
});

describe("a refused transfer", () => {
  test("shows the reason and offers other files", async () => {
    mockApi
      .onPost("/uploads")
      .reply(422, { code: "pdf_password_protected", details: { fileIndex: 0 } });
    const view = await renderComposer();
    await chooseDocuments(view, [PDF]);
    await submitUpload();
    expect(await screen.findByText(/This PDF has a password/)).toBeOnTheScreen();

    await pressButton("Choose other files");

    await waitFor(() => expect(view.getPathname()).toBe("/student/upload"));
  });

  test("can be sent again without the refused file", async () => {
    mockApi.onPost("/uploads").reply(422, { code: "file_damaged", details: { fileIndex: 0 } });
    await chooseDocuments(await renderComposer(), [{ ...PDF, name: "broken.pdf" }, PDF]);
    await submitUpload();

    await pressButton("Upload without this file");

    await waitFor(() =>
      expect(mockApi.history.post[1].data.getAll("files")).toEqual(["cells.pdf"]),
    );
  });
});

describe("processing", () => {
  test("polls until the notes are ready", async () => {
    await renderProcessing(UPLOAD);
    await screen.findByRole("heading", { name: "Organised 8 of 12 pages" });

    mockApi.onGet("/uploads/u1").reply(200, DONE_UPLOAD);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(await screen.findByRole("button", { name: /Respiration/ })).toBeOnTheScreen();
  });

  test("reports skipped pages with the result", async () => {
    await renderProcessing({
      ...DONE_UPLOAD,
      skippedPages: [{ page: 7, reason: "unreadable", detail: null }],
    });

    expect(await screen.findByText("Page 7 couldn't be read")).toBeOnTheScreen();
  });

  test("retries a failed upload", async () => {
    await renderProcessing({ ...UPLOAD, status: "failed", error: "ai_unavailable" });
    await screen.findByText(/The AI service isn't responding/);
    mockApi.onPost("/uploads/u1/retry").reply(200, UPLOAD).onGet("/uploads/u1").reply(200, UPLOAD);

    await pressButton("Retry");

    expect(await screen.findByText("Organised 8 of 12 pages")).toBeOnTheScreen();
  });

  test("cancels after confirmation", async () => {
    mockApi.onDelete("/uploads/u1").reply(204);
    await renderProcessing(UPLOAD);

    await pressButton("Cancel upload");
    await screen.findByText("Cancel this upload?");
    await pressButton("Cancel upload");

    expect(await screen.findByText("Upload cancelled")).toBeOnTheScreen();
    expect(mockApi.history.delete).toHaveLength(1);
  });

  test("a finished upload leaves the Study tab once its result is seen", async () => {
    mockApi.onGet("/uploads").reply(200, { items: [DONE_UPLOAD] });
    mockApi.onGet("/uploads/u1").reply(200, DONE_UPLOAD).onPost("/uploads/u1/dismiss").reply(204);
    await renderRoutes(ROUTES);

    await pressButton(/Your notes are ready/);
    await pressButton("Close");

    await waitFor(() => expect(screen.queryByText("Your notes are ready")).toBeNull());
  });
});

describe("a subject's screen", () => {
  function renderSubject(uploads) {
    mockApi.onGet("/uploads").reply(200, { items: uploads });
    mockApi.onGet("/notes").reply(200, { items: [], nextCursor: null });
    return renderRoutes(ROUTES, { initialUrl: "/student/subject?subject=Biology" });
  }

  test("shows the progress of its own uploads only", async () => {
    await renderSubject([
      { ...UPLOAD, subject: "Biology" },
      { ...UPLOAD, id: "u2", subject: "History", fileName: "joseon.pdf" },
    ]);

    expect(await screen.findByText(/cells\.pdf/)).toBeOnTheScreen();
    expect(screen.queryByText(/joseon\.pdf/)).toBeNull();
  });

  test("lists the new note when its upload finishes", async () => {
    await renderSubject([{ ...UPLOAD, subject: "Biology" }]);
    await screen.findByText("Organised 8 of 12 pages");

    mockApi.onGet("/uploads").reply(200, { items: [DONE_UPLOAD] });
    mockApi.onGet("/notes").reply(200, { items: [buildNoteSummary()], nextCursor: null });
    await act(() => jest.advanceTimersByTimeAsync(2500));

    expect(await screen.findByText("Respiration")).toBeOnTheScreen();
  });
});
