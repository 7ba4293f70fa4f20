import { useTranslation } from 'react-i18next';
import { useServices } from '../context/AppContext';
import { useAsyncAction } from './useAsyncAction';

/** The name of the phone's health app, and a press handler that opens it. */
export function useHealthProvider() {
  const { t } = useTranslation();
  const { health } = useServices();
  const [openProvider] = useAsyncAction(() => health.openSettings(), 'errors.openSettingsFailed');
  return { provider: t(`health.providers.${health.providerId}`), openProvider };
}
