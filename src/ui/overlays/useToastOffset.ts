import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export const SetToastOffsetContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Returns `onLayout` for a bar at the bottom of a screen. While that screen is focused and
 * `isEnabled`, a toast shows above the bar. The heights of stacked bars add up.
 */
export function useToastOffset(isEnabled = true): (event: LayoutChangeEvent) => void {
  const setOffset = use(SetToastOffsetContext);
  const [height, setHeight] = useState(0);
  const isVisible = useIsFocused() && isEnabled;
  useEffect(() => {
    if (!isVisible) return;
    setOffset?.((offset) => offset + height);
    return () => setOffset?.((offset) => offset - height);
  }, [height, isVisible, setOffset]);
  return ({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height));
}
