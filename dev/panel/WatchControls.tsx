export function WatchControls() {
  return null;
}
