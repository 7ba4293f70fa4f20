import { useTranslation } from 'react-i18next';
import { useActions, useServices, useSettings } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { FOLLOW_UP_DELAY_MIN } from '../../notifications/buildNotificationPlan';
import { ListGroup } from '../common/ListGroup';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { ExactAlarmRow } from './ExactAlarmRow';

function SettingSwitch({ settingName, ...rowProps }) {
  const { updateSettings } = useActions();
  const isOn = useSettings()[settingName];
  const [saveValue] = useAsyncAction((value) => updateSettings({ [settingName]: value }));
  return <SwitchRow isOn={isOn} onChange={saveValue} {...rowProps} />;
}

export function RemindersSection() {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { mode, reminderOn } = useSettings();
  const isBedtime = mode === 'bedtime';
  return (
    <Section icon="notifications-outline" title={t('settings.reminders.title')}>
      <ListGroup>
        <SettingSwitch
          settingName="reminderOn"
          icon="alarm"
          title={t('settings.reminders.daily')}
          subtitle={t('settings.reminders.dailyText')}
        />
        <SettingSwitch
          settingName="waitNudgeOn"
          icon={isBedtime ? 'restaurant' : 'cafe'}
          title={t(`settings.reminders.nudge.${mode}`)}
          subtitle={isBedtime && t('settings.reminders.mealNudgeText')}
        />
        <SettingSwitch
          settingName="followUpOn"
          icon="repeat"
          title={t('settings.reminders.followUp')}
          subtitle={t('settings.reminders.followUpText', { minutes: FOLLOW_UP_DELAY_MIN })}
          disabled={!reminderOn}
        />
        {notifier.hasExactAlarmSetting && <ExactAlarmRow />}
      </ListGroup>
    </Section>
  );
}
