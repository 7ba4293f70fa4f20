const SHORTCUTS = Array.from({ length: 18 }, (_, index) => ({
  id: `shortcut${index}`,
  title: `Shortcut ${index}`,
  icon: 'shortcut_lab',
  params: { intent: 'openLabInfo', test: 'TSH' },
}));

// The library reads its native module, constants included, when it is first imported.
function loadIntents(constants) {
  const nativeModule = {
    initial: null,
    maxCount: 15,
    setItems: jest.fn().mockResolvedValue(),
    addListener: jest.fn(),
    ...constants,
  };
  globalThis.expo.modules.ExpoQuickActions = nativeModule;
  jest.resetModules();
  return { nativeModule, intents: require('./intents').intents };
}

test.each([
  [15, 15],
  [null, 5],
])('publishShortcuts with maxCount %s sets the first %i', async (maxCount, expectedCount) => {
  const { intents, nativeModule } = loadIntents({ maxCount });
  await intents.publishShortcuts(SHORTCUTS);
  expect(nativeModule.setItems).toHaveBeenCalledWith(SHORTCUTS.slice(0, expectedCount));
});

test('the shortcut that started the process is delivered once', () => {
  const listener = jest.fn();
  loadIntents({ initial: SHORTCUTS[0] }).intents.subscribeToShortcuts(listener);
  expect(listener.mock.calls).toEqual([[{ intent: 'openLabInfo', test: 'TSH' }]]);
});

test('an ordinary launch delivers nothing', () => {
  const listener = jest.fn();
  loadIntents().intents.subscribeToShortcuts(listener);
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  [{ intent: 'logSymptom' }, { intent: 'logSymptom' }],
  [null, {}],
])('an event with params %j is delivered as %j', (params, expectedParams) => {
  const { intents, nativeModule } = loadIntents();
  const listener = jest.fn();
  intents.subscribeToShortcuts(listener);
  const [, emitEvent] = nativeModule.addListener.mock.lastCall;
  emitEvent({ ...SHORTCUTS[0], subtitle: null, params });
  expect(listener).toHaveBeenCalledWith(expectedParams);
});
