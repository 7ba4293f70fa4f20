import { useActions } from '../context/AppContext';
import { useAsyncAction } from './useAsyncAction';

/**
 * Picks a file, then opens the restore confirmation or its validation error.
 * @param {() => void} [onPicked] Runs before that modal opens, unless the picker is cancelled.
 * @returns The press handler and whether it is running.
 */
export function useBackupPicker(onPicked) {
  const { openModal, pickBackup } = useActions();
  return useAsyncAction(async () => {
    const result = await pickBackup();
    if (!result) return;
    onPicked?.();
    openModal(result.error ? 'restoreError' : 'restore', result);
  }, 'backup.restore.pickFailed');
}
