import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses the button `name` once it appears. The handler is not awaited: it may await a dialog. */
export async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => void fireEvent.press(button));
}
