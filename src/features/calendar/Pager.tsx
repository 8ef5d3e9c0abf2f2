import { useCallback, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLayout } from '../../ui/layout/useLayout';
import { MOTION_DURATION_MS } from '../../ui/theme/metrics';

const TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };
/** In points. A shorter drag is still a tap, and a vertical one scrolls the page. */
const DRAG_THRESHOLD = 16;
/** A swipe ends on the page nearest to where its velocity would carry it in this time. */
const PROJECTION_SECONDS = 0.3;

export interface PageSize {
  width: number;
  height: number;
}

interface PageFrameProps {
  index: number;
  isCurrent: boolean;
  width: number;
  position: SharedValue<number>;
  children: ReactNode;
}

function PageFrame({ index, isCurrent, width, position, children }: PageFrameProps) {
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, style]}>
      {children}
    </Animated.View>
  );
}

interface PagerProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
  /** `isSettled` keeps its identity, and returns false during a swipe. */
  renderPage: (pageIndex: number, size: PageSize, isSettled: () => boolean) => ReactNode;
}

/**
 * Mounts the current page and its two neighbours, each keyed by its index, so that a swipe mounts
 * one page and keeps the other two. A scroll view would be millions of points wide for the weeks.
 */
export function Pager({ pageIndex, pageCount, onChange, renderPage }: PagerProps) {
  const layout = useLayout();
  const [size, setSize] = useState<PageSize>({ width: layout.width, height: layout.height });
  const { width } = size;
  // Both are in pages.
  const position = useSharedValue(pageIndex);
  const dragStartPosition = useSharedValue(pageIndex);
  const firstIndex = Math.max(0, pageIndex - 1);
  const lastIndex = Math.min(pageCount - 1, pageIndex + 1);

  const isSwiping = useSharedValue(false);
  const isSettled = useCallback(() => !isSwiping.get(), [isSwiping]);

  function finishSwipe(targetIndex: number) {
    if (targetIndex !== pageIndex) onChange(targetIndex);
    // The timeout runs after a press that the same release of the pointer causes.
    setTimeout(() => isSwiping.set(false));
  }

  useLayoutEffect(() => {
    const isAdjacent = Math.abs(position.get() - pageIndex) <= 1;
    position.set(isAdjacent ? withTiming(pageIndex, TIMING) : pageIndex);
  }, [pageIndex, position]);

  function limitToMountedPages(index: number): number {
    'worklet';
    return Math.min(lastIndex, Math.max(firstIndex, index));
  }

  const pan = usePanGesture({
    testID: 'calendarPager',
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD],
    onActivate: () => {
      'worklet';
      isSwiping.set(true);
      dragStartPosition.set(position.get());
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(limitToMountedPages(dragStartPosition.get() - translationX / width));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance = canceled ? 0 : translationX + velocityX * PROJECTION_SECONDS;
      const targetIndex = limitToMountedPages(Math.round(pageIndex - distance / width));
      position.set(withTiming(targetIndex, TIMING));
      scheduleOnRN(finishSwipe, targetIndex);
    },
  });

  function measurePage({ nativeEvent }: LayoutChangeEvent) {
    const { width: measuredWidth, height } = nativeEvent.layout;
    // A hidden tab can report an empty frame.
    if (measuredWidth > 0) setSize({ width: measuredWidth, height });
  }

  const indices = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => firstIndex + offset,
  );
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} onLayout={measurePage} style={styles.pager}>
        {indices.map((index) => (
          <PageFrame
            key={index}
            index={index}
            isCurrent={index === pageIndex}
            width={width}
            position={position}
          >
            {renderPage(index, size, isSettled)}
          </PageFrame>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
