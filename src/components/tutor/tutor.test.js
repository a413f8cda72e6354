import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { pressButton } from "../../../testing/actions";
import { TEST_PHOTO } from "../../../testing/createTestAdapters";
import { mockApi, renderScreen } from "../../../testing/render";
import { ChatScreen } from "./ChatScreen";
import { ThreadListScreen } from "./ThreadListScreen";

const THREAD = {
  id: "t1",
  title: "Linear equations",
  lastMessageText: "Move the **constant** first.",
  updatedAt: "2027-03-17T01:00:00Z",
};
const QUESTION = { id: "m1", role: "user", text: "Solve 2x + 3 = 11" };
const HINT = { id: "m2", role: "tutor", kind: "hint", hintNumber: 1, text: "Subtract three." };
const MESSAGES_PATH = "/threads/t1/messages";

const getButton = (name) => screen.getByRole("button", { name });
const getSentForms = () => mockApi.history.post.filter(({ url }) => url === MESSAGES_PATH);
const readField = ({ data }, name) => data.getAll(name)[0];
const replyWithHint = (request) => [201, { ...HINT, replyToId: readField(request, "id") }];

async function renderChat(messages, { newThread, ...options } = {}) {
  mockApi.onPost("/threads").reply(201, THREAD);
  mockApi.onGet("/threads/t1").reply(200, THREAD);
  mockApi.onGet(MESSAGES_PATH).reply(200, { items: [...messages].reverse(), nextCursor: null });
  const view = await renderScreen(<ChatScreen threadId="t1" newThread={newThread} />, options);
  await screen.findByLabelText("Message");
  return view;
}

function sendText(text) {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  fireEvent.press(getButton("Send"));
}

test("acceptance 8: the first reply to a problem is shown as hint 1", async () => {
  mockApi.onPost(MESSAGES_PATH).reply(replyWithHint);
  await renderChat([], { newThread: {} });

  sendText(QUESTION.text);

  expect(await screen.findByText("Hint 1 of 2")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Show me the answer" })).toBeNull();
});

test("the first message creates the thread with its quote", async () => {
  mockApi.onPost(MESSAGES_PATH).reply(replyWithHint);
  await renderChat([], { newThread: { quote: "ATP stores energy." } });

  fireEvent.press(getButton("Explain this simply"));

  await screen.findByText(HINT.text);
  expect(JSON.parse(mockApi.history.post[0].data)).toEqual({
    id: "t1",
    quote: "ATP stores energy.",
  });
});

test("deleting a thread clears its cached photos", async () => {
  mockApi.onDelete("/threads/t1").reply(204);
  const { adapters } = await renderChat([QUESTION, { ...HINT, replyToId: QUESTION.id }]);

  await pressButton("Delete this chat");
  await pressButton("Delete");

  await waitFor(() => expect(adapters.images.clearCache).toHaveBeenCalled());
});

test("a new thread about a whole note explains how to quote a sentence", async () => {
  await renderChat([], { newThread: { noteId: "n1" } });

  expect(screen.getByText(/tap it in the note/)).toBeOnTheScreen();
});

test("a collapsed quote shows no Markdown syntax", async () => {
  await renderChat([], { newThread: { quote: `ATP is **${"very ".repeat(50)}useful**.` } });

  expect(screen.getByText(/^ATP is very/)).toBeOnTheScreen();
});

test("offers the answer after the second hint", async () => {
  await renderChat([QUESTION, { ...HINT, hintNumber: 2, replyToId: QUESTION.id }]);

  expect(getButton("Show me the answer")).toBeOnTheScreen();
});

test("resends a failed message under the same id and shows it once", async () => {
  mockApi.onPost(MESSAGES_PATH).networkErrorOnce().onPost(MESSAGES_PATH).reply(replyWithHint);
  await renderChat([]);
  sendText(QUESTION.text);

  fireEvent.press(await screen.findByRole("button", { name: "Resend" }));

  await screen.findByText(HINT.text);
  const [firstId, secondId] = getSentForms().map((request) => readField(request, "id"));
  expect(secondId).toBe(firstId);
  expect(screen.getAllByText(QUESTION.text)).toHaveLength(1);
});

test("offers to resend a stored message that has no reply", async () => {
  await renderChat([QUESTION]);

  expect(getButton("Resend")).toBeEnabled();
});

test("sends a photo without text", async () => {
  mockApi.onPost(MESSAGES_PATH).reply(replyWithHint);
  const { adapters } = await renderChat([]);
  adapters.photoLibrary.pickImages.mockResolvedValue([TEST_PHOTO]);
  fireEvent.press(getButton("Add a photo"));
  fireEvent.press(getButton("Choose from library"));
  await screen.findByRole("button", { name: "Remove the photo" });

  fireEvent.press(getButton("Send"));

  await screen.findByText(HINT.text);
  expect(readField(getSentForms()[0], "image")).toBe(TEST_PHOTO.name);
});

test("disables the chat offline and says why", async () => {
  await renderChat([], { newThread: {}, isOnline: false });

  expect(screen.getByText("The tutor needs a connection.")).toBeOnTheScreen();
  expect(getButton("Add a photo")).toBeDisabled();
  expect(getButton("Send")).toBeDisabled();
});

test("a support reply has helplines that start a call", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderChat([QUESTION, { ...HINT, kind: "support", replyToId: QUESTION.id }]);

  fireEvent.press(getButton("Call 109 Suicide prevention line"));

  expect(openUrl).toHaveBeenCalledWith("tel:109");
});

test("deletes the thread after a confirmation", async () => {
  mockApi.onDelete("/threads/t1").reply(204);
  await renderChat([QUESTION]);

  fireEvent.press(getButton("Delete this chat"));
  fireEvent.press(await screen.findByRole("button", { name: "Delete" }));

  await waitFor(() => expect(mockApi.history.delete).toHaveLength(1));
  expect(await screen.findByText("Chat deleted")).toBeOnTheScreen();
});

test("the list previews a thread without Markdown and opens it", async () => {
  mockApi.onGet("/threads").reply(200, { items: [THREAD], nextCursor: null });
  const view = await renderScreen(<ThreadListScreen />);

  fireEvent.press(await screen.findByText("Move the constant first."));

  expect(view.getPathname()).toBe("/student/tutor/t1");
});
