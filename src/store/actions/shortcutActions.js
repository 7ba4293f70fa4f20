import { SYMPTOM_CODES } from '../../constants/symptoms';
import { logError } from '../../utils/logError';
import { buildShortcuts } from '../../widgets/buildShortcuts';
import { markDoseTaken } from './doseActions';
import { ensureLoaded } from './loadActions';
import { openModal, showToast } from './overlayActions';
import { openLabInfo } from './searchActions';
import { logSymptom } from './symptomActions';

async function applyDoseShortcut(context, { actionId }) {
  const { doseLog, isNew } = await markDoseTaken(context, { source: 'voice', actionId });
  // doseLog is null when a handled actionId is replayed on an unmarked date.
  if (!doseLog) return;
  const { t, formatDoseLog, formatTime } = context.getState().formatter;
  const message = isNew
    ? t('today.markedAnnouncement', { details: formatDoseLog(doseLog) })
    : t('shortcuts.alreadyMarked', { time: formatTime(doseLog.takenAt, doseLog.utcOffsetMin) });
  showToast(context, 'success', message);
}

async function applySymptomShortcut(context, { symptom }) {
  if (!SYMPTOM_CODES.includes(symptom)) {
    openModal(context, 'logSymptom');
    return;
  }
  const isNew = await logSymptom(context, { symptom, source: 'voice' });
  const { t } = context.getState().formatter;
  const messageKey = isNew ? 'shortcuts.symptomLogged' : 'shortcuts.symptomAlreadyLogged';
  showToast(context, 'success', t(messageKey, { symptom: t(`symptoms.${symptom}`) }));
}

async function applyShortcut(context, params) {
  await ensureLoaded(context);
  // The app opens on onboarding or on the recovery screen, which say what to do.
  if (context.getState().status !== 'ready') return;
  try {
    if (params.intent === 'markDoseTaken') await applyDoseShortcut(context, params);
    if (params.intent === 'logSymptom') await applySymptomShortcut(context, params);
    if (params.intent === 'openLabInfo') await openLabInfo(context, params.test);
  } catch (error) {
    logError('applyShortcut', error);
    showToast(context, 'error', context.getState().formatter.t('errors.saveFailed'));
  }
}

export function subscribeToShortcuts(context) {
  context.services.intents.subscribeToShortcuts((params) => applyShortcut(context, params));
}

/** Every use of a shortcut foregrounds the app, so each use of the dose shortcut has a new id. */
export function publishShortcuts({ getState, services }) {
  const doseActionId = `shortcut:${services.createId()}`;
  return services.intents.publishShortcuts(buildShortcuts(getState().formatter, doseActionId));
}
