import { getCalendarDate } from '../../domain/dates';
import { getSymptomLog, removeSymptomLog, upsertSymptomLog } from '../../domain/symptomLogs';
import { getCurrentInstant } from '../../utils/clock';
import { refreshTimeZone } from '../../utils/refreshTimeZone';
import { updateMonths } from '../updateData';

function createSymptomLog({ services }, symptomDay, source) {
  return { id: services.createId(), ...symptomDay, source, createdAt: getCurrentInstant() };
}

export function toggleSymptom(context, date, symptom) {
  const symptomDay = { date, symptom };
  return updateMonths(context, [date], ({ months }) =>
    getSymptomLog(months, symptomDay)
      ? removeSymptomLog(months, symptomDay, getCurrentInstant())
      : upsertSymptomLog(months, createSymptomLog(context, symptomDay, 'app')),
  );
}

/** Logs `symptom` for today. It never toggles: a repeat resolves to false. */
export function logSymptom(context, { symptom, source }) {
  refreshTimeZone();
  const symptomDay = { date: getCalendarDate(getCurrentInstant()), symptom };
  return updateMonths(context, [symptomDay.date], ({ months }) =>
    getSymptomLog(months, symptomDay)
      ? months
      : upsertSymptomLog(months, createSymptomLog(context, symptomDay, source)),
  );
}
