import { useTranslation } from 'react-i18next';
import { useActions, useAppState, useFormatter, useSettings } from '../../context/AppContext';
import { ListRow } from '../common/ListRow';

/** Shows the current dose and opens Dose Changes. */
export function DoseChangesRow({ tone }) {
  const { t } = useTranslation();
  const { formatDate, formatDose } = useFormatter();
  const { openModal } = useActions();
  const dose = formatDose(useSettings().currentDoseMcg);
  const latestChange = useAppState((state) => state.doseChanges.at(-1));
  const subtitle = latestChange
    ? t('doseChanges.doseSince', { dose, date: formatDate(latestChange.date) })
    : t('doseChanges.doseUnchanged', { dose });
  return (
    <ListRow
      icon="swap-vertical"
      tone={tone}
      title={t('doseChanges.title')}
      subtitle={subtitle}
      onPress={() => openModal('doseChanges')}
    />
  );
}
