export interface NotificationService {
  /** Shows the system prompt, and resolves when the user has answered it. */
  requestPermission(): Promise<unknown>;
}
