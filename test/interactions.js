import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the element is on the screen and enabled, then presses it. */
export async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
