export const PAYWALL_MODALS = {};
