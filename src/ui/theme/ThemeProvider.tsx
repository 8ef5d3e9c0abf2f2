import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import type { DeviceState } from '../../domain/deviceState';
import { Icon, toIconName } from '../Icon';
import { createNavigationTheme, createPaperTheme } from './libraryThemes';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './theme';

/** Paper's own icon is an unlabelled image to a screen reader. */
function PaperIcon({ name, size, color }: { name: string; size: number; color?: string }) {
  return <Icon name={toIconName(name)} size={size} tint={color} />;
}

const PAPER_SETTINGS = { icon: PaperIcon };

interface ThemeProviderProps {
  appearance: DeviceState['appearance'];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const theme =
    (appearance === 'system' ? systemScheme : appearance) === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced],
  );
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  // The share sheet, the file picker and the text selection menu follow the native setting.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <NavigationThemeProvider value={navigationTheme}>
          <StatusBar style={theme.isDark ? 'light' : 'dark'} />
          {children}
        </NavigationThemeProvider>
      </PaperProvider>
    </ThemeContext>
  );
}
