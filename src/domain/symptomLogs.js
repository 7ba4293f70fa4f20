import { SYMPTOM_CODES } from '../constants/symptoms';
import { sortByFields } from '../utils/sortByFields';
import { getMonth, recordEdit, updateMonth } from './months';

export function getSymptomEditKey({ date, symptom }) {
  return `${date}:${symptom}`;
}

function isSameSymptomDay(left, right) {
  return left.date === right.date && left.symptom === right.symptom;
}

function listOtherSymptomLogs(months, symptomDay) {
  const { symptomLogs } = getMonth(months, symptomDay.date);
  return symptomLogs.filter((symptomLog) => !isSameSymptomDay(symptomLog, symptomDay));
}

/** @param {{ date: string, symptom: string }} symptomDay */
export function getSymptomLog(months, symptomDay) {
  const { symptomLogs } = getMonth(months, symptomDay.date);
  return symptomLogs.find((symptomLog) => isSameSymptomDay(symptomLog, symptomDay)) ?? null;
}

/** The codes of `symptomLogs`, in the order of SYMPTOM_CODES. */
export function listSortedCodes(symptomLogs) {
  return SYMPTOM_CODES.filter((code) => symptomLogs.some(({ symptom }) => symptom === code));
}

export function getSymptomCodes(months, date) {
  return listSortedCodes(getMonth(months, date).symptomLogs.filter((log) => log.date === date));
}

export function getSymptomEditedAt(months, symptomDay) {
  return getMonth(months, symptomDay.date).lastEditedAt[getSymptomEditKey(symptomDay)] ?? null;
}

export function upsertSymptomLog(months, symptomLog) {
  const unsortedLogs = [...listOtherSymptomLogs(months, symptomLog), symptomLog];
  const symptomLogs = sortByFields(unsortedLogs, 'date', 'symptom');
  return updateMonth(months, symptomLog.date, { symptomLogs });
}

export function removeSymptomLog(months, symptomDay, editedAt) {
  const { date } = symptomDay;
  const symptomLogs = listOtherSymptomLogs(months, symptomDay);
  const edit = { date, editKey: getSymptomEditKey(symptomDay), editedAt };
  return recordEdit(updateMonth(months, date, { symptomLogs }), edit);
}
