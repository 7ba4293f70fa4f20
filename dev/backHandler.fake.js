export function createFakeBackHandler() {
  const listeners = new Set();
  return {
    addEventListener(eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    /** Presses Android Back; returns whether a listener handled it. */
    pressBack: () => [...listeners].reverse().some((listener) => listener()),
  };
}
