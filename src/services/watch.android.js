/**
 * There is no Wear OS app, so a snapshot has no recipient.
 * @type {import('./watch.ios').Watch}
 */
export const watch = { isAvailable: false, async publishSnapshot() {} };
