import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { useFormatter } from '../../context/AppContext';
import { addMonths, getFirstDateOfMonth } from '../../domain/calendar';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function MonthSelector({ monthKey, isLatestMonth, onSelectMonth, onPressTitle }) {
  const { t } = useTranslation();
  const title = useFormatter().formatDateTitle(getFirstDateOfMonth(monthKey), 'monthWithYear');
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t('history.calendar.previousMonth')}
        background="surface"
        onPress={() => onSelectMonth(addMonths(monthKey, -1))}
      />
      <Touchable
        aria-label={`${title}, ${t('history.dateJump.title')}`}
        onPress={onPressTitle}
        style={styles.titleButton}
      >
        <Text variant="button" color="primary" isCentered style={styles.title}>
          {title}
        </Text>
        <Icon name="caret-down" size={12} />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('history.calendar.nextMonth')}
        background="surface"
        disabled={isLatestMonth}
        onPress={() => onSelectMonth(addMonths(monthKey, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
  },
  title: { flexShrink: 1 },
});
