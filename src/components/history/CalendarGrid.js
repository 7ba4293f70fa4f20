import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { useFormatter } from '../../context/AppContext';
import { listCalendarWeeks } from '../../domain/calendar';
import { DAYS_PER_WEEK } from '../../domain/dates';
import { LoadingState } from '../common/LoadingState';
import { Text } from '../common/Text';
import { CALENDAR_MAX_FONT_SCALE, CalendarDay } from './CalendarDay';

export const MIN_GRID_WIDTH = DAYS_PER_WEEK * MIN_TARGET_SIZE;

/** @param {object[] | null} props.days From `listMonthDays`; null while the month is loading. */
export function CalendarGrid({ monthKey, days, period }) {
  const { locale, formatDateTitle } = useFormatter();
  const weeks = listCalendarWeeks(monthKey, locale.firstWeekday);

  function renderDay(date) {
    const day = days.find((candidate) => candidate.date === date);
    if (!day) return <View key={date} style={styles.column} />;
    return (
      <CalendarDay
        key={date}
        {...day}
        isCurrent={date === period.doseDate}
        isSelectable={date <= period.endDate}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0].map((date) => (
          <Text
            key={date}
            variant="captionStrong"
            color="textMuted"
            maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
            isCentered
            style={styles.column}
          >
            {formatDateTitle(date, 'weekday')[0]}
          </Text>
        ))}
      </View>
      {days ? (
        weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))
      ) : (
        <LoadingState style={{ height: weeks.length * MIN_TARGET_SIZE }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', width: '92%', minWidth: MIN_GRID_WIDTH },
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: 2 },
  column: { flex: 1 },
});
