export const EXPORT_MODALS = {};
