import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '../../src/services/notificationService';
import type { FakeTime } from './fakeTime';

/** iOS keeps no more pending notifications than this. */
const PENDING_LIMIT = 64;

export interface FakeNotificationService extends NotificationService {
  permission: NotificationPermission;
  /** What `permission` becomes when the system prompt is shown. */
  promptOutcome: NotificationPermission;
  /** While true, a due notification stays pending, as an inexact alarm can on Android. */
  isDeliveryDelayed: boolean;
  openedSettingsCount: number;
  /** Soonest first. */
  listPending(): LocalNotification[];
  /** Every notification that the fake clock has reached, in order of delivery. */
  listDelivered(): LocalNotification[];
  tapNotification(): void;
}

export function createFakeNotificationService(time: FakeTime): FakeNotificationService {
  const pendingById = new Map<string, LocalNotification>();
  const delivered: LocalNotification[] = [];
  const permissionListeners = new Set<() => void>();
  const tapListeners = new Set<() => void>();

  const sortPending = () => [...pendingById.values()].sort((a, b) => a.fireAt - b.fireAt);

  function deliverDueNotifications() {
    if (service.isDeliveryDelayed) return;
    for (const notification of sortPending().filter(({ fireAt }) => fireAt <= time.getNow())) {
      pendingById.delete(notification.id);
      if (['granted', 'inexact'].includes(service.permission)) delivered.push(notification);
    }
  }

  function answerRequest(askedIn: NotificationPermission, outcome: NotificationPermission) {
    if (service.permission === askedIn) service.permission = outcome;
    for (const listener of permissionListeners) listener();
    return Promise.resolve();
  }

  const service: FakeNotificationService = {
    permission: 'granted',
    promptOutcome: 'granted',
    isDeliveryDelayed: false,
    openedSettingsCount: 0,

    getPermission: () => Promise.resolve(service.permission),
    requestPermission: () => answerRequest('askable', service.promptOutcome),
    requestExactAlarms: () => answerRequest('inexact', 'granted'),
    openSystemSettings() {
      service.openedSettingsCount += 1;
      return Promise.resolve();
    },
    subscribeToPermission(listener) {
      permissionListeners.add(listener);
      return () => permissionListeners.delete(listener);
    },
    listPendingIds: () => Promise.resolve(service.listPending().map(({ id }) => id)),
    schedule(notifications) {
      deliverDueNotifications();
      for (const notification of notifications) pendingById.set(notification.id, notification);
      for (const { id } of sortPending().slice(PENDING_LIMIT)) pendingById.delete(id);
      return Promise.resolve();
    },
    cancel(id) {
      deliverDueNotifications();
      pendingById.delete(id);
      return Promise.resolve();
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    listPending() {
      deliverDueNotifications();
      return sortPending();
    },
    listDelivered() {
      deliverDueNotifications();
      return [...delivered];
    },
    tapNotification() {
      for (const listener of tapListeners) listener();
    },
  };
  return service;
}
