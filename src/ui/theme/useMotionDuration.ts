import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from './metrics';

/** In ms, for Reanimated's CSS animations and transitions, which ignore Reduce Motion by themselves. */
export function useMotionDuration(): number {
  return useReducedMotion() ? 0 : MOTION_DURATION_MS;
}
