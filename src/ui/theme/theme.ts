import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { getOrInsert } from '../../domain/collections';
import { getDarkShiftColor } from '../../domain/shiftColours';
import { DARK_COLORS, HERO_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The colour to draw for a record's stored colour. */
  getShiftColor: (storedColour: string) => string;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  getShiftColor: (storedColour) => storedColour,
};
export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  getShiftColor: getDarkShiftColor,
};
export const HERO_THEME: Theme = { ...DARK_THEME, colors: HERO_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    return getOrInsert(stylesByTheme, theme, () => StyleSheet.create(buildStyles(theme.colors)));
  };
}
