import { DefaultTheme, type Theme as NavigationTheme } from 'expo-router';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from './metrics';
import type { Theme } from './theme';
import { FONT_FAMILIES, getTextStyle } from './typography';

export function createPaperTheme({ isDark, colors }: Theme, isMotionReduced: boolean): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const fonts = configureFonts({
    config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0 },
  });
  return {
    ...base,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: {
      ...fonts,
      // The date picker's days.
      bodySmall: { ...fonts.bodySmall, ...getTextStyle('body', 1, 'medium') },
      // Its month, whose line height is the height of the button around it.
      titleSmall: {
        ...fonts.titleSmall,
        ...getTextStyle('heading', 1),
        lineHeight: MIN_TOUCH_SIZE,
      },
    },
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      // The date picker draws it at 70% opacity, too faint for `textSecondary`.
      onSurfaceVariant: colors.text,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
      onError: colors.onAccent,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };
}
