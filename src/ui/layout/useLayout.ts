import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { TABLET_MIN_WIDTH } from '../theme/metrics';

/** Enlarges text in addition to the system's text size, which React Native applies by itself. */
export const TextScaleContext = createContext(1);

const NARROW_MAX_WIDTH = 359;
const LARGE_TEXT_MIN_SCALE = 1.35;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = fontScale * use(TextScaleContext);
  return {
    width,
    height,
    textScale,
    isTablet: width >= TABLET_MIN_WIDTH,
    isTabletLandscape: width >= TABLET_MIN_WIDTH && width > height,
    isNarrow: width <= NARROW_MAX_WIDTH,
    /** Content that normally stands side by side should stack. */
    isLargeText: textScale >= LARGE_TEXT_MIN_SCALE,
  };
}
