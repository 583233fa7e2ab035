import { fireEventAsync, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(role: Role, name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Tabs have the button role on iOS, which is the platform that Jest simulates. */
export const openTab = pressButton;

export async function enterText(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
