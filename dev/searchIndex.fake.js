export function createFakeSearchIndex() {
  return {};
}
