import { act, fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { advanceTime } from './renderApp';

/** Presses the control with the accessible `name`, a string or a regular expression. */
export async function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  await act(async () => fireEvent.press(control, { nativeEvent: {} }));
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

/** A virtualized list reuses its rows and positions them, so tree order is not screen order. */
function getRowOffset(element) {
  return element
    ? (StyleSheet.flatten(element.props.style)?.top ?? getRowOffset(element.parent))
    : 0;
}

/** Returns the accessible names of the matching controls, from top to bottom. */
export function getControlNames(name, role = 'button') {
  return screen
    .queryAllByRole(role, { name })
    .sort((first, second) => getRowOffset(first) - getRowOffset(second))
    .map((control) => control.props.accessibilityLabel);
}

/** Lets the app log errors during this test. Returns the mock that receives them. */
export function allowLoggedErrors() {
  return jest.spyOn(console, 'error').mockImplementation(() => {});
}
