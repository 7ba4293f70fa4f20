/** Every instant in the app is a UTC ISO string with milliseconds, so instants compare as strings. */
export function getCurrentInstant() {
  return new Date().toISOString();
}
