/** On Android the launcher's search finds the labs through the app's shortcuts instead. */
export const searchIndex = { isAvailable: false };
