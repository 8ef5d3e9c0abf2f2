export function WearablesSettingsRow() {
  return null;
}
