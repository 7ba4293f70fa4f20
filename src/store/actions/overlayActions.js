import { getTopModal } from '../selectors';

function updateModal({ setState }, key, changes) {
  setState(({ modals }) => ({
    modals: modals.map((modal) => (modal.key === key ? { ...modal, ...changes } : modal)),
  }));
}

/** Pushes the screen `name` from navigation/modalScreens.js; it receives `params` as props. */
export function openModal({ getState, setState, services }, name, params = {}) {
  // A double tap opens one modal.
  if (getTopModal(getState())?.name === name) return;
  const modal = { key: services.createId(), name, params, isClosing: false, isDirty: false };
  setState(({ modals }) => ({ modals: [...modals, modal] }));
}

/** Starts the exit transition; ModalLayer calls `removeModal` when it ends. */
export function closeModal(context, key) {
  updateModal(context, key, { isClosing: true });
}

/** Closes the top modal, after a confirmation if it holds unsaved input. */
export function dismissTopModal(context) {
  const { formatter } = context.getState();
  const topModal = getTopModal(context.getState());
  if (!topModal) return;
  if (!topModal.isDirty) {
    closeModal(context, topModal.key);
    return;
  }
  openModal(context, 'confirm', {
    title: formatter.t('common.discard.title'),
    message: formatter.t('common.discard.message'),
    confirmLabel: formatter.t('common.discard.confirm'),
    cancelLabel: formatter.t('common.discard.cancel'),
    onConfirm: () => closeModal(context, topModal.key),
  });
}

export function removeModal({ setState }, key) {
  setState(({ modals }) => ({ modals: modals.filter((modal) => modal.key !== key) }));
}

export function setModalDirty(context, key, isDirty) {
  const modal = context.getState().modals.find((candidate) => candidate.key === key);
  if (modal?.isDirty !== isDirty) updateModal(context, key, { isDirty });
}

/** @param {'success' | 'error'} type */
export function showToast({ setState }, type, message) {
  setState({ toast: { type, message } });
}

export function clearToast({ setState }) {
  setState({ toast: null });
}

export function removeAllModals({ setState }) {
  setState({ modals: [] });
}
