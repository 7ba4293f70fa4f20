import { useTranslation } from 'react-i18next';
import { useActions, useAppState, useFormatter } from '../../context/AppContext';
import { getLateDoseTargetDate } from '../../domain/lateDose';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Banner } from '../common/Banner';

export function LateDoseOffer({ doseDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { moveDoseToPreviousDate } = useActions();
  const targetDate = useAppState((state) => getLateDoseTargetDate(state, doseDate));
  const [moveDose] = useAsyncAction(
    () => moveDoseToPreviousDate(doseDate),
    'errors.doseSaveFailed',
  );
  if (!targetDate) return null;

  const weekday = formatDate(targetDate, 'weekday');
  return (
    <Banner
      icon="help-circle"
      title={t('today.lateDose.title', { weekday })}
      message={t('today.lateDose.message', { weekday })}
      actionLabel={t('today.lateDose.action', { weekday })}
      onAction={moveDose}
    />
  );
}
