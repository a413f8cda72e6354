import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits for the enabled control with `role` and `name`, and presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  // fireEventAsync would await the handler, which never settles while it waits for a dialog.
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}
