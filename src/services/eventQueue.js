export const eventQueue = {};
