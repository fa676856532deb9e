import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import type { ThemePreference } from '../domain/settings/types';
import { darkTheme, lightTheme, ThemeContext } from '../styles/theme';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';

  // Native views, such as the share sheet and the text selection menu, do not read `ThemeContext`.
  useEffect(() => {
    Appearance.setColorScheme(
      preference === 'system' ? 'unspecified' : preference,
    );
  }, [preference]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
