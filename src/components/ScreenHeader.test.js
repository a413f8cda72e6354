import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { DeviceEventEmitter, Platform } from "react-native";

import { renderScreen } from "../../testing/render";
import { confirmAction } from "../store/overlay.store";
import { ScreenHeader } from "./ScreenHeader";

const pressAndroidBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

async function renderHeader() {
  const onBack = jest.fn();
  const view = await renderScreen(<ScreenHeader title="Preview" onBack={onBack} />);
  return { onBack, view };
}

const describeOnAndroid = Platform.OS === "android" ? describe : describe.skip;

describeOnAndroid("Android's back button", () => {
  test("calls onBack", async () => {
    const { onBack } = await renderHeader();

    await pressAndroidBack();

    expect(onBack).toHaveBeenCalledTimes(1);
  });

  test("pops a screen above without calling onBack", async () => {
    const { onBack, view } = await renderHeader();
    await act(async () => router.push("/next"));

    await pressAndroidBack();

    expect(view.getPathname()).toBe("/");
    expect(onBack).not.toHaveBeenCalled();
  });

  test("closes an open dialog without calling onBack", async () => {
    const { onBack } = await renderHeader();
    await act(async () => void confirmAction({ title: "Discard?", confirmLabel: "Discard" }));

    await pressAndroidBack();

    expect(screen.queryByText("Discard?")).toBeNull();
    expect(onBack).not.toHaveBeenCalled();
  });
});
