import { StyleSheet, View } from 'react-native';
import { useFormField } from '../../../hooks/useFormField';
import { Chip } from '../Chip';
import { Field } from './Field';
import { FormInput } from './FormInput';

const DOSE_PRESETS = ['25', '50', '75', '88', '100', '112', '125', '150'];

/** A dose in µg, typed or picked from the presets. Parse it with `parseDoseInput`. */
export function DoseField({ form, name, label }) {
  const field = useFormField(form, name);
  return (
    <View style={styles.container}>
      <Field label={label} errorMessage={field.errorMessage}>
        <FormInput field={field} label={label} unit="µg" isNumeric />
      </Field>
      <View style={styles.presets}>
        {DOSE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={preset}
            aria-label={`${preset} µg`}
            isSelected={field.value === preset}
            onPress={() => field.setValue(preset)}
            style={styles.preset}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  preset: { flexGrow: 1, minWidth: '22%' },
});
