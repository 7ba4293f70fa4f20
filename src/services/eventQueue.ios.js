import { Directory, File, Paths } from 'expo-file-system';
import { APP_GROUP, EVENT_DIRECTORY_PATH } from '../constants/appGroup';
import { logError } from '../utils/logError';
import { surfacesModule } from './surfacesModule';

/**
 * @typedef {object} EventQueue Entries made outside the app that are not merged yet.
 * @property {() => Promise<{ key: string, text: string }[]>} readEvents In no particular order.
 *   `text` is not validated.
 * @property {(keys: string[]) => Promise<void>} removeEvents Ignores a key that is already removed.
 * @property {(listener: () => void) => void} subscribeToArrivals Reports each event that is queued
 *   while the app's JavaScript is running.
 */

function getEventDirectory() {
  const container = Paths.appleSharedContainers[APP_GROUP];
  if (!container) throw new Error(`The app has no entitlement for the app group ${APP_GROUP}`);
  return new Directory(container, EVENT_DIRECTORY_PATH);
}

// Synchronous, so that a concurrent merge cannot remove a file between the listing and the read.
function readQueueItems(files) {
  return files.flatMap((file) => {
    try {
      return [{ key: file.name, text: file.textSync() }];
    } catch (error) {
      logError('readQueueItems', error);
      return [];
    }
  });
}

/** @type {EventQueue} */
export const eventQueue = {
  async readEvents() {
    // Swift creates the directory with the first event, and excludes it from backups.
    const directory = getEventDirectory();
    if (!directory.exists) return [];
    // The temporary file of an atomic write in progress has another extension.
    return readQueueItems(directory.list().filter(({ name }) => name.endsWith('.json')));
  },

  async removeEvents(keys) {
    const directory = getEventDirectory();
    for (const key of keys) {
      const file = new File(directory, key);
      if (file.exists) file.delete();
    }
  },

  subscribeToArrivals(listener) {
    surfacesModule.addListener('onEventQueued', listener);
  },
};
