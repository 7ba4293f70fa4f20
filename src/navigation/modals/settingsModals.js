export const SETTINGS_MODALS = {};
