import { useTranslation } from 'react-i18next';
import { useActions } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ListRow } from '../common/ListRow';

export function ExactAlarmRow() {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = useActions();
  const [openSettings] = useAsyncAction(openExactAlarmSettings, 'errors.openSettingsFailed');
  return (
    <ListRow
      icon="stopwatch"
      title={t('settings.exactAlarms.title')}
      subtitle={t('settings.exactAlarms.text')}
      onPress={openSettings}
    />
  );
}
