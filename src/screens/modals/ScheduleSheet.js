import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/common/FormSheet';
import { ScheduleFields } from '../../components/settings/ScheduleFields';
import { useSettings } from '../../context/AppContext';
import { useParsedForm } from '../../hooks/useParsedForm';
import { useSaveSettings } from '../../hooks/useSaveSettings';

export function ScheduleSheet() {
  const { t } = useTranslation();
  const { mode, doseTime } = useSettings();
  const form = useParsedForm({ defaultValues: { mode, doseTime }, onSubmit: useSaveSettings() });
  return (
    <FormSheet title={t('settings.schedule.title')} form={form}>
      <ScheduleFields form={form} />
    </FormSheet>
  );
}
