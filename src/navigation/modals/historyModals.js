export const HISTORY_MODALS = {};
