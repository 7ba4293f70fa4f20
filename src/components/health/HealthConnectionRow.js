import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHealthProvider } from '../../hooks/useHealthProvider';
import { ListRow } from '../common/ListRow';

/** Shows the system's permission prompt and calls `onPromptClosed` when it closes. */
export function HealthConnectionRow({ onPromptClosed }) {
  const { t } = useTranslation();
  const { health } = useServices();
  const { provider } = useHealthProvider();
  const [requestPermission, isRequesting] = useAsyncAction(async () => {
    await health.requestPermission();
    await onPromptClosed();
  }, 'health.connectFailed');
  return (
    <ListRow
      icon="heart"
      title={t('health.connect', { provider })}
      subtitle={t('health.connectText')}
      disabled={isRequesting}
      onPress={requestPermission}
    />
  );
}
