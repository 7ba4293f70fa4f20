import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../context/AppContext';
import { ValidationError } from '../domain/ValidationError';
import { logError } from '../utils/logError';

/**
 * Wraps a press handler: calls during a run are ignored, and a rejection shows an error toast.
 * @returns {[(...args: unknown[]) => Promise<void>, boolean]} The handler and whether it is running.
 */
export function useAsyncAction(action, failureMessageKey = 'errors.saveFailed') {
  const { t } = useTranslation();
  const { showToast } = useActions();
  const [isRunning, setIsRunning] = useState(false);
  // State updates are batched, so a second tap in the same frame needs a ref.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      if (error instanceof ValidationError) {
        showToast('error', t(error.messageKey, error.params));
      } else {
        logError(failureMessageKey, error);
        showToast('error', t(failureMessageKey));
      }
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return [runAction, isRunning];
}
