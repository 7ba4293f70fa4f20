import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { DoseField } from '../../components/common/fields/DoseField';
import { Text } from '../../components/common/Text';
import { StepLayout } from '../../components/onboarding/StepLayout';
import { ScheduleFields } from '../../components/settings/ScheduleFields';

export function ScheduleStep({ form, ...layoutProps }) {
  const { t } = useTranslation();
  return (
    <StepLayout
      title={t('onboarding.scheduleTitle')}
      footer={<Button label={t('common.continue')} onPress={form.submit} />}
      {...layoutProps}
    >
      <ScheduleFields form={form} />
      <DoseField form={form} name="currentDoseMcg" label={t('onboarding.currentDose')} />
      <Text variant="caption" color="textMuted">
        {t('onboarding.doseHint')}
      </Text>
    </StepLayout>
  );
}
