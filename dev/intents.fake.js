export function createFakeIntents() {
  return {};
}
