export function createFakeWidgets({ setState }) {
  setState({ widgetSnapshot: null });
  let requestListener = null;
  return {
    publishSnapshot: async (widgetSnapshot) => setState({ widgetSnapshot }),
    subscribeToRequests(listener) {
      requestListener = listener;
    },

    /** What an Android widget sends on a tap or a periodic update. */
    sendRequest: (request) => requestListener(request),
  };
}
