import { fireEvent, screen } from '@testing-library/react-native';
import { buildData, buildLabResult } from '../builders';
import { openTab, pickValue, pressButton, pressControl, renderApp, typeText } from '../renderApp';
import { silenceErrorLog } from '../silenceErrorLog';

const FT4_RESULT = buildLabResult('2027-01-04', 16.2, { test: 'FT4', refLow: 12, refHigh: 22 });

async function openForm(entries, buttonName = 'Add result') {
  const app = await renderApp({ data: buildData(entries) });
  await openTab('Labs');
  await pressButton(buttonName);
  return app;
}

async function saveValue(text, buttonName = 'Save result') {
  await typeText('Value', text);
  await pressButton(buttonName);
}

async function pickDate(date) {
  await pressButton(/^Date/);
  await pickValue(date);
}

function getRangeTexts() {
  return ['Lower limit', 'Upper limit'].map((label) => screen.getByLabelText(label).props.value);
}

test('check 4: TSH 3.1 with band 0.5–2.5 reads above', async () => {
  await openForm({ settings: { tshLow: 0.5, tshHigh: 2.5 } });
  await saveValue('3.1');
  expect(screen.getByText('Above your band')).toBeOnTheScreen();
});

test('check 4: TSH 3.1 without a band reads No band set', async () => {
  await openForm();
  await saveValue('3.1');
  expect(screen.getByText('No band set')).toBeOnTheScreen();
});

test('check 5: a future date blocks saving with an error', async () => {
  const app = await openForm();
  await pickDate('2027-01-12');
  await saveValue('3.1');
  expect(screen.getByRole('alert')).toHaveTextContent('The date can’t be in the future.');
  expect(app.getState().labResults).toEqual([]);
});

test('a pasted sign and unit move to their own fields', async () => {
  const app = await openForm();
  await saveValue('< 0,01 mU/l');
  expect(app.getState().labResults).toMatchObject([{ comparator: '<', value: 0.01, unit: 'mU/L' }]);
});

test('the comparator selector sets the sign', async () => {
  await openForm();
  await pressControl('radio', /greater than/);
  await saveValue('100');
  expect(screen.getByRole('button', { name: 'TSH >100 mIU/L, 11 Jan' })).toBeOnTheScreen();
});

test.each([
  ['1,300', 'Do you mean 1.3 or 1300? Type it that way.'],
  ['0', 'Enter a value above 0.'],
])('the rejected value %p stays in its field', async (text, message) => {
  await openForm();
  await saveValue(text);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Value')).toHaveDisplayValue(text);
});

test('a failed write shows an error and keeps the input', async () => {
  silenceErrorLog();
  const app = await openForm();
  app.services.deviceState.setState({ storageFailure: 'write' });
  await saveValue('3.1', 'Save and add another');
  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t save this. Try again.');
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('3.1');
});

test('a double tap saves one result', async () => {
  const app = await openForm();
  await typeText('Value', '3.1');
  fireEvent.press(screen.getByRole('button', { name: 'Save result' }));
  await pressButton('Save result');
  expect(app.getState().labResults).toHaveLength(1);
});

test('closing with a typed value opens a confirmation', async () => {
  await openForm();
  await typeText('Value', '3.1');
  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('Save and add another', () => {
  test('moves to the next test and keeps only the date', async () => {
    const app = await openForm();
    await pickDate('2027-01-08');
    await typeText('Upper limit', '4.2');
    await typeText('Note', 'Fasting');
    await saveValue('<0.01', 'Save and add another');
    await saveValue('24');
    expect(app.getState().labResults).toMatchObject([
      { test: 'TSH', date: '2027-01-08', comparator: '<', refHigh: 4.2, note: 'Fasting' },
      { test: 'FT4', date: '2027-01-08', comparator: null, refHigh: null, note: '' },
    ]);
  });

  test('leaves a form that closes without a confirmation', async () => {
    const app = await openForm();
    await saveValue('3.1', 'Save and add another');
    await pressButton('Close');
    expect(app.getState().modals).toEqual([]);
  });
});

describe('the reference range', () => {
  beforeEach(async () => {
    await openForm({ labResults: [FT4_RESULT] });
    await pressControl('radio', 'Free T4');
  });

  test('is offered from the last result of that test and unit', () => {
    expect(getRangeTexts()).toEqual(['12', '22']);
    expect(screen.getByText('Same range as your result of 4 January')).toBeOnTheScreen();
  });

  test.each(['Free T3', 'ng/dL'])('is not carried to %s', async (optionName) => {
    await pressControl('radio', optionName);
    expect(getRangeTexts()).toEqual(['', '']);
  });

  test('is not carried to a pasted unit', async () => {
    await typeText('Value', '1.2 ng/dL');
    expect(getRangeTexts()).toEqual(['', '']);
  });

  test('is restored as typed after a switch to another unit and back', async () => {
    await typeText('Upper limit', '23');
    await pressControl('radio', 'ng/dL');
    await pressControl('radio', 'pmol/L');
    expect(getRangeTexts()).toEqual(['12', '23']);
  });
});

describe('an existing result', () => {
  const openResult = () => openForm({ labResults: [FT4_RESULT] }, /^Free T4 16.2/);

  test('keeps its other fields when the value is edited', async () => {
    const app = await openResult();
    await saveValue('17');
    expect(app.getState().labResults).toEqual([{ ...FT4_RESULT, value: 17 }]);
  });

  test('is deleted after a confirmation', async () => {
    await openResult();
    await pressButton('Delete result');
    expect(screen.getByText(/^Free T4 16.2 pmol\/L from 4 January/)).toBeOnTheScreen();
    await pressButton('Delete result');
    expect(screen.getByText('No results yet.')).toBeOnTheScreen();
  });
});
