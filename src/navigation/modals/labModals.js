export const LAB_MODALS = {};
