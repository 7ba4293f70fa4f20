import { useTranslation } from 'react-i18next';
import { RANGE_PRESETS } from '../../domain/exportRange';
import { useFormField } from '../../hooks/useFormField';
import { Field } from '../common/fields/Field';
import { PickerField } from '../common/fields/PickerField';
import { SegmentedControl } from '../common/SegmentedControl';

/** The `preset`, `startDate` and `endDate` fields of `form`. */
export function RangeFields({ form }) {
  const { t } = useTranslation();
  const { value, setValue } = useFormField(form, 'preset');
  const label = t('exportForm.range');
  const options = RANGE_PRESETS.map((preset) => ({
    value: preset,
    label: t(`exportForm.presets.${preset}`),
  }));
  return (
    <>
      <Field label={label}>
        <SegmentedControl label={label} options={options} value={value} onChange={setValue} />
      </Field>
      {value === 'custom' && (
        <>
          <PickerField form={form} name="startDate" mode="date" label={t('exportForm.startDate')} />
          <PickerField form={form} name="endDate" mode="date" label={t('exportForm.endDate')} />
        </>
      )}
    </>
  );
}
