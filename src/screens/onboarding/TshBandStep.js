import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { StepLayout } from '../../components/onboarding/StepLayout';
import { TshBandFields } from '../../components/settings/TshBandFields';

export function TshBandStep({ form, onSkip, ...layoutProps }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('common.continue')} onPress={form.submit} />
      <Button label={t('onboarding.skipBand')} variant="plain" isSmall onPress={onSkip} />
    </>
  );
  return (
    <StepLayout title={t('onboarding.bandTitle')} footer={footer} {...layoutProps}>
      <TshBandFields form={form} />
    </StepLayout>
  );
}
