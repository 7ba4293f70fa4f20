import { buildFormatter } from '../../test/buildFormatter';

test.each([
  ['en-GB', '2027-03-01', 'Monday 1 March'],
  ['en-GB', '2026-03-01', 'Sunday 1 March 2026'],
  ['en-US', '2027-03-01', 'Monday, March 1'],
  ['de-DE', '2027-03-01', 'Montag, 1. März'],
  ['es-ES', '2027-03-01', 'Lunes, 1 de marzo'],
  ['fr-FR', '2027-03-01', 'Monday 1 March'],
])('formatDateTitle in %s writes %s as %p', (languageTag, date, expected) => {
  expect(buildFormatter(languageTag).formatDateTitle(date, 'full')).toBe(expected);
});

test.each([
  ['en-GB', '07:05', '07:05'],
  ['en-US', '00:30', '12:30\u00a0AM'],
  ['en-US', '12:00', '12:00\u00a0PM'],
  ['en-US', '22:30', '10:30\u00a0PM'],
])('formatClockTime in %s writes %s as %p', (languageTag, time, expected) => {
  expect(buildFormatter(languageTag).formatClockTime(time)).toBe(expected);
});

test.each([
  ['en-GB', '<', 0.004, '<0.004'],
  ['de-DE', null, 4.69, '4,69'],
  ['en-GB', '>', 1300, '>1300'],
])('formatLabValue in %s writes %p %p as %p', (languageTag, comparator, value, expected) => {
  expect(buildFormatter(languageTag).formatLabValue({ comparator, value })).toBe(expected);
});

test.each([
  [0, 34, '0–34'],
  [null, 34, '<34'],
  [12, null, '>12'],
  [null, null, null],
])('formatRange writes %p to %p as %p', (low, high, expected) => {
  expect(buildFormatter().formatRange(low, high)).toBe(expected);
});

test.each([
  [60, '60 min'],
  [140, '2 h 20 min'],
  [240, '4 h'],
])('formatDuration writes %i minutes as %p', (durationMin, expected) => {
  expect(buildFormatter().formatDuration(durationMin)).toBe(expected);
});
