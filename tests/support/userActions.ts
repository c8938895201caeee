import { fireEventAsync, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Presses the control with `role` and `name`, and lets the resulting promises settle. */
export async function pressControl(role: string, name: Name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(label: Name, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Enters `value` (`YYYY-MM-DD` or `HH:mm`) in the open date or time picker. */
export async function confirmPickerValue(value: string) {
  await enterText(/^(YYYY-MM-DD|HH:mm)$/, value);
  await pressButton('OK');
}
