import { buildData, toInstant } from '../../test/builders';
import { createTestServices } from '../../test/launchStore';
import { getWallClock } from '../domain/dates';
import { buildNotificationPlan } from './buildNotificationPlan';
import { createNotificationSync } from './createNotificationSync';

test('syncNotifications moves reminders from another zone to 07:00 in this zone', async () => {
  const { notifier } = await createTestServices();
  const { syncNotifications } = createNotificationSync(notifier);
  const localPlan = buildNotificationPlan(buildData(), toInstant('2027-01-11T06:30'));
  const tokyoPlan = localPlan.map((item) => ({
    ...item,
    fireAt: toInstant(`${getWallClock(item.fireAt).date}T07:00+09:00`),
  }));

  await syncNotifications(tokyoPlan, []);
  await syncNotifications(localPlan, []);

  const times = notifier.getScheduledItems().map(({ fireAt }) => getWallClock(fireAt).time);
  expect(times).toEqual(Array(51).fill('07:00'));
});
