import { createContext, useContext } from 'react';
import { LIGHT_THEME } from '../constants/theme';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Resolves a theme token name; a colour value passes through. */
export function useColor(color) {
  return useTheme()[color] ?? color;
}
