export function DoseChangesRow() {
  return null;
}
