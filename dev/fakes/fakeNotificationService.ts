import type { NotificationService } from '../../src/services/notificationService';
import type { FakeTime } from './fakeTime';

export function createFakeNotificationService(_time: FakeTime): NotificationService {
  return { requestPermission: () => Promise.resolve() };
}
