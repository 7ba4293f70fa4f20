export function UnitsSection() {
  return null;
}
