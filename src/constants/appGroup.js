/** The iOS app group of app.json, whose container the app shares with its widgets. */
export const APP_GROUP = 'group.app.levowing';

/** Relative to the app group's container. */
export const EVENT_DIRECTORY_PATH = 'Surfaces/Events';
