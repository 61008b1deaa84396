import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

/** Presses the control with the accessible `name`, a string or a regular expression. */
export async function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  await act(async () => fireEvent.press(control));
  await advanceTime();
}

/** Replaces the text of the input labelled `label`, then leaves the input. */
export async function enterText(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
  await advanceTime();
}

/** Picks `localTime`, "2024-05-10" or "2024-05-10T14:30", in the date field labelled `label`. */
export async function pickDate(label, localTime) {
  await pressControl(new RegExp(`^${label}:`));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Picked date'), localTime));
  await advanceTime();
}

/** Returns the accessible names of the matching controls, in tree order. */
export function getControlNames(name, role = 'button') {
  return screen.queryAllByRole(role, { name }).map((control) => control.props.accessibilityLabel);
}

/** Lets the app log errors during this test. Returns the mock that receives them. */
export function allowLoggedErrors() {
  return jest.spyOn(console, 'error').mockImplementation(() => {});
}
