export function backupPlaceholder() {}
