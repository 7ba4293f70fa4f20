import { surfacesModule } from './surfacesModule';

/**
 * @typedef {object} Watch The watch app. Its entries arrive through the event queue.
 * @property {boolean} isAvailable Whether the platform has a watch app.
 * @property {(snapshot: object) => Promise<void>} publishSnapshot Resolves without a paired watch
 *   too. A watch that is out of range receives the latest snapshot when it returns.
 */

/** @type {Watch} */
export const watch = {
  isAvailable: true,
  publishSnapshot: (snapshot) => surfacesModule.publishToWatch(JSON.stringify(snapshot)),
};
