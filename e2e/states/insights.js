const EXTREME_RESULTS = [
  ['2026-08-03', 300],
  ['2026-09-28', 42],
  ['2026-12-14', 0.01, '<'],
  ['2027-02-01', 0.005],
  ['2027-02-22', 0.31],
  ['2027-04-22', 2.1],
];
const CLOSE_CHANGES = [
  ['2026-08-05', 25, 150],
  ['2027-03-01', 150, 125],
  ['2027-03-04', 125, 112.5],
];

function buildTshResult([date, value, comparator = null]) {
  const createdAt = `${date}T12:00:00.000Z`;
  return {
    id: crypto.randomUUID(),
    test: 'TSH',
    unit: 'mIU/L',
    note: '',
    date,
    value,
    comparator,
    createdAt,
    refLow: null,
    refHigh: null,
  };
}

function buildDoseChange([date, fromMcg, toMcg]) {
  return { id: crypto.randomUUID(), date, fromMcg, toMcg, note: '' };
}

function listMonthlyResults(length) {
  return Array.from({ length }, (_, index) => {
    const date = new Date(Date.UTC(2027, 5 - index)).toISOString().slice(0, 10);
    return buildTshResult([
      date,
      Number((2 * 3 ** Math.sin(index / 3) + (index % 3) / 4).toFixed(1)),
    ]);
  });
}

/** Relaunches with `changes` merged into the stored profile. */
async function updateProfile({ page, relaunchApp }, changes) {
  await page.evaluate(async ({ settings, ...lists }) => {
    const { storage } = window.devServices;
    const key = (await storage.getAllKeys()).find((storedKey) => storedKey.endsWith(':profile'));
    const profile = JSON.parse(await storage.getItem(key));
    const updatedProfile = { ...profile, ...lists, settings: { ...profile.settings, ...settings } };
    await storage.setItem(key, JSON.stringify(updatedProfile));
  }, changes);
  await relaunchApp();
}

function scrollToHeading({ page, t }, messageKey) {
  return page
    .getByRole('heading', { name: t(messageKey) })
    .evaluate((heading) => heading.scrollIntoView());
}

function createState(name, { scenario = 'six-months', isPro = true, profile, prepareTab } = {}) {
  async function prepareState(app) {
    if (profile) await updateProfile(app, profile);
    await app.openTab('Insights');
    await prepareTab?.(app);
  }
  return { name, scenario, isPro, prepareState };
}

function selectWholeHistory({ pressControl, t }) {
  return pressControl('radio', t('insights.trend.all'));
}

const extremeProfile = {
  labResults: EXTREME_RESULTS.map(buildTshResult),
  doseChanges: CLOSE_CHANGES.map(buildDoseChange),
};

module.exports = [
  createState('locked', { isPro: false }),
  createState('empty', { scenario: 'morning' }),
  createState('trend'),
  createState('comparison', {
    prepareTab: (app) => scrollToHeading(app, 'insights.comparison.title'),
  }),
  createState('symptom-days', {
    scenario: 'ten-years',
    async prepareTab(app) {
      const name = app.t('insights.symptoms.showAll', { total: 12 });
      await app.page.getByRole('button', { name }).nth(1).click();
      await scrollToHeading(app, 'insights.frequency.title');
    },
  }),
  createState('point-details', { prepareTab: (app) => app.pressButton(/^TSH 1.9 mIU\/L, /) }),
  createState('ten-years', { scenario: 'ten-years', prepareTab: selectWholeHistory }),
  createState('extreme-values', { profile: extremeProfile }),
  createState('hundred-results', {
    profile: { labResults: listMonthlyResults(100) },
    prepareTab: selectWholeHistory,
  }),
  createState('one-result-no-band', {
    scenario: 'morning',
    profile: {
      settings: { tshLow: null, tshHigh: null },
      labResults: [buildTshResult(['2027-06-14', 4.6])],
      doseChanges: [buildDoseChange(['2027-06-22', 50, 75])],
    },
  }),
];
