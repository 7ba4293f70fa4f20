import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState, useFormatter } from '../../context/AppContext';
import { getFirstDateOfMonth } from '../../domain/calendar';
import { getMonthKey } from '../../domain/dates';
import { countMarkedDays, listMonthDays } from '../../domain/history';
import { getMonth } from '../../domain/months';
import { isMonthResolved } from '../../store/selectors';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { CalendarGrid, MIN_GRID_WIDTH } from './CalendarGrid';
import { CalendarLegend } from './CalendarLegend';
import { MonthSelector } from './MonthSelector';

function useMonthDays(monthKey, period) {
  const firstDate = getFirstDateOfMonth(monthKey);
  const doseLogs = useAppState((state) => getMonth(state.months, firstDate).doseLogs);
  const labResults = useAppState((state) => state.labResults);
  const doseChanges = useAppState((state) => state.doseChanges);
  const isResolved = useAppState((state) => isMonthResolved(state, monthKey, period.startDate));
  return isResolved ? listMonthDays({ doseLogs, labResults, doseChanges }, monthKey, period) : null;
}

/** History's title with the month's count of marked days, above the month's calendar. */
export function MonthOverview({ monthKey, period, onSelectMonth, onPressTitle }) {
  const { t } = useTranslation();
  const month = useFormatter().formatDate(getFirstDateOfMonth(monthKey), 'month');
  const days = useMonthDays(monthKey, period);
  const { markedCount, dayCount } = countMarkedDays(days ?? []);
  const latestMonthKey = getMonthKey(period.endDate);
  const isLatestMonth = monthKey >= latestMonthKey;

  const subtitle =
    dayCount > 0
      ? t('history.summary', { markedCount, count: dayCount, month })
      : t('history.subtitle');
  return (
    <View style={styles.overview}>
      <View>
        <ScreenHeader title={t('history.title')} subtitle={subtitle} />
        {!isLatestMonth && (
          <IconButton
            icon="today-outline"
            label={t('history.calendar.currentMonth')}
            onPress={() => onSelectMonth(latestMonthKey)}
            style={styles.currentMonthButton}
          />
        )}
      </View>
      <Card style={styles.calendar}>
        <MonthSelector
          monthKey={monthKey}
          isLatestMonth={isLatestMonth}
          onSelectMonth={onSelectMonth}
          onPressTitle={onPressTitle}
        />
        <CalendarGrid monthKey={monthKey} days={days} period={period} />
        <CalendarLegend />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 14 },
  // ScreenHeader's `action` narrows the subtitle, whose wrapping would move the month arrows.
  currentMonthButton: { position: 'absolute', top: -8, right: 0 },
  // On the narrowest phones the card extends into the screen margin to keep full-size targets.
  calendar: {
    alignSelf: 'center',
    width: '100%',
    minWidth: MIN_GRID_WIDTH + 2,
    paddingTop: 4,
    paddingHorizontal: 0,
    paddingBottom: 12,
  },
});
