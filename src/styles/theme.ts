import { createContext, useContext } from 'react';
import {
  darkPalette,
  lightPalette,
  watchPalette,
  type ColorPalette,
} from './colors';

export interface Theme {
  colors: ColorPalette;
  isDark: boolean;
}

export const lightTheme: Theme = { colors: lightPalette, isDark: false };
export const darkTheme: Theme = { colors: darkPalette, isDark: true };
export const watchTheme: Theme = { colors: watchPalette, isDark: true };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
