import { screen } from '@testing-library/react-native';
import { buildData, buildDoseChange, buildDoseLog } from '../builders';
import { pickValue, pressButton, pressControl, renderApp, typeText } from '../renderApp';

const JANUARY_CHANGE = buildDoseChange('2027-01-04', 75, 88);

async function openDoseChanges(entries) {
  await renderApp({ data: buildData(entries) });
  await pressButton(/^Dose changes/);
}

async function enterNewDose(doseText) {
  await openDoseChanges({ doseChanges: [JANUARY_CHANGE] });
  await pressButton('Add dose change');
  await typeText('New dose', doseText);
}

test('a saved change shows on Today', async () => {
  await enterNewDose('100');
  await pressButton('Save change');
  await pressButton('Close');
  expect(screen.getByText('100 µg since 11 January')).toBeOnTheScreen();
});

test('the previous dose of a later change is read-only', async () => {
  await enterNewDose('100');
  expect(screen.getByText('88 µg since 4 January')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Previous dose')).not.toBeOnTheScreen();
});

test('the previous dose of the earliest change is editable', async () => {
  await openDoseChanges({ doseChanges: [JANUARY_CHANGE] });
  await pressButton(/^From 75 to 88 µg/);
  await typeText('Previous dose', '62,5');
  await pressButton('Save change');
  expect(screen.getByText('From 62.5 to 88 µg')).toBeOnTheScreen();
});

test.each([
  ['2027-01-10', 'Your current dose will be 80 µg.'],
  ['2027-01-02', 'Your current dose will be 88 µg.'],
])('the form for 80 µg on %s says %p', async (date, message) => {
  await enterNewDose('80');
  await pressButton(/^Date/);
  await pickValue(date);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('deleting names the resulting dose first', async () => {
  await openDoseChanges({ doseChanges: [JANUARY_CHANGE] });
  await pressButton(/^From 75 to 88 µg/);
  await pressButton('Delete change');
  expect(screen.getByText(/^Your current dose will be 75 µg/)).toBeOnTheScreen();
  await pressButton('Delete change');
  expect(screen.getByText(/^No changes yet/)).toBeOnTheScreen();
});

test('an unchanged amount asks for a note until the amount differs', async () => {
  await enterNewDose('88');
  await pressButton('Save change');
  expect(screen.getByRole('alert')).toHaveTextContent(/Add a note that says what changed/);
  await pressControl('radio', '100 µg');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('changes before the latest three mount on request', async () => {
  const doseChanges = [1, 2, 3, 4].map((month) =>
    buildDoseChange(`2026-0${month}-01`, 25 * month, 25 * (month + 1)),
  );
  await openDoseChanges({ doseChanges });
  expect(screen.queryByText('From 25 to 50 µg')).not.toBeOnTheScreen();
  await pressButton('Show all 4 changes');
  expect(screen.getByText('From 25 to 50 µg')).toBeOnTheScreen();
});

test('a dose mistyped at onboarding is corrected together with its logs', async () => {
  const doseLogs = [buildDoseLog('2027-01-11T06:00', { doseMcg: 57 })];
  await openDoseChanges({ settings: { currentDoseMcg: 57 }, doseLogs });
  await pressButton(/^Started on 57 µg/);
  await typeText('Starting dose', '75');
  await pressControl('switch', 'Correct marked doses too, 1 dose is marked as 57 µg');
  await pressButton('Save');
  await pressButton('Close');
  expect(screen.getByText('75 µg at 06:00')).toBeOnTheScreen();
  expect(screen.getByText('75 µg, no changes yet')).toBeOnTheScreen();
});
