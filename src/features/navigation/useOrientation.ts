import { useSyncExternalStore } from 'react';
import { Dimensions, Platform } from 'react-native';

/** Android's definition of a large screen, in points. */
const LARGE_SCREEN_MIN_SIDE = 600;

function subscribeToDimensions(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

function getOrientation() {
  // Info.plist has separate orientations for the iPhone and the iPad.
  if (Platform.OS !== 'android') return undefined;
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= LARGE_SCREEN_MIN_SIDE ? 'default' : 'portrait_up';
}

/** Lets a tablet or an unfolded phone rotate. The Android manifest locks every device to portrait. */
export function useOrientation() {
  return useSyncExternalStore(subscribeToDimensions, getOrientation);
}
