import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppState, useFormatter } from '../../context/AppContext';
import { buildDoseComparison } from '../../domain/doseComparison';
import { useSymptomSummary } from '../../hooks/useSymptomSummary';
import { describeEarlierChanges, formatChangeTitle } from '../../i18n/insightsText';
import { Card } from '../common/Card';
import { LoadingState } from '../common/LoadingState';
import { Text } from '../common/Text';
import { CardHeader } from './CardHeader';
import { ComparisonSymptoms } from './ComparisonSymptoms';
import { ComparisonWindow } from './ComparisonWindow';
import { TilePair } from './TilePair';

export function ComparisonCard({ doseChange, today }) {
  const formatter = useFormatter();
  const doseChanges = useAppState((state) => state.doseChanges);
  const labResults = useAppState((state) => state.labResults);
  const comparison = useMemo(
    () => buildDoseComparison({ doseChanges, labResults }, doseChange, today),
    [doseChanges, labResults, doseChange, today],
  );
  const beforeSummary = useSymptomSummary(comparison.before.range);
  const afterSummary = useSymptomSummary(comparison.after.range);
  const earlierChangesText = describeEarlierChanges(comparison, 'short', formatter);

  return (
    <Card style={styles.card}>
      <CardHeader>
        <Text role="heading" aria-level={3} variant="button">
          {formatChangeTitle(doseChange, formatter)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatter.formatDate(doseChange.date, 'shortWithYear')}
        </Text>
      </CardHeader>
      {doseChange.note !== '' && (
        <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.note}>
          {doseChange.note}
        </Text>
      )}
      <TilePair
        first={<ComparisonWindow comparison={comparison} side="before" summary={beforeSummary} />}
        second={<ComparisonWindow comparison={comparison} side="after" summary={afterSummary} />}
      />
      {earlierChangesText && (
        <Text variant="caption" color="textMuted">
          {earlierChangesText}
        </Text>
      )}
      {beforeSummary && afterSummary ? (
        <ComparisonSymptoms summaries={[beforeSummary, afterSummary]} />
      ) : (
        <LoadingState />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  note: { marginTop: -8 },
});
