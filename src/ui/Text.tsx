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
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale ?? TEXT_VARIANTS[variant].maxScale}
      style={[styles.text, fontStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
