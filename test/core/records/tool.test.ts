import { toolFieldsSchema } from '@/core/records/tool';

test.each([
  [0, false],
  [1, true],
  [1.5, false],
  [3650, true],
  [3651, false],
  [null, true],
])('intervalDays %s is valid: %s', (intervalDays, expected) => {
  expect(toolFieldsSchema.safeParse({ name: 'Lathe', intervalDays }).success).toBe(expected);
});

test('notificationId is discarded', () => {
  expect(toolFieldsSchema.parse({ name: 'Lathe', notificationId: 'a' })).not.toHaveProperty(
    'notificationId',
  );
});
