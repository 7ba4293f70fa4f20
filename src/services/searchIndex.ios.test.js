import {
  emitNativeEvent,
  resetSurfacesModule,
  surfacesModule,
} from '../../test/mocks/surfacesModule';
import { searchIndex } from './searchIndex';

jest.mock('./surfacesModule', () => require('../../test/mocks/surfacesModule'));

async function subscribeListener() {
  const listener = jest.fn();
  searchIndex.subscribeToOpenedItems(listener);
  await jest.runAllTimersAsync();
  return listener;
}

beforeEach(resetSurfacesModule);

test('publishItems passes the items to Spotlight', async () => {
  const items = [{ id: 'FT4', title: 'Free T4', description: '', keywords: ['FT4'] }];

  await searchIndex.publishItems(items);

  expect(surfacesModule.indexSearchItems).toHaveBeenCalledWith(items);
});

test('an ordinary launch reports no item', async () => {
  expect(await subscribeListener()).not.toHaveBeenCalled();
});

test('the item that launched the app is reported on subscription', async () => {
  surfacesModule.consumeOpenedSearchItemId.mockResolvedValueOnce('TSH');

  expect(await subscribeListener()).toHaveBeenCalledWith('TSH');
});

test('an item opened while the app is running is reported once', async () => {
  const listener = await subscribeListener();
  surfacesModule.consumeOpenedSearchItemId.mockResolvedValueOnce('FT4');

  await emitNativeEvent('onSearchItemOpened');

  expect(listener.mock.calls).toEqual([['FT4']]);
});
