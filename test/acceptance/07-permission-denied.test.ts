import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '../fakes/createFakeServices';
import { DENIED, PROMPTABLE } from '../fakes/fakeScheduler';
import { enterText, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';

test('refusing the permission for an interval shows the banner and schedules nothing', async () => {
  const services = await createFakeServices();
  services.scheduler.permission = PROMPTABLE;
  services.scheduler.promptResult = DENIED;
  await renderApp(services, '/tools');

  await pressControl('Add tool');
  await enterText('Name', 'Bandsaw');
  await enterText('Maintenance interval', '30');
  await pressControl('Save');
  await pressControl('Back');

  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  expect(services.scheduler.scheduleReminder).not.toHaveBeenCalled();
});
