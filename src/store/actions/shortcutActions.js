export function subscribeToShortcuts() {}
export async function publishShortcuts() {}
