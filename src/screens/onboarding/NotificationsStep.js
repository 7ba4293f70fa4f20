import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { Text } from '../../components/common/Text';
import { NotificationPreview } from '../../components/onboarding/NotificationPreview';
import { StepLayout } from '../../components/onboarding/StepLayout';
import { ExactAlarmRow } from '../../components/settings/ExactAlarmRow';
import { useActions, useFormatter, useServices } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export function NotificationsStep({ answers, ...layoutProps }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatter();
  const { notifier } = useServices();
  const { completeOnboarding, requestNotificationPermission } = useActions();

  const [finishOnboarding, isBusy] = useAsyncAction(async ({ shouldRequestPermission }) => {
    if (shouldRequestPermission) await requestNotificationPermission();
    await completeOnboarding(answers);
  });

  const footer = (
    <>
      <Button
        label={t('onboarding.allowNotifications')}
        isBusy={isBusy}
        onPress={() => finishOnboarding({ shouldRequestPermission: true })}
      />
      <Button
        label={t('onboarding.notNow')}
        variant="plain"
        isSmall
        onPress={() => finishOnboarding({ shouldRequestPermission: false })}
      />
    </>
  );
  return (
    <StepLayout title={t('onboarding.notificationsTitle')} footer={footer} {...layoutProps}>
      <NotificationPreview
        text={t('notifications.reminder')}
        time={formatClockTime(answers.doseTime)}
      />
      <NotificationPreview
        text={t(answers.mode === 'bedtime' ? 'notifications.mealNudge' : 'notifications.waitNudge')}
        time={t('onboarding.whenWaitEnds')}
      />
      <Text color="textMuted" isCentered>
        {t('onboarding.notificationsText')}
      </Text>
      {notifier.hasExactAlarmSetting && (
        <ListGroup>
          <ExactAlarmRow />
        </ListGroup>
      )}
    </StepLayout>
  );
}
