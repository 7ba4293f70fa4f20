import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useAppState } from '../../context/AppContext';
import { listLabResults } from '../../domain/labResults';
import { PromptCard } from './PromptCard';
import { TrendCard } from './TrendCard';

export function TrendSection({ today }) {
  const { t } = useTranslation();
  const { openModal } = useActions();
  const labResults = useAppState((state) => state.labResults);
  const tshResults = useMemo(() => listLabResults(labResults, 'TSH'), [labResults]);

  if (tshResults.length > 0) return <TrendCard tshResults={tshResults} today={today} />;
  return (
    <PromptCard
      icon="analytics"
      title={t('insights.trend.empty.title')}
      message={t('insights.trend.empty.message')}
      actionLabel={t('insights.trend.empty.action')}
      onPress={() => openModal('labForm', { test: 'TSH' })}
    />
  );
}
