export function ProSettingsCard() {
  return null;
}
