import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { DoseField } from '../../components/common/fields/DoseField';
import { FormSheet } from '../../components/common/FormSheet';
import { ListGroup } from '../../components/common/ListGroup';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Text } from '../../components/common/Text';
import {
  useActions,
  useAppState,
  useFormatter,
  useIsHistoryLoaded,
} from '../../context/AppContext';
import { useCurrentModal } from '../../context/ModalContext';
import { getStartingDose } from '../../domain/doseChanges';
import { parseDoseInput } from '../../domain/settingsInput';
import { listStartingDoseLogs } from '../../domain/startingDoseLogs';
import { useFormField } from '../../hooks/useFormField';
import { useParsedForm } from '../../hooks/useParsedForm';

function CorrectLogsSwitch({ form, startingDoseMcg }) {
  const { t } = useTranslation();
  const dose = useFormatter().formatDose(startingDoseMcg);
  const { value, setValue } = useFormField(form, 'shouldCorrectLogs');
  const data = useAppState(
    useShallow(({ doseChanges, months, settings }) => ({ doseChanges, months, settings })),
  );
  const logCount = useMemo(() => listStartingDoseLogs(data).length, [data]);
  if (logCount === 0) return null;
  return (
    <ListGroup>
      <SwitchRow
        title={t('doseChanges.startingDose.correctLogs')}
        subtitle={t('doseChanges.startingDose.logCount', { count: logCount, dose })}
        isOn={value}
        onChange={setValue}
      />
    </ListGroup>
  );
}

/** Corrects the dose that was entered at onboarding. */
export function StartingDoseSheet() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { correctStartingDose } = useActions();
  const modal = useCurrentModal();
  const isHistoryLoaded = useIsHistoryLoaded();
  const startingDoseMcg = useAppState(getStartingDose);
  const form = useParsedForm({
    defaultValues: { doseMcg: formatNumber(startingDoseMcg), shouldCorrectLogs: false },
    parsers: { doseMcg: parseDoseInput },
    onSubmit: async (values) => {
      await correctStartingDose(values);
      modal.close();
    },
  });
  return (
    <FormSheet title={t('doseChanges.startingDose.title')} form={form}>
      <Text color="textMuted">{t('doseChanges.startingDose.explanation')}</Text>
      <DoseField form={form} name="doseMcg" label={t('doseChanges.startingDose.label')} />
      {isHistoryLoaded && <CorrectLogsSwitch form={form} startingDoseMcg={startingDoseMcg} />}
    </FormSheet>
  );
}
