import { act } from 'expo-router/testing-library';

import { showSnackbar } from '@/stores/snackbar';

import { createFakeServices } from '../fakes/createFakeServices';
import { getControlNames, pressControl } from '../support/actions';
import { advanceTime, renderApp } from '../support/renderApp';

test.each([
  [false, []],
  [true, ['Undo']],
])('with isScreenReaderEnabled %s, the actions after 10 s are %j', async (isEnabled, expected) => {
  const services = await createFakeServices();
  services.systemUi.isScreenReaderEnabled.mockResolvedValue(isEnabled);
  await renderApp(services);
  act(() => showSnackbar({ text: 'Work started.', action: { label: 'Undo', onPress: jest.fn() } }));
  await advanceTime(10_000);
  expect(getControlNames('Undo')).toEqual(expected);
});

test('opening another screen does not restart the duration', async () => {
  await renderApp(await createFakeServices());
  act(() => showSnackbar({ text: 'Work started.', action: { label: 'Undo', onPress: jest.fn() } }));
  await advanceTime(5000);
  await pressControl('Materials', 'tab');
  expect(getControlNames('Undo')).toEqual(['Undo']);
  await advanceTime(4000);
  expect(getControlNames('Undo')).toEqual([]);
});
