import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { StepLayout } from '../../components/onboarding/StepLayout';
import { GapFields } from '../../components/settings/GapFields';

export function GapsStep({ form, mode, ...layoutProps }) {
  const { t } = useTranslation();
  return (
    <StepLayout
      title={t(`onboarding.gapsTitle.${mode}`)}
      footer={<Button label={t('common.continue')} onPress={form.submit} />}
      {...layoutProps}
    >
      <GapFields form={form} mode={mode} />
    </StepLayout>
  );
}
