export const SCHEDULE_EXPIRY_ID = 'scheduleExpiry';

/** @param {'reminder' | 'followUp' | 'waitNudge'} kind */
export function getNotificationId(kind, doseDate) {
  return `${kind}:${doseDate}`;
}

/** @returns {'reminder' | 'followUp' | 'waitNudge' | 'scheduleExpiry'} */
export function getNotificationKind(id) {
  return id.split(':')[0];
}
