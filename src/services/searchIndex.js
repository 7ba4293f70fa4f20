export const searchIndex = {};
