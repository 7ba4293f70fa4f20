import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/AppContext';
import { describeCoverage, describeWindow } from '../../i18n/insightsText';
import { Text } from '../common/Text';

/** The TSH results on one `side` of a dose change. `summary` is null while it is loading. */
export function ComparisonWindow({ comparison, side, summary }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { title, nearest, details } = describeWindow(comparison, side, 'short', formatter);
  const coverage = summary && describeCoverage(comparison[side].range, summary, formatter);
  return (
    <>
      <Text variant="caption" color="textMuted">
        {title}
      </Text>
      {nearest ? (
        <View style={styles.result}>
          <Text variant="heading" color="primary">
            {nearest.value}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('insights.comparison.resultDate', nearest)}
          </Text>
        </View>
      ) : (
        <Text variant="bodyStrong" style={styles.noResult}>
          {t('insights.comparison.noLab')}
        </Text>
      )}
      {details.length > 0 && (
        <Text variant="small" color="textMuted">
          {details.join('\n')}
        </Text>
      )}
      {coverage && (
        <Text variant="smallStrong" color="textMuted">
          {coverage}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
  noResult: { paddingVertical: 3 },
});
