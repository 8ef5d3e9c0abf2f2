import { StyleSheet } from 'react-native';
import { fitText } from './fitText';
import { Text } from './Text';
import type { FontWeight } from './theme/typography';

export const FITTED_LINE_HEIGHT = 13;

interface FittedTextProps {
  /** From the longest form to the shortest. If none fits `width`, nothing is drawn. */
  candidates: readonly string[];
  width: number;
  color: string;
  weight?: FontWeight;
  maxFontSize?: number;
}

/** One line of a grid cell. The cell's label says the same to a screen reader. */
export function FittedText({
  candidates,
  width,
  color,
  weight,
  maxFontSize = 11,
}: FittedTextProps) {
  const fitted = fitText(candidates, width, maxFontSize);
  if (!fitted) return null;
  return (
    <Text
      variant="micro"
      weight={weight}
      maxScale={1}
      numberOfLines={1}
      style={[styles.text, { color, fontSize: fitted.fontSize }]}
    >
      {fitted.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {
    // The box overlaps its neighbours, because `FITTED_LINE_HEIGHT` alone would clip descenders.
    lineHeight: FITTED_LINE_HEIGHT + 2,
    marginVertical: -1,
    // Tabular digits are too wide for a seventh of a 320-point screen.
    fontVariant: ['proportional-nums'],
  },
});
