import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits for the enabled control with `role` and `name`, and presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}
