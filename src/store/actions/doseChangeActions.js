export function doseChangePlaceholder() {}
