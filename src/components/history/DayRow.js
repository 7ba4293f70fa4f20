import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActions, useFormatter } from '../../context/AppContext';
import { getDayOfMonth } from '../../domain/dates';
import { getDoseStatus } from '../../domain/history';
import { useDayEntries } from '../../hooks/useDayEntries';
import { useTheme } from '../../hooks/useTheme';
import { formatDoseChange, formatLabResult, formatMealMark } from '../../i18n/entryText';
import { Badge } from '../common/Badge';
import { Chevron } from '../common/Chevron';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DOSE_STATUS_ICONS, ENTRY_APPEARANCE } from './entryAppearance';

function formatDoseStatus(doseStatus, doseLog, { t, formatDoseLog }) {
  if (doseStatus === 'untracked') return null;
  return doseLog ? formatDoseLog(doseLog) : t(`history.status.${doseStatus}`);
}

// Only the last meal affects the dose; Day Detail lists them all.
function listBadges({ doseChange, labResults, mealMarks }, formatter) {
  const createBadge = (entryType, label) => ({ ...ENTRY_APPEARANCE[entryType], label });
  const lastMealMark = mealMarks.at(-1);
  return [
    doseChange && createBadge('doseChange', formatDoseChange(doseChange, formatter)),
    ...labResults.map((result) => createBadge('labResult', formatLabResult(result, formatter))),
    lastMealMark && createBadge('mealMark', formatMealMark(lastMealMark, formatter)),
  ].filter(Boolean);
}

export const DayRow = memo(function DayRow({ date, period }) {
  const theme = useTheme();
  const formatter = useFormatter();
  const { t, formatDateTitle } = formatter;
  const { openModal } = useActions();
  const entries = useDayEntries(date);
  const { doseLog, symptomCodes } = entries;

  const doseStatus = getDoseStatus({ date, isMarked: doseLog !== null }, period);
  const doseText = formatDoseStatus(doseStatus, doseLog, formatter);
  const symptomText = symptomCodes.map((code) => t(`symptoms.${code}`)).join(', ');
  const badges = listBadges(entries, formatter);
  const badgeLabels = badges.map(({ label }) => label);
  const labelParts = [formatDateTitle(date, 'full'), doseText, symptomText, ...badgeLabels];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openModal('dayDetail', { date })}
      style={styles.row}
    >
      <View style={styles.date}>
        <Text variant="small" color="textMuted">
          {formatDateTitle(date, 'shortWeekday')}
        </Text>
        <Text variant="heading" color="primary">
          {getDayOfMonth(date)}
        </Text>
      </View>
      <View style={styles.entries}>
        {doseText && (
          <View style={styles.dose}>
            <Icon
              name={DOSE_STATUS_ICONS[doseStatus]}
              size={17}
              color={doseLog ? 'primary' : 'textMuted'}
            />
            <Text
              variant="bodyStrong"
              color={doseLog ? 'text' : 'textMuted'}
              style={styles.doseText}
            >
              {doseText}
            </Text>
          </View>
        )}
        {symptomCodes.length > 0 && (
          <Text variant="caption" color="textMuted">
            {symptomText}
          </Text>
        )}
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map(({ label, icon, tone }, index) => (
              <Badge
                key={index}
                label={label}
                icon={icon}
                color={theme[tone].foreground}
                background={theme[tone].background}
                border={theme[tone].track}
              />
            ))}
          </View>
        )}
      </View>
      <Chevron />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  date: { alignItems: 'center', minWidth: 36 },
  entries: { flex: 1 },
  dose: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  doseText: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 5, marginBottom: 2 },
});
