/** Adds `component` to the manifest's `application`, replacing one with the same android:name. */
function upsertComponent(application, tagName, component) {
  const otherComponents = (application[tagName] ?? []).filter(
    ({ $ }) => $['android:name'] !== component.$['android:name'],
  );
  application[tagName] = [...otherComponents, component];
}

module.exports = { upsertComponent };
