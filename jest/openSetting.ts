import { pressButton, pressControl } from './userActions';

/** Presses the row of Settings whose label starts with `label`. */
export async function openSetting(label: string) {
  await pressControl('Settings', 'tab');
  await pressButton(new RegExp(`^${label}`));
}
