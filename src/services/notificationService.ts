import type { Instant } from '../domain/time/instant';

/**
 * `askable`: not granted, and the system prompt can still be shown. `blocked`: only the system
 * settings can grant it. `inexact`: granted, but Android may deliver late without exact alarms.
 */
export type NotificationPermission = 'granted' | 'inexact' | 'askable' | 'blocked';

export interface LocalNotification {
  id: string;
  fireAt: Instant;
  title: string;
  body: string;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, and resolves when the user has answered it. */
  requestPermission(): Promise<void>;
  /** Opens Android's "Alarms & reminders" setting, and resolves when the user returns. */
  requestExactAlarms(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Calls `listener` after either request. Returns a function that unsubscribes. */
  subscribeToPermission(listener: () => void): () => void;
  /** The notifications that are scheduled and not yet delivered, overdue ones included. */
  listPendingIds(): Promise<string[]>;
  /** Each replaces a pending notification with its `id`. Every `fireAt` must be in the future. */
  schedule(notifications: readonly LocalNotification[]): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Calls `listener` when the user taps a notification. Returns a function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}
