import { createTestServices, launchStore } from '../../../test/launchStore';
import { createAppStore } from '../createAppStore';

function listOpenModals({ modals }) {
  return modals.filter(({ isClosing }) => !isClosing).map(({ name, params }) => [name, params]);
}

test('launch indexes one item per lab', async () => {
  const { services } = await launchStore();

  const { searchItems } = services.deviceState.getState();
  expect(searchItems.map(({ id }) => id)).toEqual(['TSH', 'FT4', 'FT3', 'TPO']);
});

test('an opened item shows Lab Info', async () => {
  const { services, getState } = await launchStore();

  await services.searchIndex.openItem('FT4');

  expect(listOpenModals(getState())).toEqual([['labInfo', { test: 'FT4' }]]);
});

test('an item opened before the stored data is read shows Lab Info', async () => {
  const services = await createTestServices();
  const store = createAppStore(services);

  await services.searchIndex.openItem('TSH');

  expect(listOpenModals(store.getState())).toEqual([['labInfo', { test: 'TSH' }]]);
});

test('a second item replaces the open Lab Info', async () => {
  const { services, getState } = await launchStore();
  await services.searchIndex.openItem('TSH');

  await services.searchIndex.openItem('TPO');

  expect(listOpenModals(getState())).toEqual([['labInfo', { test: 'TPO' }]]);
});

test.each([
  ['before the disclaimer is accepted', { data: null }, 'TSH'],
  ['for an unknown id', {}, 'B12'],
])('nothing opens %s', async (_, options, id) => {
  const { services, getState } = await launchStore(options);

  await services.searchIndex.openItem(id);

  expect(getState().modals).toEqual([]);
});
