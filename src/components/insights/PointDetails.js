import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAppState, useFormatter } from '../../context/AppContext';
import { getDoseBeforeTest } from '../../domain/doseBeforeTest';
import { compareTshToBand } from '../../domain/tshBand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { BandBadge } from '../labs/BandBadge';
import { CardHeader } from './CardHeader';

/** The result at `index` of `points`, with buttons that step to its neighbours. */
export function PointDetails({ points, index, tshBand, onSelect }) {
  const { t, formatDate, formatDose, formatLabValue } = useFormatter();
  const { border } = useTheme();
  const { labResult } = points[index];
  const { doseMcg, dayCount } = useAppState(
    useShallow((state) => getDoseBeforeTest(state, labResult.date)),
  );
  const dateText = formatDate(labResult.date, 'longWithYear');
  useAnnouncement(`${dateText}, ${formatLabValue(labResult)} ${labResult.unit}`);

  return (
    <View style={[styles.panel, { borderColor: border }]}>
      <CardHeader>
        <View accessible style={styles.result}>
          <Text variant="caption" color="textMuted">
            {dateText}
          </Text>
          <Text variant="heading" color="primary">
            {formatLabValue(labResult)} <Text color="textMuted">{labResult.unit}</Text>
          </Text>
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon="chevron-back"
            label={t('insights.trend.previous')}
            disabled={index === 0}
            onPress={() => onSelect(points[index - 1])}
          />
          <IconButton
            icon="chevron-forward"
            label={t('insights.trend.next')}
            disabled={index === points.length - 1}
            onPress={() => onSelect(points[index + 1])}
          />
        </View>
      </CardHeader>
      <View style={styles.context}>
        <BandBadge bandPosition={compareTshToBand(labResult, tshBand)} />
        {doseMcg !== null && (
          <Text variant="caption">
            {dayCount === null
              ? t('insights.trend.dose', { dose: formatDose(doseMcg) })
              : t('insights.trend.daysOnDose', { dose: formatDose(doseMcg), count: dayCount })}
          </Text>
        )}
      </View>
      {labResult.note !== '' && (
        <Text variant="caption" color="textMuted">
          {labResult.note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, paddingTop: 12, borderTopWidth: 1 },
  context: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  result: { flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: 6 },
});
