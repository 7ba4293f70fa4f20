import { buildData, buildDoseLog } from '../../test/builders';
import { getTrackingStartDate } from './trackingStart';

test('tracking that began in Sydney keeps its start date further west', () => {
  const takenAt = '2027-06-08T21:00:00.000Z';
  const data = buildData({
    settings: { disclaimerAcceptedAt: takenAt },
    doseLogs: [buildDoseLog('2027-06-09T07:00', { takenAt, utcOffsetMin: 600 })],
  });
  expect(getTrackingStartDate(data)).toBe('2027-06-09');
});
