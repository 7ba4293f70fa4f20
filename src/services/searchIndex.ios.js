import { runOrLogError } from '../utils/logError';
import { surfacesModule } from './surfacesModule';

/**
 * @typedef {{ id: string, title: string, description: string, keywords: string[] }} SearchItem
 *
 * @typedef {object} SearchIndex System search. It has its functions only where it is available.
 * @property {boolean} isAvailable
 * @property {(items: SearchItem[]) => Promise<void>} publishItems Replaces items with the same id.
 * @property {(listener: (id: string) => Promise<void>) => void} subscribeToOpenedItems Reports each
 *   opened item once, including the one that launched the app.
 */

/** @type {SearchIndex} */
export const searchIndex = {
  isAvailable: true,

  publishItems: (items) => surfacesModule.indexSearchItems(items),

  subscribeToOpenedItems(listener) {
    function deliverOpenedItem() {
      return runOrLogError('deliverOpenedItem', async () => {
        const id = await surfacesModule.consumeOpenedSearchItemId();
        if (id) await listener(id);
      });
    }
    surfacesModule.addListener('onSearchItemOpened', deliverOpenedItem);
    // The item that launched the app was opened before the listener existed.
    deliverOpenedItem();
  },
};
