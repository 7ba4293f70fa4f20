import { AppRegistry, NativeModules } from 'react-native';
import { BEDTIME_SETTINGS, buildDoseLog, buildLabResult } from '../../test/builders';
import { buildWidgetSnapshot } from '../../test/buildWidgetSnapshot';
import { createTestServices } from '../../test/launchStore';
import { createAppStore } from '../store/createAppStore';
import { widgets } from './widgets';

// Only the native module is replaced: the library's own tree builder and task handler run.
jest.mock('react-native-android-widget', () => {
  const nativeModule = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
  require('react-native').NativeModules.AndroidWidget = nativeModule;
  return jest.requireActual('react-native-android-widget');
});

const { AndroidWidget } = NativeModules;

const PLACED_WIDGETS = [
  { widgetName: 'SmallWidget', widgetId: 1, width: 164, height: 164 },
  { widgetName: 'MediumWidget', widgetId: 2, width: 344, height: 164 },
  { widgetName: 'SmallWidget', widgetId: 3, width: 110, height: 110 },
  { widgetName: 'MediumWidget', widgetId: 4, width: 250, height: 110 },
];
const [SMALL, MEDIUM, MINIMUM_SMALL, MINIMUM_MEDIUM] = PLACED_WIDGETS;

const labResults = [buildLabResult('2027-01-04', 1.9)];
const STATES = {
  'not set up': { status: 'onboarding' },
  unmarked: { labResults, settings: { tshLow: 0.5, tshHigh: 2.5 } },
  waiting: { doseLogs: [buildDoseLog('2027-01-11T06:02')] },
  done: { doseLogs: [buildDoseLog('2027-01-11T05:02')] },
  bedtime: { settings: BEDTIME_SETTINGS },
  'no TSH': {},
  'no band': { labResults },
  'write failed': { failure: 'writeFailed' },
  'read failed': { status: 'recovery', failure: 'readFailed' },
};

const publishState = (name) => widgets.publishSnapshot(buildWidgetSnapshot(STATES[name]));
const listNodes = (node) => [node, ...node.children.flatMap(listNodes)];

function getDrawnTrees({ widgetId }) {
  return AndroidWidget.drawWidgetById.mock.calls.findLast(([, , id]) => id === widgetId)[0];
}

function listPropValues(widget, propName) {
  return listNodes(getDrawnTrees(widget).light).flatMap(({ props }) => props[propName] ?? []);
}

function runHeadlessTask(taskData) {
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  return getTask()({ ...SMALL, ...taskData });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  AndroidWidget.getWidgetInfo.mockImplementation(async (name) =>
    PLACED_WIDGETS.filter(({ widgetName }) => widgetName === name),
  );
});

describe('publishSnapshot', () => {
  // A ListWidget would write image files for the provider that the app removes.
  test.each(Object.keys(STATES))(
    'builds every layout without a list in state "%s"',
    async (name) => {
      await publishState(name);
      const trees = PLACED_WIDGETS.flatMap((widget) => Object.values(getDrawnTrees(widget)));
      expect(trees).toHaveLength(8);
      expect(trees.flatMap(listNodes).map(({ type }) => type)).not.toContain('ListWidget');
    },
  );

  test.each([
    ['not set up', ['Open Levowing to set up']],
    ['unmarked', ['Monday', '75', 'Not marked yet', 'Taken']],
    ['waiting', ['Monday', '75', 'Marked 06:02']],
    ['write failed', ['Couldn’t save', 'Try again']],
    ['read failed', ['Couldn’t open your log. Tap to open Levowing.']],
  ])('draws the small widget in state "%s"', async (name, expectedTexts) => {
    await publishState(name);
    expect(listPropValues(SMALL, 'text')).toEqual(expect.arrayContaining(expectedTexts));
  });

  test.each([
    ['not set up', ['Open Levowing to set up']],
    ['unmarked', ['Mark taken', 'Not started', 'TSH · 4 Jan', '1.9', 'In 0.5–2.5']],
    ['waiting', ['Monday', '06:02', '07:02', 'Wait ends']],
    ['done', ['Done', 'Ended 06:02']],
    ['bedtime', ['3 h', 'No meal marked']],
    ['no TSH', ['No TSH yet']],
    ['no band', ['1.9', 'No band set']],
  ])('draws the medium widget in state "%s"', async (name, expectedTexts) => {
    await publishState(name);
    expect(listPropValues(MEDIUM, 'text')).toEqual(expect.arrayContaining(expectedTexts));
  });

  test('draws a light and a dark version', async () => {
    await publishState('unmarked');
    expect(getDrawnTrees(SMALL)).toMatchObject({
      light: { props: { backgroundColor: '#FFFFFF' } },
      dark: { props: { backgroundColor: '#16211A' } },
    });
  });

  test.each([
    ['unmarked', ['OPEN_APP', 'MARK_DOSE']],
    ['write failed', ['OPEN_APP', 'MARK_DOSE']],
    ['waiting', ['OPEN_APP']],
    ['read failed', ['OPEN_APP']],
  ])('in state "%s" offers the taps %j', async (name, expectedActions) => {
    await publishState(name);
    expect(listPropValues(SMALL, 'clickAction')).toEqual(expectedActions);
    expect(listPropValues(MEDIUM, 'clickAction')).toEqual(expectedActions);
  });

  test('labels the button "Mark taken" where its empty circle does not fit', async () => {
    await publishState('unmarked');
    expect(listPropValues(MINIMUM_SMALL, 'text')).toEqual(['Monday', '75', 'µg', 'Mark taken']);
  });

  test('shrinks a TSH value that is wider than its column', async () => {
    const labResult = buildLabResult('2027-01-04', 0.004, { comparator: '<' });
    await widgets.publishSnapshot(buildWidgetSnapshot({ labResults: [labResult] }));
    const nodes = listNodes(getDrawnTrees(MINIMUM_MEDIUM).light);
    expect(nodes.find(({ props }) => props.text === '<0.004').props.fontSize).toBe(20);
  });

  test('describes the image to a screen reader', async () => {
    await publishState('unmarked');
    expect(getDrawnTrees(MEDIUM).light.props.accessibilityLabel).toBe(
      'Monday, 75 µg, Not marked yet. Coffee, Not started, 60 min. TSH · 4 Jan, 1.9, In 0.5–2.5',
    );
  });
});

describe('subscribeToRequests', () => {
  test.each(['WIDGET_ADDED', 'WIDGET_RESIZED', 'WIDGET_UPDATE'])(
    'requests a refresh on %s',
    async (widgetAction) => {
      const listener = jest.fn();
      widgets.subscribeToRequests(listener);
      await runHeadlessTask({ widgetAction });
      expect(listener).toHaveBeenCalledWith({ type: 'refresh' });
    },
  );

  test('ignores a removed widget', async () => {
    const listener = jest.fn();
    widgets.subscribeToRequests(listener);
    await runHeadlessTask({ widgetAction: 'WIDGET_DELETED' });
    expect(listener).not.toHaveBeenCalled();
  });

  test('a tap with no screen mounted draws the mark before its task ends', async () => {
    createAppStore(await createTestServices({ widgets }));
    await runHeadlessTask({
      widgetAction: 'WIDGET_CLICK',
      clickAction: 'MARK_DOSE',
      clickActionData: '{}',
    });
    expect(listPropValues(SMALL, 'text')).toContain('Marked 06:30');
  });
});
