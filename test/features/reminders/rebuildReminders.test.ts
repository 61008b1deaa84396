import { updateRecord } from '@/db/records';
import { tools } from '@/db/schema';
import { deleteTool, getTool, setNotificationId } from '@/db/tools';
import { rebuildReminders } from '@/features/reminders/rebuildReminders';

import { PROMPTABLE } from '../../fakes/fakeScheduler';
import { allowLoggedErrors } from '../../support/actions';
import { setTimeZone } from '../../support/device';
import { CREATED_AT, insertTool } from '../../support/records';
import {
  createServicesWithFixedClock,
  DUE_LATER,
  DUE_TODAY,
  getPendingTimes,
  OVERDUE,
} from '../tools/toolFixtures';

let services;
let database;
let scheduler;

beforeEach(async () => {
  services = await createServicesWithFixedClock();
  ({ database, scheduler } = services);
});

function getPendingToolIds() {
  return scheduler.pendingReminders.map(({ toolId }) => toolId);
}

test.each([
  ['08:59', '2024-06-10T09:00:00Z', 'Maintenance is due today.'],
  ['09:01', '2024-06-11T09:00:00Z', 'Maintenance is overdue.'],
])('a tool due today, rebuilt at %s, is scheduled for %s', async (timeOfDay, time, body) => {
  jest.setSystemTime(new Date(`2024-06-10T${timeOfDay}:00Z`));
  insertTool(database, DUE_TODAY);
  await rebuildReminders(services);
  expect(scheduler.pendingReminders).toMatchObject([
    { title: 'Smoothing plane', body, time: new Date(time) },
  ]);
});

test('an interval across a daylight saving change is scheduled for 09:00 local', async () => {
  setTimeZone('Europe/Berlin');
  insertTool(database, { intervalDays: 180, lastMaintained: '2024-06-01' });
  await rebuildReminders(services);
  expect(getPendingTimes(services)).toEqual(['2024-11-28T08:00:00.000Z']);
});

describe('100 tools with intervals', () => {
  let toolIds;

  beforeEach(async () => {
    // Inserted latest first, so that row order differs from date order.
    toolIds = Array.from(
      { length: 100 },
      (_, index) =>
        insertTool(database, { intervalDays: 100 - index, lastMaintained: '2024-06-10' }).id,
    ).reverse();
    await rebuildReminders(services);
  });

  test('the 60 earliest are pending', () => {
    expect(getPendingToolIds()).toEqual(toolIds.slice(0, 60));
  });

  test('the other 40 follow once 40 earlier tools have later dates', async () => {
    for (const id of toolIds.slice(0, 40))
      updateRecord(database, tools, id, { intervalDays: 365 }, CREATED_AT);
    await rebuildReminders(services);
    expect(getPendingToolIds()).toEqual(toolIds.slice(40));
  });

  test('deleting one tool schedules the 61st and reschedules no other', async () => {
    scheduler.scheduleReminder.mockClear();
    deleteTool(database, toolIds[0]);
    await rebuildReminders(services, { changedToolId: toolIds[0] });
    expect(getPendingToolIds()).toEqual(toolIds.slice(1, 61));
    expect(scheduler.scheduleReminder).toHaveBeenCalledTimes(1);
  });
});

describe('scheduling throws for one tool', () => {
  let failedTool;
  let otherTool;

  beforeEach(async () => {
    allowLoggedErrors();
    failedTool = insertTool(database, OVERDUE);
    otherTool = insertTool(database, DUE_LATER);
    scheduler.scheduleReminder.mockRejectedValueOnce(new Error('Alarm refused'));
    await rebuildReminders(services);
  });

  test('the other tools are still scheduled', () => {
    expect(getPendingToolIds()).toEqual([otherTool.id]);
  });

  test('the next rebuild retries', async () => {
    await rebuildReminders(services);
    expect(getPendingToolIds()).toEqual([failedTool.id, otherTool.id]);
  });
});

test.each(['getPermission', 'listPendingIds', 'cancelReminder', 'dismissReminder'])(
  'a rejection from %s is logged, and the next rebuild leaves one reminder',
  async (method) => {
    const logError = allowLoggedErrors();
    const tool = insertTool(database, DUE_LATER);
    await rebuildReminders(services);
    const error = new Error('Service unavailable');
    scheduler[method].mockRejectedValueOnce(error);

    await rebuildReminders(services, { changedToolId: tool.id });
    await rebuildReminders(services);

    expect(logError).toHaveBeenCalledWith(error);
    expect(getPendingToolIds()).toEqual([tool.id]);
  },
);

test('a full rebuild reschedules a reminder that the system still lists', async () => {
  insertTool(database, DUE_LATER);
  await rebuildReminders(services);
  await rebuildReminders(services);
  expect(scheduler.pendingReminders).toMatchObject([{ id: 'notification-2' }]);
});

test('a reminder whose notificationId was discarded is replaced, not duplicated', async () => {
  const tool = insertTool(database, DUE_LATER);
  await rebuildReminders(services);
  setNotificationId(database, tool.id, null);
  await rebuildReminders(services);
  expect(getPendingToolIds()).toEqual([tool.id]);
});

test('storing the notificationId leaves updatedAt unchanged', async () => {
  const tool = insertTool(database, DUE_LATER);
  await rebuildReminders(services);
  expect(getTool(database, tool.id)).toEqual({ ...tool, notificationId: 'notification-1' });
});

test('mayPrompt does not prompt while no tool has an interval', async () => {
  scheduler.permission = PROMPTABLE;
  insertTool(database);
  await rebuildReminders(services, { mayPrompt: true });
  expect(scheduler.requestPermission).not.toHaveBeenCalled();
});
