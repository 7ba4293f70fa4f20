import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/theme';
import { useAppState, useFormatter, useIsHistoryLoaded } from '../../context/AppContext';
import { getDayDifference, getWallClock } from '../../domain/dates';
import { findLatestEntry } from '../../domain/months';
import { useCalendarDate } from '../../hooks/useCurrentTime';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const RELATIVE_DAY_KEYS = ['today', 'yesterday'];

function LastMarkedText({ doseLog }) {
  const { t, formatClockTime, formatDate } = useFormatter();
  const { date, time } = getWallClock(doseLog.takenAt, doseLog.utcOffsetMin);
  const dayKey = RELATIVE_DAY_KEYS[getDayDifference(date, useCalendarDate())] ?? 'earlier';
  const weekday = formatDate(doseLog.date, 'weekday');
  return (
    <>
      <Trans
        i18nKey={`today.lastMarked.${dayKey}`}
        values={{ date: formatDate(date), time: formatClockTime(time) }}
        components={{ strong: <Text variant="captionStrong" color="primary" /> }}
      />
      {doseLog.date !== date && ` ${t('today.lastMarked.doseDate', { weekday })}`}
    </>
  );
}

export function LastMarkedRow() {
  const { t } = useTranslation();
  const doseLog = useAppState((state) => findLatestEntry(state.months, 'doseLogs'));
  const placeholderKey = useIsHistoryLoaded() ? 'today.firstMarkHint' : 'common.loading';
  return (
    <Card tone="neutral" style={styles.row}>
      <Icon name={doseLog ? 'time-outline' : 'hand-left-outline'} size={16} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {doseLog ? <LastMarkedText doseLog={doseLog} /> : t(placeholderKey)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    minHeight: 46,
    paddingVertical: 5,
    borderRadius: RADII.field,
  },
  text: { flexShrink: 1 },
});
