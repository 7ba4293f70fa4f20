/**
 * Always empty: Android's widgets and shortcuts run in the app's process and call the store.
 * @type {import('./eventQueue.ios').EventQueue}
 */
export const eventQueue = {
  readEvents: async () => [],
  async removeEvents() {},
  subscribeToArrivals() {},
};
