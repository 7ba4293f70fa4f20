import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAYS_PER_WEEK } from '../../domain/dates';
import { buildSymptomRows, getDaysPerWeek } from '../../domain/symptomDays';
import { LegendItem } from '../common/LegendItem';
import { Text } from '../common/Text';
import { CardHeader } from './CardHeader';
import { SERIES_COLORS } from './SymptomBarRow';
import { SymptomBars } from './SymptomBars';

/** @param {object[]} props.summaries The SymptomSummary before and after a dose change. */
export function ComparisonSymptoms({ summaries }) {
  const { t } = useTranslation();
  const rows = buildSymptomRows(summaries, getDaysPerWeek);
  if (rows.length === 0) return <Text color="textMuted">{t('insights.symptoms.none')}</Text>;

  return (
    <>
      <CardHeader>
        <Text variant="small" color="textMuted">
          {t('insights.comparison.daysPerWeek')}
        </Text>
        <View style={styles.legend}>
          <LegendItem color={SERIES_COLORS[0]} label={t('insights.comparison.before')} />
          <LegendItem color={SERIES_COLORS[1]} label={t('insights.comparison.after')} />
        </View>
      </CardHeader>
      <SymptomBars
        rows={rows}
        seriesLabels={[
          t('insights.comparison.spoken.before'),
          t('insights.comparison.spoken.after'),
        ]}
        minScaleValue={DAYS_PER_WEEK / 2}
        fractionDigits={1}
      />
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexShrink: 1, gap: 12 },
});
