import { act, fireEvent, screen } from "@testing-library/react-native";

import { mockApi, renderScreen, SCHOOL_STUDENT } from "../../../testing/render";
import { usePreferencesStore } from "../../store/preferences.store";
import { SchoolScreen } from "./SchoolScreen";

test.each([1, 2])("each sub-tab leads to the next at text scale %d", async (textScale) => {
  mockApi.onGet().reply(200, { items: [], nextCursor: null, noticeIds: [] });
  await renderScreen(<SchoolScreen />, { user: SCHOOL_STUDENT });
  await act(() => usePreferencesStore.setState({ textScale }));

  for (const [name, emptyText] of [
    ["Assessments", "No current assessments"],
    ["Clubs", "No clubs yet"],
    ["Notices", "No notices yet"],
  ]) {
    fireEvent.press(screen.getByRole("radio", { name }));

    expect(await screen.findByText(emptyText)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name })).toBeChecked();
  }
});
