import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { useActions, useFormatter } from '../../context/AppContext';
import { getDayOfMonth } from '../../domain/dates';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DoseStatusCircle } from './DoseStatusCircle';
import { EntryMarker } from './EntryMarker';

// Seven columns cannot grow with the text. The list below has the same days at full scale.
export const CALENDAR_MAX_FONT_SCALE = 1.4;

export const CalendarDay = memo(function CalendarDay(props) {
  const { date, doseStatus, hasLabResult, hasDoseChange, isCurrent, isSelectable } = props;
  const { t, formatDateTitle } = useFormatter();
  const { openModal } = useActions();
  const textColors = { marked: isCurrent ? 'onPrimary' : 'primary', pending: 'primary' };

  const circle = (
    <DoseStatusCircle doseStatus={doseStatus} isCurrent={isCurrent} size={36}>
      <Text
        variant={textColors[doseStatus] ? 'label' : 'caption'}
        color={textColors[doseStatus] ?? 'textMuted'}
        maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </Text>
    </DoseStatusCircle>
  );
  if (!isSelectable) return <View style={styles.day}>{circle}</View>;

  const labelParts = [
    formatDateTitle(date),
    doseStatus !== 'untracked' && t(`history.status.${doseStatus}`),
    hasLabResult && t('history.entryTypes.labResult'),
    hasDoseChange && t('history.entryTypes.doseChange'),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openModal('dayDetail', { date })}
      style={styles.day}
    >
      <View>
        {circle}
        {hasLabResult && <EntryMarker entryType="labResult" style={styles.labMarker} />}
        {hasDoseChange && <EntryMarker entryType="doseChange" style={styles.doseChangeMarker} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', height: MIN_TARGET_SIZE },
  labMarker: { position: 'absolute', top: -4, right: -4 },
  doseChangeMarker: { position: 'absolute', right: -4, bottom: -4 },
});
