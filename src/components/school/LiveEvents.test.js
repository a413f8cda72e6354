import { act, screen } from "@testing-library/react-native";

import { mockApi, renderScreen, SCHOOL_STUDENT, setOnline } from "../../../testing/render";
import { NoticesTile } from "../notices/NoticesTile";
import { LiveEvents } from "./LiveEvents";

async function renderLiveTile(user = SCHOOL_STUDENT) {
  mockApi.onGet("/notices/unread").replyOnce(200, { noticeIds: [] });
  mockApi.onGet("/notices/unread").reply(200, { noticeIds: ["notice-1"] });
  const { adapters } = await renderScreen(
    <>
      <LiveEvents />
      <NoticesTile />
    </>,
    { user },
  );
  return adapters.push;
}

function emitMessage(push, type, data = {}) {
  const [listener] = push.onMessage.mock.lastCall;
  act(() => listener({ type, data }));
}

test("announces a new notice and refreshes the unread count", async () => {
  const push = await renderLiveTile();
  await screen.findByText("0");

  emitMessage(push, "notice.posted", { title: "Sports day" });

  expect(screen.getByText("New notice: Sports day")).toBeOnTheScreen();
  expect(await screen.findByText("1")).toBeOnTheScreen();
});

test("refreshes after a reconnection, since events may have been missed", async () => {
  const push = await renderLiveTile();
  await screen.findByText("0");
  emitMessage(push, "ready");

  emitMessage(push, "ready");

  expect(await screen.findByText("1")).toBeOnTheScreen();
});

test("the first connection does not repeat the requests of the launch", async () => {
  const push = await renderLiveTile();
  await screen.findByText("0");

  emitMessage(push, "ready");
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(mockApi.history.get.filter(({ url }) => url === "/notices/unread")).toHaveLength(1);
});

test("a first connection long after the launch refreshes", async () => {
  const push = await renderLiveTile();
  await screen.findByText("0");
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  emitMessage(push, "ready");

  expect(await screen.findByText("1")).toBeOnTheScreen();
});

test("announces an acceptance by the club's name", async () => {
  const push = await renderLiveTile();

  emitMessage(push, "club.decided", { title: "Band", status: "accepted" });

  expect(await screen.findByText("You're accepted to Band")).toBeOnTheScreen();
});

test("unregisters while offline", async () => {
  const push = await renderLiveTile();

  await setOnline(false);

  const unregister = push.register.mock.results[0].value;
  expect(unregister).toHaveBeenCalled();
});

test("does not register for a student without a school", async () => {
  const push = await renderLiveTile({ ...SCHOOL_STUDENT, accountType: "personal", schoolId: null });

  expect(push.register).not.toHaveBeenCalled();
});
