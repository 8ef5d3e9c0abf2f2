export function NotificationControls() {
  return null;
}
