export function createFakeSearchIndex({ setState }) {
  setState({ searchItems: [] });
  let openListener = null;
  return {
    isAvailable: true,
    publishItems: async (searchItems) => setState({ searchItems }),
    subscribeToOpenedItems(listener) {
      openListener = listener;
    },

    /** A tap on the search result of the lab `test`. */
    openItem: (test) => openListener(test),
  };
}
