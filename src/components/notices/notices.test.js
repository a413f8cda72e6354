import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import NoticeRoute from "../../../app/student/notices/[id]";
import {
  mockApi,
  renderRoutes,
  renderScreen,
  SCHOOL_STUDENT,
  setOnline,
  STAFF_MEMBER,
} from "../../../testing/render";
import { NoticeEditor } from "./NoticeEditor";
import { NoticeList } from "./NoticeList";

const NOTICE = {
  id: "notice-1",
  title: "Sports day",
  body: "Bring trainers.",
  audience: [],
  postedAt: "2027-03-17T00:00:00Z",
  isRead: false,
};

describe("a student", () => {
  async function renderNoticeList(notice = NOTICE) {
    mockApi.onGet("/notices").reply(200, { items: [notice], nextCursor: null });
    mockApi.onGet("/notices/unread").reply(200, { noticeIds: [NOTICE.id] });
    const routes = { index: NoticeList, "student/notices/[id]": NoticeRoute };
    await renderRoutes(routes, { user: SCHOOL_STUDENT });
    await screen.findByRole("checkbox", { name: "Unread 1" });
  }

  test("opens a listed notice offline, which stops counting as unread", async () => {
    await renderNoticeList();
    await setOnline(false);
    mockApi.onGet("/notices/notice-1").networkError();

    fireEvent.press(await screen.findByText("Sports day"));
    await screen.findByRole("heading", { name: "Sports day" });
    act(() => router.back());

    expect(await screen.findByRole("checkbox", { name: "Unread" })).toBeOnTheScreen();
  });

  test("sees in the list that a notice was edited", async () => {
    await renderNoticeList({ ...NOTICE, editedAt: "2027-03-17T00:30:00Z" });

    expect(await screen.findByText(/Edited/)).toBeOnTheScreen();
  });

  test("does not see the cached text of a deleted notice", async () => {
    await renderNoticeList();
    mockApi.onGet("/notices/notice-1").reply(404, { code: "not_found" });

    fireEvent.press(await screen.findByText("Sports day"));

    expect(await screen.findByText("This is no longer available")).toBeOnTheScreen();
  });
});

describe("a teacher", () => {
  const pressPost = () => fireEvent.press(screen.getByRole("button", { name: "Post" }));

  async function composeNotice() {
    const items = [{ grade: 2, className: "3", department: null, studentCount: 25 }];
    mockApi.onGet("/staff/audience-classes").reply(200, { items });
    await renderScreen(<NoticeEditor />, { user: STAFF_MEMBER });
    fireEvent.changeText(screen.getByLabelText("Title"), "Sports day");
    fireEvent.changeText(screen.getByLabelText("Message"), "Bring trainers.");
  }

  test("posts to the chosen class", async () => {
    mockApi.onPost("/staff/notices").reply(201, NOTICE);
    await composeNotice();

    fireEvent.press(screen.getByRole("button", { name: "Audience, Whole school" }));
    fireEvent.press(await screen.findByRole("checkbox", { name: "Class 2-3" }));
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
    pressPost();

    await screen.findByText("Notice posted");
    expect(JSON.parse(mockApi.history.post[0].data).audience).toEqual([
      { grade: 2, className: "3", department: null },
    ]);
  });

  test("retries a lost post without a duplicate and without losing a later edit", async () => {
    mockApi.onPost("/staff/notices").networkErrorOnce();
    mockApi.onPost("/staff/notices").reply(201, NOTICE);
    mockApi.onPut("/staff/notices/notice-1").reply(204);
    await composeNotice();
    pressPost();
    await screen.findByText(/Can't reach the server/);

    fireEvent.changeText(screen.getByLabelText("Title"), "Sports week");
    pressPost();

    await screen.findByText("Notice posted");
    const [firstKey, secondKey] = mockApi.history.post.map(
      ({ headers }) => headers["Idempotency-Key"],
    );
    expect(secondKey).toBe(firstKey);
    expect(JSON.parse(mockApi.history.put[0].data).title).toBe("Sports week");
  });

  test("is told that posting needs a connection", async () => {
    await composeNotice();

    await setOnline(false);

    await waitFor(() => expect(screen.getByRole("button", { name: "Post" })).toBeDisabled());
    expect(screen.getByText("You need a connection to make changes.")).toBeOnTheScreen();
  });
});
