import * as QuickActions from 'expo-quick-actions';

/**
 * @typedef {object} Shortcut
 * @property {string} id
 * @property {string} title
 * @property {string} icon A resource name from plugins/withAndroidShortcuts.js.
 * @property {Record<string, string>} params What the listener receives when the user opens it.
 *
 * @typedef {object} Intents
 * @property {(shortcuts: Shortcut[]) => Promise<void>} publishShortcuts Replaces the launcher's
 *   shortcuts with as many of the first ones as the phone allows. It needs a visible activity.
 * @property {(listener: (params: object) => void) => void} subscribeToShortcuts Also delivers the
 *   shortcut that started the process, so call it once.
 */

// Android's lowest limit. `maxCount` is null in a process that a widget or a notification started.
const GUARANTEED_SHORTCUT_COUNT = 5;

/** @type {Intents} */
export const intents = {
  publishShortcuts(shortcuts) {
    const maxCount = QuickActions.maxCount ?? GUARANTEED_SHORTCUT_COUNT;
    return QuickActions.setItems(shortcuts.slice(0, maxCount));
  },

  subscribeToShortcuts(listener) {
    const deliverShortcut = ({ params }) => listener(params ?? {});
    QuickActions.addListener(deliverShortcut);
    if (QuickActions.initial) deliverShortcut(QuickActions.initial);
  },
};
