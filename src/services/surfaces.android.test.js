import { launchStore } from '../../test/launchStore';
import { silenceErrorLog } from '../../test/silenceErrorLog';
import { eventQueue } from './eventQueue';
import { searchIndex } from './searchIndex';
import { watch } from './watch';

test.each([
  ['watch', watch],
  ['searchIndex', searchIndex],
])('%s reports that it is unavailable', (_, service) => {
  expect(service.isAvailable).toBe(false);
});

test('the store launches without an error on the adapters of absent features', async () => {
  silenceErrorLog();

  await launchStore({ eventQueue, searchIndex, watch });

  expect(console.warn).not.toHaveBeenCalled();
});
