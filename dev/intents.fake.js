export function createFakeIntents({ getState, setState }) {
  setState({ shortcuts: [] });
  let shortcutListener = null;
  return {
    publishShortcuts: async (shortcuts) => setState({ shortcuts }),
    subscribeToShortcuts(listener) {
      shortcutListener = listener;
    },

    getShortcut: (shortcutId) => getState().shortcuts.find(({ id }) => id === shortcutId),
    /** Opening a shortcut that was read earlier is what a relaunch from Recents does. */
    openShortcut: ({ params }) => shortcutListener(params),
  };
}
