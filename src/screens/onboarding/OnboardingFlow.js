import { useState } from 'react';
import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import { parseDoseInput } from '../../domain/settingsInput';
import { useParsedForm } from '../../hooks/useParsedForm';
import { useGapsForm, useTshBandForm } from '../../hooks/useSettingsForms';
import { GapsStep } from './GapsStep';
import { NotificationsStep } from './NotificationsStep';
import { ScheduleStep } from './ScheduleStep';
import { TshBandStep } from './TshBandStep';
import { WelcomeStep } from './WelcomeStep';

/** Owns every step's form, so going back keeps what was typed. Only the last step writes. */
export function OnboardingFlow() {
  const [stepNumber, setStepNumber] = useState(0);
  const [answers, setAnswers] = useState({});
  const settings = { ...DEFAULT_SETTINGS, ...answers };

  function completeStep(stepAnswers) {
    setAnswers({ ...answers, ...stepAnswers });
    setStepNumber(stepNumber + 1);
  }

  const scheduleForm = useParsedForm({
    defaultValues: {
      mode: DEFAULT_SETTINGS.mode,
      doseTime: DEFAULT_SETTINGS.doseTime,
      currentDoseMcg: '',
    },
    parsers: { currentDoseMcg: parseDoseInput },
    onSubmit: completeStep,
  });
  const gapsForm = useGapsForm(settings, completeStep);
  const tshBandForm = useTshBandForm(DEFAULT_SETTINGS, completeStep);
  const layoutProps = { stepNumber, onBack: () => setStepNumber(stepNumber - 1) };

  switch (stepNumber) {
    case 0:
      return <WelcomeStep onAccept={() => completeStep({})} />;
    case 1:
      return <ScheduleStep form={scheduleForm} {...layoutProps} />;
    case 2:
      return <GapsStep form={gapsForm} mode={settings.mode} {...layoutProps} />;
    case 3:
      return (
        <TshBandStep
          form={tshBandForm}
          onSkip={() => completeStep({ tshLow: null, tshHigh: null })}
          {...layoutProps}
        />
      );
    default:
      return <NotificationsStep answers={answers} {...layoutProps} />;
  }
}
