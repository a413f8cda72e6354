import { useQuery } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";

import { mockApi, renderAppHook, setOnline } from "../../../testing/render";
import { apiClient } from "../../services/apiClient";
import { enqueueWrite } from "../../services/writeQueue";
import { usePendingWrites } from "./useWrites";

const REDUCERS = { rename: (note, title) => ({ ...note, title }) };
const RENAME_WRITE = {
  kind: "rename",
  payload: "Edited",
  request: { method: "patch", url: "/note", data: { title: "Edited" } },
  invalidates: [["note"]],
};

function useNote() {
  const queryFn = async () => (await apiClient.get("/note")).data;
  return usePendingWrites(useQuery({ queryKey: ["note"], queryFn }), REDUCERS);
}

async function renderNote(options) {
  mockApi.onGet("/note").reply(200, { title: "Original" });
  const { result } = await renderAppHook(useNote, options);
  await waitFor(() => expect(result.current.data).toBeDefined());
  return result;
}

beforeEach(() => jest.useFakeTimers());

test("a refetch does not hide a queued edit", async () => {
  const result = await renderNote({ isOnline: false });
  await act(() => enqueueWrite(RENAME_WRITE));

  await act(() => result.current.refetch());

  expect(result.current.data.title).toBe("Edited");
});

test("a refused edit is rolled back", async () => {
  mockApi.onPatch("/note").reply(409);
  const result = await renderNote({ isOnline: false });
  await act(() => enqueueWrite(RENAME_WRITE));

  await setOnline(true);

  await waitFor(() => expect(result.current.data.title).toBe("Original"));
});

test("a sent edit stays visible when the refetch after it fails", async () => {
  mockApi.onPatch("/note").reply(204);
  const result = await renderNote();
  mockApi.onGet("/note").networkError();

  await act(() => enqueueWrite(RENAME_WRITE));

  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(result.current.data.title).toBe("Edited");
});

test("data fetched after a sent edit replaces it", async () => {
  mockApi.onPatch("/note").reply(204);
  const result = await renderNote();
  mockApi.onGet("/note").reply(200, { title: "Edited on another phone" });

  await act(() => enqueueWrite(RENAME_WRITE));

  await waitFor(() => expect(result.current.data.title).toBe("Edited on another phone"));
});
