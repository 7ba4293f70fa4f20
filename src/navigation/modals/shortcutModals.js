export const SHORTCUT_MODALS = {};
