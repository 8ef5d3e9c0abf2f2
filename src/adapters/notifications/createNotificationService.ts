import { requestPermissionsAsync } from 'expo-notifications';
import type { NotificationService } from '../../services/notificationService';

export function createNotificationService(): NotificationService {
  return { requestPermission: () => requestPermissionsAsync() };
}
