import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { DayList } from '../components/history/DayList';
import { MonthOverview } from '../components/history/MonthOverview';
import { useActions, useAppState, useIsHistoryLoaded } from '../context/AppContext';
import { getLastDateOfMonth } from '../domain/calendar';
import { addDays, getMonthKey } from '../domain/dates';
import { getHistoryEndDate, getHistoryStartDate, hasEntries } from '../domain/history';
import { useCalendarDate, useDoseDate } from '../hooks/useCurrentTime';

/** Every day from `startDate` through `endDate` is listed; `doseDate` is the current dose date. */
function useHistoryPeriod(calendarDate) {
  const doseDate = useDoseDate();
  const startDate = useAppState(getHistoryStartDate);
  const endDate = useAppState((state) => getHistoryEndDate(state, calendarDate));
  return useMemo(() => ({ startDate, endDate, doseDate }), [doseDate, endDate, startDate]);
}

export function HistoryScreen() {
  const { t } = useTranslation();
  const { openModal } = useActions();
  const calendarDate = useCalendarDate();
  const period = useHistoryPeriod(calendarDate);
  const isHistoryLoaded = useIsHistoryLoaded();
  const isEmpty = !useAppState(hasEntries);
  // null follows the latest month across a rollover.
  const [earlierMonthKey, setEarlierMonthKey] = useState(null);
  const newestDate = earlierMonthKey ? getLastDateOfMonth(earlierMonthKey) : period.endDate;

  function selectMonth(monthKey) {
    setEarlierMonthKey(monthKey < getMonthKey(period.endDate) ? monthKey : null);
  }

  function openDay(date) {
    openModal('dayDetail', { date });
  }

  function jumpToDay(date) {
    selectMonth(getMonthKey(date));
    openDay(date);
  }

  function openDateJump(initialDate, onSelect) {
    openModal('dateJump', { initialDate, maximumDate: period.endDate, onSelect });
  }

  if (isEmpty && isHistoryLoaded) {
    return (
      <Screen>
        <ScreenHeader title={t('history.title')} subtitle={t('history.subtitle')} />
        <EmptyState title={t('history.empty.title')} message={t('history.empty.message')}>
          <Button
            label={t('history.empty.action')}
            icon="calendar-outline"
            variant="outline"
            onPress={() => openDateJump(addDays(calendarDate, -1), openDay)}
          />
        </EmptyState>
      </Screen>
    );
  }

  const header = (
    <MonthOverview
      monthKey={getMonthKey(newestDate)}
      period={period}
      onSelectMonth={selectMonth}
      onPressTitle={() => openDateJump(newestDate, jumpToDay)}
    />
  );
  return <DayList newestDate={newestDate} period={period} header={header} />;
}
