import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SYMPTOM_CODES } from '../../constants/symptoms';
import { useActions, useAppState } from '../../context/AppContext';
import { getSymptomLog } from '../../domain/symptomLogs';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Chip } from './Chip';

function SymptomChip({ date, symptom }) {
  const { t } = useTranslation();
  const { toggleSymptom } = useActions();
  const isLogged = useAppState((state) => getSymptomLog(state.months, { date, symptom }) !== null);
  const [saveToggle] = useAsyncAction(() => toggleSymptom(date, symptom));
  return (
    <Chip
      role="checkbox"
      label={t(`symptoms.${symptom}`)}
      icon={isLogged ? 'checkmark' : 'add'}
      isSelected={isLogged}
      onPress={saveToggle}
      style={styles.chip}
    />
  );
}

export function SymptomChips({ date }) {
  return (
    <View style={styles.chips}>
      {SYMPTOM_CODES.map((symptom) => (
        <SymptomChip key={symptom} date={date} symptom={symptom} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 7 },
  chip: { flexGrow: 1 },
});
