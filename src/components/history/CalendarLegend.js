import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LegendItem } from '../common/LegendItem';
import { DoseStatusCircle } from './DoseStatusCircle';
import { EntryMarker } from './EntryMarker';

/** Hidden from screen readers: each day's name already has these words. */
export function CalendarLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {['marked', 'notMarked'].map((doseStatus) => (
        <LegendItem key={doseStatus} label={t(`history.status.${doseStatus}`)}>
          <DoseStatusCircle doseStatus={doseStatus} size={15} />
        </LegendItem>
      ))}
      {['labResult', 'doseChange'].map((entryType) => (
        <LegendItem key={entryType} label={t(`history.entryTypes.${entryType}`)}>
          <EntryMarker entryType={entryType} />
        </LegendItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 10,
    rowGap: 4,
    paddingTop: 6,
    paddingHorizontal: 8,
  },
});
