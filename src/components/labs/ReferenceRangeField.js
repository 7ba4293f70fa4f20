import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../constants/theme';
import { useAppState, useFormatter } from '../../context/AppContext';
import { findLatestResultWithRange } from '../../domain/labResults';
import { useFormField } from '../../hooks/useFormField';
import { Field } from '../common/fields/Field';
import { FormInput } from '../common/fields/FormInput';
import { Text } from '../common/Text';
import { formatLimitInputs } from './formatLimitInputs';

/** The limits of a `useLabForm` form, with a caption while they equal an earlier result's range. */
export function ReferenceRangeField({ form, test, unit, labResultId }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lowField = useFormField(form, 'refLow');
  const highField = useFormField(form, 'refHigh');
  const rangeOrigin = useAppState(({ labResults }) =>
    findLatestResultWithRange(labResults, test, unit),
  );
  const offeredLimits = formatLimitInputs(rangeOrigin, formatter);
  const isOfferedRange =
    rangeOrigin !== null &&
    rangeOrigin.id !== labResultId &&
    lowField.value === offeredLimits.refLow &&
    highField.value === offeredLimits.refHigh;

  const inputProps = { isNumeric: true, style: styles.box, inputStyle: styles.input };
  return (
    <Field
      label={t('labs.form.range')}
      isOptional
      errorMessage={lowField.errorMessage ?? highField.errorMessage}
    >
      <View style={styles.row}>
        <FormInput field={lowField} label={t('labs.form.refLow')} {...inputProps} />
        <Text color="textMuted">{t('labs.form.rangeSeparator')}</Text>
        <FormInput field={highField} label={t('labs.form.refHigh')} {...inputProps} />
      </View>
      {isOfferedRange && (
        <Text variant="caption" color="textMuted">
          {t('labs.form.offeredRange', { date: formatter.formatDate(rangeOrigin.date) })}
        </Text>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  box: { flex: 1 },
  input: { fontFamily: FONTS.medium, fontSize: 17 },
});
