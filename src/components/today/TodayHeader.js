import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState, useFormatter, useSettings } from '../../context/AppContext';
import { useCalendarDate } from '../../hooks/useCurrentTime';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { getLoadedStreak } from '../../store/selectors';
import { AppIcon } from '../common/AppIcon';
import { Badge } from '../common/Badge';
import { Text } from '../common/Text';

const MIN_VISIBLE_STREAK = 2;

export function TodayHeader({ doseDate }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTitle } = useFormatter();
  const { mode } = useSettings();
  const months = useAppState((state) => state.months);
  const unloadedMonthKeys = useAppState((state) => state.unloadedMonthKeys);
  // Not a selector: it would walk a long streak again on every state change.
  const streak = useMemo(
    () => getLoadedStreak({ months, unloadedMonthKeys }, doseDate),
    [doseDate, months, unloadedMonthKeys],
  );
  const isAfterMidnight = useCalendarDate() !== doseDate;
  const streakKey = useIsCompactLayout() ? 'today.shortStreak' : 'today.streak';

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppIcon />
        <View style={styles.title}>
          <Text role="heading" variant="heading" color="primary">
            {t(`today.title.${mode}`)}
          </Text>
          <Text variant="caption" color="textMuted">
            {isAfterMidnight
              ? t('today.nightDose', { weekday: formatDate(doseDate, 'weekday') })
              : formatDateTitle(doseDate, 'full')}
          </Text>
        </View>
      </View>
      {streak >= MIN_VISIBLE_STREAK && (
        <Badge
          label={t(streakKey, { count: streak })}
          icon="leaf"
          background="surface"
          border="border"
          style={styles.streak}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1, gap: 10 },
  title: { flexShrink: 1 },
  streak: { paddingHorizontal: 12, paddingVertical: 8 },
});
