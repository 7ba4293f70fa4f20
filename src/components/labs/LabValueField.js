import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { Field } from '../common/fields/Field';
import { FormInput } from '../common/fields/FormInput';
import { SegmentedControl } from '../common/SegmentedControl';

const MIN_INPUT_WIDTH = 120;

/** The comparator and value of a `useLabForm` form. */
export function LabValueField({ form }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const comparatorField = useFormField(form, 'comparator');
  const valueField = useFormField(form, 'value');
  const comparatorOptions = [
    { value: null, label: '=', accessibleLabel: t('labs.form.comparators.exact') },
    { value: '<', label: '<', accessibleLabel: t('labs.form.comparators.lessThan') },
    { value: '>', label: '>', accessibleLabel: t('labs.form.comparators.greaterThan') },
  ];
  return (
    <Field label={t('labs.form.value')} errorMessage={valueField.errorMessage}>
      <View style={styles.row}>
        <SegmentedControl
          label={t('labs.form.comparator')}
          options={comparatorOptions}
          value={comparatorField.value}
          onChange={comparatorField.setValue}
        />
        <FormInput
          field={{ ...valueField, setValue: form.setValueText }}
          label={t('labs.form.value')}
          isNumeric
          style={[styles.input, { flexBasis: MIN_INPUT_WIDTH * fontScale }]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  input: { flexGrow: 1 },
});
