export function exportPlaceholder() {}
