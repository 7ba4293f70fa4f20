export function HealthSettingsSection() {
  return null;
}
