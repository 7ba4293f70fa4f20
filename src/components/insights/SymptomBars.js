import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/AppContext';
import { TextLink } from '../common/TextLink';
import { SymptomBarRow } from './SymptomBarRow';

const COLLAPSED_ROW_COUNT = 4;

/**
 * A pair of bars for each of `rows`, from `buildSymptomRows`.
 * @param {string[]} props.seriesLabels The spoken names of the two bars.
 * @param {number} props.minScaleValue The smallest value that fills a row, so that one logged day
 *   stays a short bar.
 */
export function SymptomBars({ rows, seriesLabels, minScaleValue, fractionDigits }) {
  const { t } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);

  const maxValue = Math.max(minScaleValue, ...rows.flatMap(({ values }) => values));
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View style={styles.list}>
      {visibleRows.map((row) => (
        <SymptomBarRow
          key={row.symptom}
          {...row}
          seriesLabels={seriesLabels}
          maxValue={maxValue}
          fractionDigits={fractionDigits}
        />
      ))}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <TextLink
          label={
            isExpanded
              ? t('insights.symptoms.showFewer')
              : t('insights.symptoms.showAll', { total: rows.length })
          }
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
