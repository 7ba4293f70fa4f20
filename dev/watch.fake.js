export function createFakeWatch({ setState }) {
  setState({ watchSnapshot: null });
  return { publishSnapshot: async (watchSnapshot) => setState({ watchSnapshot }) };
}
