import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, RADII } from '../../constants/theme';
import { useFormatter } from '../../context/AppContext';
import { useTheme } from '../../hooks/useTheme';
import { Divider } from '../common/Divider';
import { Section } from '../common/Section';
import { DayRow } from './DayRow';

/** A day's part of its month's card. The month's first item also carries the heading. */
export const DayListItem = memo(function DayListItem({ date, period, isFirst, isLast }) {
  const { formatDateTitle } = useFormatter();
  const { surface, border } = useTheme();
  const colors = { backgroundColor: surface, borderColor: border };
  return (
    <>
      {isFirst && (
        <Section
          icon="list-outline"
          title={formatDateTitle(date, 'month')}
          style={styles.heading}
        />
      )}
      <View style={[styles.item, isFirst && styles.first, isLast && styles.last, colors]}>
        {!isFirst && <Divider />}
        <DayRow date={date} period={period} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: 18, paddingBottom: 9 },
  item: { paddingHorizontal: CARD_PADDING, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
