import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter, useIsHistoryLoaded } from '../../context/AppContext';
import { getMonthKey } from '../../domain/dates';
import { useHistoryDates } from '../../hooks/useHistoryDates';
import { ListGroupSegment } from '../common/ListGroupSegment';
import { LoadingState } from '../common/LoadingState';
import { ScreenFrame, useScreenPadding } from '../common/Screen';
import { Text } from '../common/Text';
import { DayRow } from './DayRow';

// Selecting a later month prepends days; anchoring to a row would scroll the calendar away.
const SCROLL_ANCHORING = { disabled: true };

function isSameMonth(date, adjacentDate) {
  return adjacentDate !== undefined && getMonthKey(date) === getMonthKey(adjacentDate);
}

function NoDaysHint() {
  const { t } = useTranslation();
  return (
    <Text color="textMuted" isCentered style={styles.hint}>
      {t('history.noEarlierDays')}
    </Text>
  );
}

/** The days from `newestDate` backwards, below `header`. */
export function DayList({ newestDate, period, header }) {
  const { formatDateTitle } = useFormatter();
  const padding = useScreenPadding();
  const isHistoryLoaded = useIsHistoryLoaded();
  const { dates, loadNextPage } = useHistoryDates({
    startDate: period.startDate,
    endDate: newestDate,
  });

  function renderDay({ item: date, index }) {
    return (
      <ListGroupSegment
        icon="list-outline"
        title={formatDateTitle(date, 'month')}
        isFirst={!isSameMonth(date, dates[index - 1])}
        isLast={!isSameMonth(date, dates[index + 1])}
      >
        <DayRow date={date} period={period} />
      </ListGroupSegment>
    );
  }

  return (
    <ScreenFrame>
      <FlashList
        testID="dayList"
        data={dates}
        keyExtractor={(date) => date}
        renderItem={renderDay}
        ListHeaderComponent={header}
        ListEmptyComponent={isHistoryLoaded ? <NoDaysHint /> : null}
        ListFooterComponent={isHistoryLoaded ? null : <LoadingState />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={padding}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hint: { padding: 24 },
});
