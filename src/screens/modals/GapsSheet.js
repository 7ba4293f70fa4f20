import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/common/FormSheet';
import { GapFields } from '../../components/settings/GapFields';
import { useSettings } from '../../context/AppContext';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { useGapsForm } from '../../hooks/useSettingsForms';

export function GapsSheet() {
  const { t } = useTranslation();
  const settings = useSettings();
  const form = useGapsForm(settings, useSaveSettings());
  return (
    <FormSheet title={t('settings.gaps')} form={form}>
      <GapFields form={form} mode={settings.mode} />
    </FormSheet>
  );
}
