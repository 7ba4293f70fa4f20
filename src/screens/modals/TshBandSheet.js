import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/common/FormSheet';
import { TshBandFields } from '../../components/settings/TshBandFields';
import { useActions, useSettings } from '../../context/AppContext';
import { hasTshBand } from '../../domain/tshBand';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { useTshBandForm } from '../../hooks/useSettingsForms';

export function TshBandSheet() {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const settings = useSettings();
  const form = useTshBandForm(settings, useSaveSettings());
  const deletion = hasTshBand(settings) && {
    label: t('settings.band.remove'),
    title: t('settings.band.removeTitle'),
    message: t('settings.band.removeMessage'),
    onDelete: () => updateSettings({ tshLow: null, tshHigh: null }),
  };
  return (
    <FormSheet title={t('settings.band.title')} form={form} deletion={deletion}>
      <TshBandFields form={form} />
    </FormSheet>
  );
}
