export const intents = {};
