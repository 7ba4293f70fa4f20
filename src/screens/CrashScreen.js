import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { useActions, useServices } from '../context/AppContext';

export function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  const { splashScreen } = useServices();
  const { removeAllModals } = useActions();

  useEffect(() => {
    splashScreen.hide();
    // A modal that threw would throw again on retry.
    removeAllModals();
  }, [removeAllModals, splashScreen]);

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('recovery.crash.title')}
        message={t('recovery.crash.message')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
