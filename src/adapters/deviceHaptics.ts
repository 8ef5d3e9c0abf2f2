import * as Haptics from 'expo-haptics';
import type { HapticsService } from '../services/hapticsService';

const PLAYERS = {
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const deviceHaptics: HapticsService = { play: (feedback) => void PLAYERS[feedback]() };
