import { StyleSheet } from 'react-native';
import { useFormatter } from '../../context/AppContext';
import {
  buildSymptomRows,
  FREQUENCY_DAY_COUNT,
  getDayCount,
  getFrequencyRanges,
} from '../../domain/symptomDays';
import { useSymptomSummary } from '../../hooks/useSymptomSummary';
import { describeCoverage, formatDateSpan } from '../../i18n/insightsText';
import { Card } from '../common/Card';
import { LegendItem } from '../common/LegendItem';
import { LoadingState } from '../common/LoadingState';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { SERIES_COLORS } from './SymptomBarRow';
import { SymptomBars } from './SymptomBars';
import { TilePair } from './TilePair';

function FrequencyPeriod({ label, color, range, summary }) {
  const formatter = useFormatter();
  const coverage =
    summary.observedDayCount === 0
      ? formatter.t('insights.frequency.notTracking')
      : describeCoverage(range, summary, formatter);
  return (
    <>
      <LegendItem color={color} label={label} />
      <Text variant="captionStrong">{formatDateSpan(range, 'short', formatter)}</Text>
      {coverage && (
        <Text variant="smallStrong" color="textMuted">
          {coverage}
        </Text>
      )}
    </>
  );
}

function FrequencyComparison({ today }) {
  const { t } = useFormatter();
  const ranges = getFrequencyRanges(today);
  const previous = useSymptomSummary(ranges.previous);
  const recent = useSymptomSummary(ranges.recent);
  if (!previous || !recent) return <LoadingState />;

  const labels = [t('insights.frequency.previous'), t('insights.frequency.recent')];
  const rows = buildSymptomRows([previous, recent], getDayCount);
  return (
    <>
      <TilePair
        first={
          <FrequencyPeriod
            label={labels[0]}
            color={SERIES_COLORS[0]}
            range={ranges.previous}
            summary={previous}
          />
        }
        second={
          <FrequencyPeriod
            label={labels[1]}
            color={SERIES_COLORS[1]}
            range={ranges.recent}
            summary={recent}
          />
        }
      />
      {rows.length > 0 ? (
        <SymptomBars rows={rows} seriesLabels={labels} minScaleValue={FREQUENCY_DAY_COUNT / 2} />
      ) : (
        <Text color="textMuted">{t('insights.frequency.empty')}</Text>
      )}
    </>
  );
}

export function FrequencySection({ today }) {
  const { t } = useFormatter();
  return (
    <Section icon="pulse" title={t('insights.frequency.title')}>
      <Card style={styles.card}>
        <FrequencyComparison today={today} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
