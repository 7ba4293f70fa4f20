import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getChartColors } from '../../domain/chart/chartShapes';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { CardHeader } from './CardHeader';
import { ChartSvg } from './ChartSvg';
import { useChartGeometry } from './useChartGeometry';

// An illustration. Its range is within one year, so the axis shows no year.
const EXAMPLE_CHART = {
  range: { startDate: '2027-01-01', endDate: '2027-06-03' },
  tshBand: { tshLow: 0.5, tshHigh: 2.5 },
  tshResults: [
    { date: '2027-01-02', value: 8.4 },
    { date: '2027-02-12', value: 5.7 },
    { date: '2027-04-14', value: 3.9 },
    { date: '2027-06-02', value: 1.7 },
  ],
  doseChanges: [
    { date: '2027-02-24', toMcg: 75 },
    { date: '2027-04-26', toMcg: 88 },
  ],
};

// Muted with colours, because reduced opacity would take the text below 4.5:1 contrast.
function getExampleColors(theme) {
  return {
    ...getChartColors(theme),
    line: theme.borderStrong,
    band: theme.surfaceTint,
    bandEdge: theme.border,
    doseLine: theme.borderStrong,
    doseFill: theme.surfaceTint,
    doseText: theme.textMuted,
    plotText: theme.textMuted,
  };
}

export function ExampleChartCard() {
  const { t } = useTranslation();
  const geometry = useChartGeometry(EXAMPLE_CHART);
  return (
    <Card style={styles.card}>
      <CardHeader>
        <Text variant="section" color="textMuted">
          {t('insights.trend.title')}
        </Text>
        <Badge label={t('insights.locked.example')} color="onPrimary" background="primary" />
      </CardHeader>
      <ChartSvg
        geometry={geometry}
        label={t('insights.locked.chartLabel')}
        getColors={getExampleColors}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
