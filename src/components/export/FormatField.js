import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { Field } from '../common/fields/Field';
import { RadioCard } from '../common/RadioCard';

const FORMATS = ['pdf', 'csv'];

/** The `format` field of `form`. */
export function FormatField({ form }) {
  const { t } = useTranslation();
  const { value, setValue } = useFormField(form, 'format');
  const label = t('exportForm.format');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {FORMATS.map((format) => (
          <RadioCard
            key={format}
            title={t(`exportForm.formats.${format}.title`)}
            description={t(`exportForm.formats.${format}.text`)}
            isSelected={format === value}
            onPress={() => setValue(format)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
});
