const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

/** An in-memory AsyncStorage. As on iOS, a multi-key call can stop between two keys. */
export function createMemoryStorage(initialEntries = []) {
  const entries = new Map(initialEntries);
  const writtenKeys = [];
  let remainingWriteCount = Infinity;

  function startWrite(key) {
    if (remainingWriteCount <= 0) throw new Error(`Simulated interruption before writing ${key}`);
    remainingWriteCount -= 1;
    writtenKeys.push(key);
  }

  function setEntry(key, value) {
    if (value.length > MAX_VALUE_LENGTH) {
      throw new Error(
        `Value of ${key} has length ${value.length}; expected <= ${MAX_VALUE_LENGTH}`,
      );
    }
    startWrite(key);
    entries.set(key, value);
  }

  function removeEntry(key) {
    startWrite(key);
    entries.delete(key);
  }

  return {
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    setItem: async (key, value) => setEntry(key, value),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => setEntry(key, value)),
    multiRemove: async (keys) => keys.forEach(removeEntry),

    entries,
    /** Every key that was set or removed, in order. */
    writtenKeys,
    /** Lets `writeCount` more keys be set or removed, and fails every write after that. */
    failAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}

const METHOD_KINDS = {
  getAllKeys: 'read',
  getItem: 'read',
  multiGet: 'read',
  setItem: 'write',
  multiSet: 'write',
  multiRemove: 'write',
};

/** Wraps `storage` so that its reads or writes fail while `storageFailure` names that kind. */
export function addStorageFailures(storage, deviceState) {
  deviceState.setState({ storageFailure: 'none' });
  const failingMethods = Object.entries(METHOD_KINDS).map(([methodName, kind]) => [
    methodName,
    async (...args) => {
      if (deviceState.getState().storageFailure === kind) {
        throw new Error(`Simulated ${kind} failure in ${methodName}`);
      }
      return storage[methodName](...args);
    },
  ]);
  return { ...storage, ...Object.fromEntries(failingMethods) };
}
