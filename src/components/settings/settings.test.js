import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { dependencies } from "../../../package.json";
import { pressButton } from "../../../testing/actions";
import {
  mockApi,
  PERSONAL_STUDENT,
  renderScreen,
  SCHOOL_STUDENT,
  STAFF_MEMBER,
} from "../../../testing/render";
import licenses from "../../config/licenses.json";
import { usePreferencesStore } from "../../store/preferences.store";
import { useSessionStore } from "../../store/session.store";
import { setUserValue } from "../../store/userValues.store";
import { AccessibilityScreen } from "./AccessibilityScreen";
import { AccountScreen } from "./AccountScreen";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { SettingsScreen } from "./SettingsScreen";

describe("Settings", () => {
  test("stores the chosen theme", async () => {
    await renderScreen(<SettingsScreen />);

    await pressButton(/^Theme/);
    fireEvent.press(screen.getByRole("radio", { name: "Dark" }));

    expect(usePreferencesStore.getState().theme).toBe("dark");
  });

  test("stores the accessibility preferences", async () => {
    await renderScreen(<AccessibilityScreen />);

    fireEvent.press(screen.getByRole("radio", { name: "130%" }));
    fireEvent.press(screen.getByRole("switch", { name: "Higher contrast" }));

    expect(usePreferencesStore.getState()).toMatchObject({ textScale: 1.3, highContrast: true });
  });

  test("a switch exposes its new state", async () => {
    usePreferencesStore.setState({ highContrast: false });
    await renderScreen(<AccessibilityScreen />);

    fireEvent.press(screen.getByRole("switch", { name: "Higher contrast", checked: false }));

    expect(screen.getByRole("switch", { name: "Higher contrast" })).toBeChecked();
  });

  test("has no school day settings for staff", async () => {
    await renderScreen(<SettingsScreen />, { user: STAFF_MEMBER });

    expect(screen.getByText("Display")).toBeOnTheScreen();
    expect(screen.queryByText("School day")).toBeNull();
  });

  test("shares the data export as a ZIP file", async () => {
    const { adapters } = await renderScreen(<SettingsScreen />);

    await pressButton(/^Export my data/);

    await waitFor(() =>
      expect(adapters.files.shareApiFile).toHaveBeenCalledWith(
        expect.objectContaining({ path: "/me/export", mimeType: "application/zip" }),
      ),
    );
  });

  test("lists every dependency, as `npm run generate:licenses` writes them", () => {
    const names = licenses.map(({ name }) => name);

    expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
  });
});

describe("account", () => {
  test("shows a new name while offline", async () => {
    await renderScreen(<AccountScreen />, { isOnline: false });

    await pressButton(/^Name/);
    fireEvent.changeText(screen.getByDisplayValue("Mina"), "Minji");
    await pressButton("Save");

    expect(await screen.findByText("Minji")).toBeOnTheScreen();
  });

  test("does not offer renaming to a school's student", async () => {
    await renderScreen(<AccountScreen />, { user: SCHOOL_STUDENT });

    expect(screen.getByText("Managed by your school")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Name/ })).toBeNull();
  });
});

describe("account deletion", () => {
  test("warns a school's student that submissions go too", async () => {
    await renderScreen(<DeleteAccountScreen />, { user: SCHOOL_STUDENT });

    await pressButton("Delete my account");

    expect(await screen.findByText(/submissions go too/)).toBeOnTheScreen();
    expect(mockApi.history.delete).toEqual([]);
  });

  test("leaves nothing of the user on the phone", async () => {
    mockApi.onDelete("/me").reply(204);
    const { adapters } = await renderScreen(<DeleteAccountScreen />);
    await setUserValue("draft", "text");

    await pressButton("Delete my account");
    await pressButton("Delete for good");

    await screen.findByText("Your account was deleted");
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain(PERSONAL_STUDENT.id);
    expect(await adapters.tokenStorage.readToken()).toBeNull();
  });

  test("keeps the session when the server is unreachable", async () => {
    mockApi.onDelete("/me").networkError();
    await renderScreen(<DeleteAccountScreen />);

    await pressButton("Delete my account");
    await pressButton("Delete for good");

    await screen.findByText(/Can't reach the server/);
    expect(useSessionStore.getState().status).toBe("signedIn");
  });
});
