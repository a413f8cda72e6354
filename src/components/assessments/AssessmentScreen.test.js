import { screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../../../testing/actions";
import {
  mockApi,
  renderAppHook,
  renderScreen,
  SCHOOL_STUDENT,
  setOnline,
} from "../../../testing/render";
import { useUpcomingDeadlines } from "../../hooks/assessments/useAssessments";
import { AssessmentList } from "./AssessmentList";
import { AssessmentScreen } from "./AssessmentScreen";

const BEFORE_DEADLINE = new Date("2027-03-17T01:00:00Z");
const AFTER_DEADLINE = new Date("2027-03-21T01:00:00Z");
const ASSESSMENT = {
  id: "essay",
  title: "Essay",
  subject: "English",
  instructions: "",
  dueAt: "2027-03-20T00:00:00Z",
  audience: [],
  submission: null,
};
const SUBMISSION = {
  submittedAt: "2027-03-16T00:00:00Z",
  late: false,
  files: [{ id: "file-1", name: "draft.hwp", mediaType: "application/x-hwp", byteCount: 2048 }],
};
const PICKED_FILE = { uri: "file:///a", name: "essay.pdf", mimeType: "application/pdf", size: 9 };

async function renderAssessment({ submission = null, now = BEFORE_DEADLINE } = {}) {
  mockApi.onGet("/assessments/essay").reply(200, { ...ASSESSMENT, submission });
  const view = await renderScreen(<AssessmentScreen id="essay" />, { user: SCHOOL_STUDENT, now });
  await screen.findByText("Essay");
  return view.adapters;
}

async function pickFile(adapters, file = PICKED_FILE) {
  adapters.documentPicker.pickDocuments.mockResolvedValue([file]);
  await pressButton("Add files");
  await screen.findByText(new RegExp(file.name));
}

test("says that a submission queued offline is not submitted yet", async () => {
  await pickFile(await renderAssessment());
  await setOnline(false);

  await pressButton("Submit");

  expect(await screen.findByText("Not submitted yet")).toBeOnTheScreen();
  expect(mockApi.history.post).toEqual([]);
});

test("shows the server's late mark although the phone's clock is before the deadline", async () => {
  await pickFile(await renderAssessment());
  const submission = { ...SUBMISSION, late: true };
  mockApi.onPost("/assessments/essay/submission").reply(201, submission);
  mockApi.onGet("/assessments/essay").networkError();

  await pressButton("Submit");

  expect(await screen.findByText("Late")).toBeOnTheScreen();
});

test("shows why a resubmission was refused, beside the submission that stands", async () => {
  await pickFile(await renderAssessment({ submission: SUBMISSION }));
  mockApi.onPost("/assessments/essay/submission").reply(409, { code: "resubmission_closed" });

  await pressButton("Resubmit");
  await pressButton("Replace");

  expect(await screen.findByText(/your earlier submission stands/)).toBeOnTheScreen();
  expect(screen.getByText("draft.hwp")).toBeOnTheScreen();
});

test("refuses an unsupported file before any upload", async () => {
  await pickFile(await renderAssessment(), { ...PICKED_FILE, name: "game.exe" });

  expect(screen.getByRole("alert")).toHaveTextContent(/game.exe isn't a PDF/);
  expect(screen.getByRole("button", { name: "Submit" })).toBeDisabled();
});

test("attaches a library photo as its copy without location data", async () => {
  const { photoLibrary, images } = await renderAssessment();
  photoLibrary.pickImages.mockResolvedValue([{ uri: "file:///a", name: "poster.heic" }]);
  images.downscaleImage.mockResolvedValue({ uri: "file:///b", name: "poster.jpeg" });

  await pressButton("Add photos");

  expect(await screen.findByText("poster.jpeg")).toBeOnTheScreen();
});

test("warns that a first submission after the deadline is marked late", async () => {
  await renderAssessment({ now: AFTER_DEADLINE });

  expect(screen.getByText(/it will be marked late/)).toBeOnTheScreen();
});

test("offers no resubmission after the deadline", async () => {
  await renderAssessment({ submission: SUBMISSION, now: AFTER_DEADLINE });

  expect(screen.queryByRole("button", { name: "Add files" })).toBeNull();
});

test("attaches the other library photos when one cannot be decoded", async () => {
  const { photoLibrary, images } = await renderAssessment();
  photoLibrary.pickImages.mockResolvedValue([{ name: "broken.heic" }, { name: "poster.heic" }]);
  images.downscaleImage
    .mockRejectedValueOnce(new Error("decode failed"))
    .mockResolvedValue({ uri: "file:///b", name: "poster.jpeg" });

  await pressButton("Add photos");

  expect(await screen.findByText("poster.jpeg")).toBeOnTheScreen();
  expect(screen.getByText(/^broken.heic is empty or damaged/)).toBeOnTheScreen();
});

test("the current list keeps what was missed in the past week", async () => {
  const pastItems = [
    { ...ASSESSMENT, id: "missed", title: "Missed essay" },
    { ...ASSESSMENT, id: "done", title: "Submitted essay", submission: SUBMISSION },
    { ...ASSESSMENT, id: "old", title: "Old essay", dueAt: "2027-03-10T00:00:00Z" },
  ];
  mockApi
    .onGet("/assessments")
    .reply(({ params }) => [
      200,
      { items: params.deadline === "past" ? pastItems : [], nextCursor: null },
    ]);

  await renderScreen(<AssessmentList />, { user: SCHOOL_STUDENT, now: AFTER_DEADLINE });

  expect(await screen.findByText(/essay/)).toHaveTextContent("Missed essay");
});

test("upcoming deadlines leave out what is already submitted", async () => {
  const items = [ASSESSMENT, { ...ASSESSMENT, id: "done", submission: SUBMISSION }];
  mockApi.onGet("/assessments").reply(200, { items, nextCursor: null });

  const { result } = await renderAppHook(useUpcomingDeadlines, { user: SCHOOL_STUDENT });

  await waitFor(() => expect(result.current).toEqual([ASSESSMENT]));
});
