import { screen } from '@testing-library/react-native';
import packageJson from '../../package.json';
import sources from '../../src/content/sources.json';
import { buildData, buildLabResult, listDates } from '../builders';
import { buildDoseEvent } from '../eventBuilders';
import { changeAppState, pressButton, pressControl, renderApp } from '../renderApp';
import { renderSettings } from '../renderTabs';

describe('units', () => {
  async function changeFreeT4Unit() {
    const labResults = [buildLabResult('2027-01-05', 16, { test: 'FT4' })];
    const { getState } = await renderSettings({ data: buildData({ labResults }) });
    await pressButton(/^Lab units/);
    await pressControl('radio', 'ng/dL');
    await pressButton('Save');
    return getState();
  }

  test('a saved lab unit shows in Settings', async () => {
    await changeFreeT4Unit();
    expect(screen.getByText('mIU/L, ng/dL, pmol/L, IU/mL')).toBeOnTheScreen();
  });

  test('a new lab unit converts no saved result', async () => {
    expect((await changeFreeT4Unit()).labResults).toMatchObject([{ value: 16, unit: 'pmol/L' }]);
  });

  test('the weight unit is saved with one tap', async () => {
    const { getState } = await renderSettings();
    await pressControl('radio', 'lb, pounds');
    expect(getState().settings.weightUnit).toBe('lb');
  });
});

describe('about', () => {
  test('Medical sources lists every bundled statement', async () => {
    await renderSettings();
    await pressButton(/^Medical sources/);
    expect(sources.filter(({ statement }) => !screen.queryByText(statement))).toEqual([]);
  });

  test('a statement opens its source in the in-app browser', async () => {
    await renderSettings();
    await pressButton(/^Medical sources/);
    await pressButton(/^Have your tablet before you eat/);
    expect(screen.getByText('dailymed.nlm.nih.gov')).toBeOnTheScreen();
  });

  test.each([
    [/^Disclaimer/, /^Levowing is not a medical device and does not diagnose/],
    [/^Privacy/, /^Levowing collects nothing about you/],
  ])('the row %s opens its statement', async (rowName, statement) => {
    await renderSettings();
    await pressButton(rowName);
    expect(screen.getByText(statement)).toBeOnTheScreen();
  });

  test('the version is that of package.json', async () => {
    await renderSettings();
    expect(screen.getByText(`Levowing, version ${packageJson.version}`)).toBeOnTheScreen();
  });
});

describe('rating', () => {
  test('check 9: six widget marks and a seventh in the app request the rating prompt', async () => {
    const { services } = await renderApp();
    for (const date of listDates('2027-01-05', '2027-01-10')) {
      services.eventQueue.queueEvent(buildDoseEvent(`${date}T07:00`, { source: 'widget' }));
    }
    await changeAppState('active');
    expect(services.deviceState.getState().reviewRequestCount).toBe(0);

    await pressButton(/Mark taken/);
    expect(services.deviceState.getState().reviewRequestCount).toBe(1);
  });

  test('Rate opens the store page without a streak', async () => {
    const { services } = await renderSettings();
    await pressButton('Rate Levowing');
    expect(services.deviceState.getState().openedSystemPage).toBe('storeListing');
  });

  test('Rate shows an error when the store is unavailable', async () => {
    await renderSettings({ review: { openStorePage: async () => false } });
    await pressButton('Rate Levowing');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t open your app store/);
  });
});
