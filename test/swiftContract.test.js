import appConfig from '../app.json';
import { buildStringCatalogs } from '../plugins/ios/buildStringCatalogs';
import { APP_GROUP, EVENT_DIRECTORY_PATH } from '../src/constants/appGroup';
import { ENTRY_SOURCES } from '../src/constants/entrySources';
import { GAPS } from '../src/constants/gaps';
import { SYMPTOM_CODES } from '../src/constants/symptoms';
import { DARK_THEME, LIGHT_THEME } from '../src/constants/theme';
import labCatalog from '../src/content/labInfo.json';
import intentMessages from '../src/i18n/locales/en/intents.json';
import { listObsoleteIds } from '../src/notifications/listObsoleteIds';
import { doseEventSchema, symptomEventSchema } from '../src/storage/pendingEventSchema';
import { EMPTY_DATA } from '../src/store/initialState';
import { buildSearchItem } from '../src/widgets/buildSearchItem';
import { buildSnapshot } from '../src/widgets/buildSnapshot';
import {
  BEDTIME_SETTINGS,
  buildData,
  buildDoseLog,
  buildLabResult,
  buildMealMark,
  buildSymptomLog,
  toInstant,
} from './builders';
import { buildFormatter } from './buildFormatter';
import { NATIVE_EVENT_NAMES, nativeFunctions } from './mocks/surfacesModule';
import {
  getPropertyTypes,
  getTypeBody,
  listCaptures,
  listDecodingErrors,
  listEnumCases,
  MODULE_SOURCE,
  readSwiftSource,
  TARGET_SOURCE,
} from './swiftSource';

const NOW = toInstant('2027-01-11T23:00');
const FULL_DATA = buildData({
  settings: { ...BEDTIME_SETTINGS, tshLow: 0.5, tshHigh: 2.5 },
  doseLogs: [buildDoseLog('2027-01-11T22:30')],
  mealMarks: [buildMealMark('2027-01-11T19:00')],
  symptomLogs: [buildSymptomLog('2027-01-11', 'fatigue')],
  labResults: [buildLabResult('2027-01-04', 1.9)],
});

describe('snapshot', () => {
  test.each([
    ['before onboarding', 'onboarding', EMPTY_DATA],
    ['without entries', 'ready', buildData()],
    ['without a band', 'ready', buildData({ labResults: FULL_DATA.labResults })],
    ['with every kind of entry', 'ready', FULL_DATA],
  ])('Swift decodes the snapshot %s', (_, status, data) => {
    const snapshot = buildSnapshot({ ...data, status, formatter: buildFormatter() }, NOW);

    expect(listDecodingErrors(snapshot, 'Snapshot')).toEqual([]);
  });

  test('listDecodingErrors reports a missing and a mistyped field', () => {
    expect(listDecodingErrors({ at: '19:00' }, 'Meal')).toEqual(['Meal.date', 'Meal.at']);
  });

  test('Swift draws exactly the labels that it decodes', () => {
    const drawnLabels = listCaptures(TARGET_SOURCE, /(?<!widgets\.)\blabels\.(\w+)/g);

    expect(new Set(drawnLabels)).toEqual(new Set(Object.keys(getPropertyTypes('SnapshotLabels'))));
  });

  test('the lock screen widget reads no lab value and no amount', () => {
    expect(getTypeBody('LockScreenView')).not.toMatch(/tsh|doseText/i);
  });
});

describe('events', () => {
  const propertyTypes = getPropertyTypes('PendingEvent');
  const fieldNames = Object.keys(propertyTypes);

  test('the required fields are those of a dose event', () => {
    const requiredNames = fieldNames.filter((name) => !propertyTypes[name].endsWith('?'));

    expect(requiredNames).toEqual(Object.keys(doseEventSchema.entries));
  });

  test('all fields together are those of a symptom event', () => {
    expect(fieldNames).toEqual(Object.keys(symptomEventSchema.entries));
  });

  test.each([
    [
      'PendingEventType',
      [doseEventSchema, symptomEventSchema].map(({ entries }) => entries.type.literal),
    ],
    ['EntrySource', ENTRY_SOURCES.filter((source) => source !== 'app')],
    ['SymptomCode', SYMPTOM_CODES],
  ])('%s has the values of the schema', (typeName, expectedCases) => {
    expect(listEnumCases(typeName)).toEqual(expectedCases);
  });
});

