export function subscribeToSearch() {}
export async function publishSearchItems() {}
