// The JavaScript side of modules/levowing-surfaces. swiftContract.test.js checks it against Swift.
export const NATIVE_EVENT_NAMES = ['onEventQueued', 'onSearchItemOpened'];

export const nativeFunctions = {
  publishToWidgets: jest.fn(),
  publishToWatch: jest.fn(),
  indexSearchItems: jest.fn(),
  consumeOpenedSearchItemId: jest.fn(),
};

const listenersByEventName = new Map();

export const surfacesModule = {
  ...nativeFunctions,
  addListener(eventName, listener) {
    if (!NATIVE_EVENT_NAMES.includes(eventName)) throw new Error(`Unknown eventName ${eventName}`);
    listenersByEventName.set(eventName, listener);
  },
};

export function emitNativeEvent(eventName) {
  return listenersByEventName.get(eventName)({});
}

export function resetSurfacesModule() {
  listenersByEventName.clear();
  for (const nativeFunction of Object.values(nativeFunctions)) {
    nativeFunction.mockReset().mockResolvedValue(null);
  }
}
