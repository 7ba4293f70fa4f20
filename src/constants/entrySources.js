export const ENTRY_SOURCES = ['app', 'widget', 'lock', 'watch', 'voice'];
