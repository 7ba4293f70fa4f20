import sources from './sources.json';

/** The bundled SourceRef, or null; a caller hides the statement of a missing source. */
export function getSource(sourceId) {
  return sources.find(({ id }) => id === sourceId) ?? null;
}
