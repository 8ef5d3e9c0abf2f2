export function SyncControls() {
  return null;
}
