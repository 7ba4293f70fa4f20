/**
 * On iOS the App Intents are declared in Swift and their entries arrive through the event queue,
 * so there is nothing to publish or subscribe to.
 * @type {import('./intents.android').Intents}
 */
export const intents = {
  async publishShortcuts() {},
  subscribeToShortcuts() {},
};
