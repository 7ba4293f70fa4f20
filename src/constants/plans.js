/** In the Paywall's order. */
export const PLAN_IDS = ['yearly', 'monthly', 'lifetime'];
