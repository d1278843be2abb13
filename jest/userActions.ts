import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is enabled. Of several matches, it presses the first. */
export async function pressControl(name: string | RegExp, role: string) {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl(name, 'button');
}

export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
