import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { RADII } from '../../constants/theme';
import { useAppState, useFormatter } from '../../context/AppContext';
import { getDoseBeforeTest } from '../../domain/doseBeforeTest';
import { compareTshToBand } from '../../domain/tshBand';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { CardHeader } from './CardHeader';

/** The result at `index` of `points`, with buttons that step to its neighbours. */
export function PointDetails({ points, index, tshBand, onSelect }) {
  const { t, formatDate, formatDose, formatLabValue } = useFormatter();
  const { surfaceTint } = useTheme();
  const { labResult } = points[index];
  const { doseMcg, dayCount } = useAppState(
    useShallow((state) => getDoseBeforeTest(state, labResult.date)),
  );
  const bandPosition = compareTshToBand(labResult, tshBand);

  return (
    <View style={[styles.panel, { backgroundColor: surfaceTint }]}>
      <CardHeader>
        <View accessible aria-live="polite" style={styles.result}>
          <Text variant="caption" color="textMuted">
            {formatDate(labResult.date, 'longWithYear')}
          </Text>
          <Text variant="heading" color="primary">
            {formatLabValue(labResult)} <Text color="textMuted">{labResult.unit}</Text>
          </Text>
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon="chevron-back"
            label={t('insights.trend.previous')}
            background="surface"
            disabled={index === 0}
            onPress={() => onSelect(points[index - 1])}
          />
          <IconButton
            icon="chevron-forward"
            label={t('insights.trend.next')}
            background="surface"
            disabled={index === points.length - 1}
            onPress={() => onSelect(points[index + 1])}
          />
        </View>
      </CardHeader>
      {bandPosition && <Text variant="captionStrong">{t(`labs.band.${bandPosition}`)}</Text>}
      {doseMcg !== null && (
        <Text variant="caption">
          {dayCount === null
            ? t('insights.trend.dose', { dose: formatDose(doseMcg) })
            : t('insights.trend.daysOnDose', { dose: formatDose(doseMcg), count: dayCount })}
        </Text>
      )}
      {labResult.note !== '' && (
        <Text variant="caption" color="textMuted">
          {labResult.note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4, padding: 12, borderRadius: RADII.field },
  result: { flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: 6 },
});
