import { use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TextScaleContext } from './layout/useLayout';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme';
import { getTextStyle, TEXT_VARIANTS, type FontWeight, type TextVariant } from './theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Overrides the variant's limit on enlargement. */
  maxScale?: number;
}

/** Inter's tabular figures also widen the hyphen, which would pull `sign-in` or `2-2-3` apart. */
const HYPHENATED_WORD_PATTERN = /\w-\w/;

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  maxScale,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const fontStyle = getTextStyle(variant, use(TextScaleContext), weight, maxScale);
  const isHyphenated =
    typeof props.children === 'string' && HYPHENATED_WORD_PATTERN.test(props.children);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale ?? TEXT_VARIANTS[variant].maxScale}
      style={[
        !isHyphenated && styles.tabular,
        fontStyle,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
