import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { LoadingState } from '../../components/common/LoadingState';
import { Section } from '../../components/common/Section';
import { Sheet } from '../../components/common/Sheet';
import { SymptomChips } from '../../components/common/SymptomChips';
import { DayEntryList } from '../../components/history/DayEntryList';
import { useActions, useAppState, useFormatter } from '../../context/AppContext';
import { getMonthKey } from '../../domain/dates';
import { useCalendarDate } from '../../hooks/useCurrentTime';
import { useDayEntries } from '../../hooks/useDayEntries';

function AddEntryButton({ label, modalName, date }) {
  const { openModal } = useActions();
  return (
    <Button
      label={label}
      icon="add"
      variant="outline"
      isSmall
      onPress={() => openModal(modalName, { date })}
      style={styles.addButton}
    />
  );
}

export function DayDetailSheet({ date }) {
  const { t } = useTranslation();
  const title = useFormatter().formatDateTitle(date, 'full');
  const calendarDate = useCalendarDate();
  const entries = useDayEntries(date);
  const isLoading = useAppState((state) => state.unloadedMonthKeys.includes(getMonthKey(date)));

  if (isLoading) {
    return (
      <Sheet title={title}>
        <LoadingState />
      </Sheet>
    );
  }
  return (
    <Sheet title={title}>
      <DayEntryList date={date} entries={entries} />
      <Section icon="pulse" title={t('history.symptoms')}>
        <SymptomChips date={date} />
      </Section>
      {date <= calendarDate && (
        <View style={styles.addButtons}>
          <AddEntryButton label={t('labs.add')} modalName="labForm" date={date} />
          {!entries.doseChange && (
            <AddEntryButton label={t('doseChanges.add')} modalName="doseChangeForm" date={date} />
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  addButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  addButton: { flexGrow: 1, maxWidth: '100%' },
});
