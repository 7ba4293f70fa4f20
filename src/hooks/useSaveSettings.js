import { useActions } from '../context/AppContext';
import { useCurrentModal } from '../context/ModalContext';

/** Returns a function that stores settings changes and then closes the current modal. */
export function useSaveSettings() {
  const { updateSettings } = useActions();
  const modal = useCurrentModal();

  return async function saveSettings(changes) {
    await updateSettings(changes);
    modal.close();
  };
}
