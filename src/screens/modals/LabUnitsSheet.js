import { useTranslation } from 'react-i18next';
import { Field } from '../../components/common/fields/Field';
import { FormSheet } from '../../components/common/FormSheet';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Text } from '../../components/common/Text';
import { LAB_TESTS, LAB_UNITS } from '../../constants/labs';
import { useSettings } from '../../context/AppContext';
import { useFormField } from '../../hooks/useFormField';
import { useParsedForm } from '../../hooks/useParsedForm';
import { useSaveSettings } from '../../hooks/useSaveSettings';

function UnitField({ form, test }) {
  const { t } = useTranslation();
  const { value, setValue } = useFormField(form, test);
  const label = t(`labs.names.${test}`);
  const options = LAB_UNITS[test].map((unit) => ({ value: unit, label: unit }));
  return (
    <Field label={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={setValue} />
    </Field>
  );
}

export function LabUnitsSheet() {
  const { t } = useTranslation();
  const saveSettings = useSaveSettings();
  const form = useParsedForm({
    defaultValues: useSettings().labUnits,
    onSubmit: (labUnits) => saveSettings({ labUnits }),
  });
  return (
    <FormSheet title={t('settings.units.labs')} form={form}>
      <Text color="textMuted">{t('settings.units.labsHint')}</Text>
      {LAB_TESTS.map((test) => (
        <UnitField key={test} form={form} test={test} />
      ))}
    </FormSheet>
  );
}
