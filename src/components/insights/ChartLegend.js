import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/AppContext';
import { useTheme } from '../../hooks/useTheme';
import { LegendItem } from '../common/LegendItem';

/** Lists the band and the dose unit when `geometry` has no label for them. */
export function ChartLegend({ geometry, tshBand }) {
  const { t, formatRange } = useFormatter();
  const { breakfast } = useTheme();
  const { band, labels, hasDoseUnits } = geometry;
  const isBandUnlabelled = band !== null && !labels.some(({ kind }) => kind === 'band');
  if (!isBandUnlabelled && hasDoseUnits) return null;

  const range = formatRange(tshBand.tshLow, tshBand.tshHigh);
  return (
    <View style={styles.legend}>
      {isBandUnlabelled && (
        <LegendItem color="bandStrong" label={t('insights.trend.bandLegend', { range })} />
      )}
      {!hasDoseUnits && (
        <LegendItem color={breakfast.foreground} label={t('insights.trend.doseLegend')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 14,
    rowGap: 4,
  },
});
