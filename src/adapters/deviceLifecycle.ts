import { AppState } from 'react-native';
import type { LifecycleService } from '../services/lifecycleService';

export const deviceLifecycle: LifecycleService = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
