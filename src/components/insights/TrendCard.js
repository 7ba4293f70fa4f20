import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useActions, useAppState } from '../../context/AppContext';
import { listChartRanges, selectDefaultRange } from '../../domain/chart/chartRanges';
import { hasTshBand } from '../../domain/tshBand';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { CardHeader } from './CardHeader';
import { TshChart } from './TshChart';

function selectTshBand({ settings: { tshLow, tshHigh } }) {
  return { tshLow, tshHigh };
}

export function TrendCard({ tshResults, today }) {
  const { t } = useTranslation();
  const { openModal } = useActions();
  const doseChanges = useAppState((state) => state.doseChanges);
  const tshBand = useAppState(useShallow(selectTshBand));
  // undefined selects the default range; null is the yearCount of the whole history.
  const [selectedYearCount, setSelectedYearCount] = useState();

  const ranges = useMemo(
    () => listChartRanges({ tshResults, doseChanges }, today),
    [tshResults, doseChanges, today],
  );
  const range =
    ranges.find(({ yearCount }) => yearCount === selectedYearCount) ??
    selectDefaultRange(ranges, tshResults);
  const rangeOptions = ranges.map(({ yearCount }) => ({
    value: yearCount,
    label: yearCount ? t('insights.trend.years', { count: yearCount }) : t('insights.trend.all'),
  }));

  return (
    <Card style={styles.card}>
      <CardHeader>
        <Text role="heading" aria-level={2} variant="section" color="primary">
          {t('insights.trend.title')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('insights.trend.scale', { unit: tshResults.at(-1).unit })}
        </Text>
      </CardHeader>
      {ranges.length > 1 && (
        <SegmentedControl
          label={t('insights.trend.range')}
          options={rangeOptions}
          value={range.yearCount}
          onChange={setSelectedYearCount}
        />
      )}
      <TshChart tshResults={tshResults} doseChanges={doseChanges} tshBand={tshBand} range={range} />
      {!hasTshBand(tshBand) && (
        <Button
          label={t('insights.trend.setBand')}
          variant="tinted"
          isSmall
          onPress={() => openModal('tshBand')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
