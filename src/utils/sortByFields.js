/** Returns a copy of `items` in ascending order of `fieldNames`; later fields break ties. */
export function sortByFields(items, ...fieldNames) {
  return [...items].sort((left, right) => {
    const fieldName = fieldNames.find((name) => left[name] !== right[name]);
    if (!fieldName) return 0;
    return left[fieldName] < right[fieldName] ? -1 : 1;
  });
}
