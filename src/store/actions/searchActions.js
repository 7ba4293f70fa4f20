import { LAB_TESTS } from '../../constants/labs';
import labCatalog from '../../content/labInfo.json';
import { buildSearchItem } from '../../widgets/buildSearchItem';
import { getTopModal } from '../selectors';
import { ensureLoaded } from './loadActions';
import { openModal, removeModal } from './overlayActions';

/** Opens the Lab Info sheet for a search item or a launcher shortcut. */
export async function openLabInfo(context, test) {
  // After a cold start the item arrives before the stored data is read.
  await ensureLoaded(context);
  const state = context.getState();
  if (state.status !== 'ready' || !LAB_TESTS.includes(test)) return;

  // openModal ignores a second modal of the same name, so the open one is replaced.
  const topModal = getTopModal(state);
  if (topModal?.name === 'labInfo' && topModal.params.test !== test) {
    removeModal(context, topModal.key);
  }
  openModal(context, 'labInfo', { test });
}

export function subscribeToSearch(context) {
  const { searchIndex } = context.services;
  if (!searchIndex.isAvailable) return;
  searchIndex.subscribeToOpenedItems((test) => openLabInfo(context, test));
}

/** Indexes the bundled catalogue in the current language. The user's results are never indexed. */
export async function publishSearchItems({ getState, services: { searchIndex } }) {
  if (!searchIndex.isAvailable) return;
  const { formatter } = getState();
  await searchIndex.publishItems(labCatalog.map((labInfo) => buildSearchItem(labInfo, formatter)));
}
