import { useQuery } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";

import { mockApi, renderAppHook } from "../../../testing/render";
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

test("a refetch does not hide a queued edit", async () => {
  const result = await renderNote({ isOnline: false });
  await act(() => enqueueWrite(RENAME_WRITE));

  await act(() => result.current.refetch());

  expect(result.current.data.title).toBe("Edited");
});
