import { act, fireEvent, screen } from "@testing-library/react-native";

// fireEventAsync would await the handler, which never settles while it waits for a dialog.
export async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => void fireEvent.press(button));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}