describe('shared files', () => {
  test('Swift uses the app group', () => {
    expect(listCaptures(TARGET_SOURCE, /appGroup = "(.+)"/g)).toEqual([APP_GROUP]);
  });

  test('the app is entitled to the app group', () => {
    const { entitlements } = appConfig.expo.ios;

    expect(entitlements['com.apple.security.application-groups']).toEqual([APP_GROUP]);
  });

  test('Swift queues events in the directory that JavaScript reads', () => {
    const [rootName] = listCaptures(TARGET_SOURCE, /rootDirectoryName = "(\w+)"/g);
    const [queueName] = listCaptures(TARGET_SOURCE, /queue = EventStore\(directoryName: "(\w+)"/g);

    expect(`${rootName}/${queueName}`).toBe(EVENT_DIRECTORY_PATH);
  });
});

test('Swift builds the notification ids of JavaScript', () => {
  const [idTemplate] = listCaptures(getTypeBody('NotificationKind'), /"(.+)"/g);
  const swiftIds = listEnumCases('NotificationKind').map((kind) =>
    idTemplate.replace('\\(rawValue)', kind).replace('\\(doseDate)', '2027-01-11'),
  );

  // A marked bedtime dose makes one notification of each kind obsolete on its date.
  const expectedIds = listObsoleteIds(FULL_DATA, NOW).filter((id) => id.endsWith('2027-01-11'));
  expect(swiftIds).toEqual(expectedIds);
});

test.each([
  ['phone', MODULE_SOURCE],
  ['watch', readSwiftSource('targets/watch')],
])('the %s uses every key of the watch session', (_, source) => {
  const declaredKeys = listCaptures(getTypeBody('WatchMessageKey'), /static let (\w+)/g);
  const usedKeys = listCaptures(source, /WatchMessageKey\.(\w+)/g);

  expect(new Set(usedKeys)).toEqual(new Set(declaredKeys));
});

describe('native module', () => {
  test('the mock has the functions of the module', () => {
    expect(listCaptures(MODULE_SOURCE, /Function\("(\w+)"/g)).toEqual(Object.keys(nativeFunctions));
  });

  test('the mock has the events of the module', () => {
    expect(new Set(listCaptures(MODULE_SOURCE, /"(on[A-Z]\w+)"/g))).toEqual(
      new Set(NATIVE_EVENT_NAMES),
    );
  });

  test.each(labCatalog)('Swift decodes the search item of $test', (labInfo) => {
    const searchItem = buildSearchItem(labInfo, buildFormatter());

    expect(listDecodingErrors(searchItem, 'SearchItem')).toEqual([]);
  });
});

test.each([
  ['app', ['targets/_shared', 'targets/widget/_shared', 'targets/app']],
  ['widget', ['targets/_shared', 'targets/widget']],
  ['watch', ['targets/_shared', 'targets/watch']],
  ['module', ['modules/levowing-surfaces']],
])('the %s target includes every project type that it uses', (_, directories) => {
  const declarationPattern = /^(?:final class|struct|enum) (\w+)/gm;
  const source = directories
    .map(readSwiftSource)
    .join('\n')
    .replace(/\/\/.*/g, '');
  const identifiers = new Set(source.match(/\w+/g));
  const usedTypes = listCaptures(TARGET_SOURCE, declarationPattern).filter((typeName) =>
    identifiers.has(typeName),
  );

  expect(listCaptures(source, declarationPattern)).toEqual(expect.arrayContaining(usedTypes));
});

describe('text', () => {
  test('every string key in Swift is in the catalogue', () => {
    const literals = listCaptures(TARGET_SOURCE, /"((?:intents|symptoms|widgets)\.[^"]+)"/g);
    const keys = literals.map((literal) => literal.replace(/\\\(.+?\)/g, '%@'));
    const { strings } = buildStringCatalogs(['en']).Localizable;

    expect(keys.filter((key) => !strings[key])).toEqual([]);
  });

  test('the Siri phrases are the English ones of the i18n files', () => {
    const literals = listCaptures(TARGET_SOURCE, /"(.*applicationName.*)"/g);
    const phrases = literals.map((literal) => literal.replace(/\\\(\\?\.\$?(\w+)\)/g, '$${$1}'));

    expect(phrases).toEqual(Object.values(intentMessages).flatMap((intent) => intent.phrases));
  });
});

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('Swift has the colours of the %s theme', (appearance, theme) => {
  const pattern = new RegExp(`let (\\w+) = makeColor\\(.*${appearance}: 0x(\\w+)`, 'g');
  const matches = [...getTypeBody('Theme').matchAll(pattern)];

  expect(Object.fromEntries(matches.map(([, name, hex]) => [name, `#${hex}`]))).toEqual({
    primary: theme.primary,
    onPrimary: theme.onPrimary,
    surface: theme.surface,
    surfaceTint: theme.surfaceTint,
    text: theme.text,
    textMuted: theme.textMuted,
    chip: theme.chip,
    band: theme.band,
    onHero: theme.onHero,
    heroStart: theme.heroGradient[0],
    heroEnd: theme.heroGradient[1],
    coffeeForeground: theme[GAPS.coffee.tone].foreground,
    coffeeBackground: theme[GAPS.coffee.tone].background,
    mealForeground: theme[GAPS.meal.tone].foreground,
    mealBackground: theme[GAPS.meal.tone].background,
  });
});
