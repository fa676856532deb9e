import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { Theme } from './theme';

/** Gives the navigator the app's background, which shows during transitions. */
export function createNavigationTheme({
  colors,
  isDark,
}: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
}
