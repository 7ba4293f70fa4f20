import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LAB_UNITS } from '../../constants/labs';
import { Chip } from '../common/Chip';
import { Field } from '../common/fields/Field';

export function LabUnitField({ test, selectedUnit, onSelect }) {
  const { t } = useTranslation();
  return (
    <Field label={t('labs.form.unit')}>
      <View role="radiogroup" aria-label={t('labs.form.unit')} style={styles.chips}>
        {LAB_UNITS[test].map((unit) => (
          <Chip
            key={unit}
            label={unit}
            isSelected={unit === selectedUnit}
            onPress={() => onSelect(unit)}
            style={styles.chip}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { paddingHorizontal: 14 },
});
