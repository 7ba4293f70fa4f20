import { LAB_TESTS } from '../constants/labs';
import { SYMPTOM_CODES } from '../constants/symptoms';

/**
 * The launcher shortcuts, most important first. The launcher can read them, so they hold nothing
 * from the user's log.
 * @param {string} doseActionId Identifies one use of the dose shortcut, which Android can replay.
 */
export function buildShortcuts({ t }, doseActionId) {
  return [
    {
      id: 'markDoseTaken',
      title: t('shortcuts.markDose'),
      icon: 'shortcut_dose',
      params: { intent: 'markDoseTaken', actionId: doseActionId },
    },
    {
      id: 'logSymptom',
      title: t('shortcuts.logSymptom'),
      icon: 'shortcut_symptom',
      params: { intent: 'logSymptom' },
    },
    ...LAB_TESTS.map((test) => ({
      id: `openLabInfo:${test}`,
      title: t('shortcuts.labInfo', { name: t(`labs.names.${test}`) }),
      icon: 'shortcut_lab',
      params: { intent: 'openLabInfo', test },
    })),
    ...SYMPTOM_CODES.map((symptom) => ({
      id: `logSymptom:${symptom}`,
      title: t('shortcuts.logNamedSymptom', { symptom: t(`symptoms.${symptom}`) }),
      icon: 'shortcut_symptom',
      params: { intent: 'logSymptom', symptom },
    })),
  ];
}
