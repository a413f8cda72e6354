import { act, screen } from "@testing-library/react-native";

import UnsentChangesRoute from "../../../app/unsent-changes";
import { pressButton } from "../../../testing/actions";
import { mockApi, renderAppHook, renderScreen } from "../../../testing/render";
import { useSignOut } from "../../hooks/auth/useSignOut";
import { enqueueWrite } from "../../services/writeQueue";
import { useOverlayStore } from "../../store/overlay.store";
import { SyncStatusStrip } from "./SyncStatusStrip";

const WRITE = {
  kind: "test",
  request: { method: "put", url: "/title" },
  description: { key: "uploads:writes.createInSubject", values: { subject: "Biology" } },
};

async function renderRefusedWrite(element) {
  mockApi.onPut().replyOnce(409, { code: "untranslated", message: "The deadline has passed." });
  await renderScreen(element);
  await act(() => enqueueWrite(WRITE));
}

test("the strip counts offline changes and opens their list", async () => {
  const view = await renderScreen(<SyncStatusStrip />, { isOnline: false });
  await act(() => enqueueWrite(WRITE));

  await pressButton("Offline · 1 change waiting");

  expect(view.getPathname()).toBe("/unsent-changes");
});

test("the strip reports a refused change", async () => {
  await renderRefusedWrite(<SyncStatusStrip />);

  expect(await screen.findByRole("button", { name: "1 change wasn't sent" })).toBeOnTheScreen();
});

test("the list describes a refused change with the server's reason", async () => {
  await renderRefusedWrite(<UnsentChangesRoute />);

  expect(await screen.findByText("The deadline has passed.")).toBeOnTheScreen();
  expect(screen.getByText("Upload pages for Biology")).toBeOnTheScreen();
});

test("a retried change leaves the list once it is accepted", async () => {
  await renderRefusedWrite(<UnsentChangesRoute />);
  mockApi.onPut().reply(204);

  await pressButton("Retry: Upload pages for Biology");

  expect(await screen.findByText("All your changes have been sent")).toBeOnTheScreen();
});

test("a change is discarded after confirmation", async () => {
  await renderRefusedWrite(<UnsentChangesRoute />);

  await pressButton("Discard: Upload pages for Biology");
  await pressButton("Discard");

  expect(await screen.findByText("All your changes have been sent")).toBeOnTheScreen();
});

test("sign-out warns about unsent changes", async () => {
  const { result } = await renderAppHook(useSignOut, { isOnline: false });
  await act(() => enqueueWrite(WRITE));

  await act(async () => void result.current());

  expect(useOverlayStore.getState().dialog.message).toMatch(/^1 change hasn't been sent/);
});
