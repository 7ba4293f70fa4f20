export function labPlaceholder() {}
