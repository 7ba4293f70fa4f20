import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useFormatter } from '../../context/AppContext';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../common/Text';

/** Theme tokens of the earlier and the later period. */
export const SERIES_COLORS = ['bandStrong', 'primary'];
const VALUE_LABEL_WIDTH = 28;

export function SymptomBarRow({ symptom, values, seriesLabels, maxValue, fractionDigits }) {
  const { t, formatNumber } = useFormatter();
  const theme = useTheme();
  const isCompact = useIsCompactLayout();
  const { fontScale } = useWindowDimensions();

  const name = t(`symptoms.${symptom}`);
  const valueTexts = values.map((value) =>
    value === null ? null : formatNumber(value, fractionDigits),
  );
  const spokenValues = valueTexts.map(
    (text, index) => `${seriesLabels[index]}: ${text ?? t('insights.comparison.noDays')}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={[name, ...spokenValues].join('. ')}
      style={!isCompact && styles.row}
    >
      <Text style={!isCompact && styles.name}>{name}</Text>
      <View style={[!isCompact && styles.bars, { paddingRight: VALUE_LABEL_WIDTH * fontScale }]}>
        {values.map((value, index) => (
          <View key={SERIES_COLORS[index]} style={styles.row}>
            {value !== null && (
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(100 * value) / maxValue}%`,
                    backgroundColor: theme[SERIES_COLORS[index]],
                  },
                ]}
              />
            )}
            <Text variant="smallStrong" style={styles.value}>
              {valueTexts[index] ?? '–'}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { width: '44%' },
  bars: { flex: 1 },
  bar: { minWidth: 3, height: 10, borderRadius: RADII.pill },
  value: { flexShrink: 0 },
});
