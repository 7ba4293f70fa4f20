import { getSymptomLog, removeSymptomLog, upsertSymptomLog } from '../../domain/symptomLogs';
import { getCurrentInstant } from '../../utils/clock';
import { updateMonths } from '../updateData';

export function toggleSymptom(context, date, symptom) {
  return updateMonths(context, [date], ({ months }) => {
    const now = getCurrentInstant();
    const symptomDay = { date, symptom };
    if (getSymptomLog(months, symptomDay)) return removeSymptomLog(months, symptomDay, now);
    const id = context.services.createId();
    return upsertSymptomLog(months, { id, ...symptomDay, source: 'app', createdAt: now });
  });
}
