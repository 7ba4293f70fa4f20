export function LabsScreen() {
  return null;
}
