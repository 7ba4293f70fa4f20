// The manifest names the current generation, and every data key carries a generation. A restore
// or deletion writes a new generation and then switches the manifest in one atomic write.

export const MANIFEST_KEY = 'levowing:manifest';
export const ENTITLEMENT_KEY = 'levowing:entitlement';
export const DATA_KEY_PREFIX = 'levowing:data:';

export function getGenerationPrefix(generation) {
  return `${DATA_KEY_PREFIX}${generation}:`;
}

// Record names within a generation.
export const PROFILE_RECORD = 'profile';
export const JOURNAL_RECORD = 'journal';
export const MONTH_RECORD_PREFIX = 'month:';
